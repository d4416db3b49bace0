import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { downloadFile, getDeviceTimeZone } from "@/features/invoices/api/downloadFile";
import { describeMissingAmounts } from "@/features/invoices/captions";
import { formatTotal } from "@/features/invoices/totalText";
import { useCopyLines } from "@/features/invoices/useCopyLines";
import { unwrapResponse } from "@/shared/api/client";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useServices } from "@/shared/services/useServices";
import { parseDate, toCalendarDate } from "@/shared/utils/dates";
import { joinCaptionParts } from "@/shared/utils/text";

import { fetchRequest } from "./billingQueries";
import { getIncludedLines } from "../requestRules";

type SharingMutation = UseMutationResult<void, Error, void>;

// File systems allow 255 bytes, and a letter takes up to four.
const MAX_FILE_NAME_PROJECT_LENGTH = 40;

function useSharingMutation(mutationFn: () => Promise<void>): SharingMutation {
  return useMutation({ mutationFn, meta: { skipInvalidation: true } });
}

/** "approval-2027-01-08-Via-Roma-flat.pdf" */
function buildRecordFileName(
  prefix: string,
  { projectName, answeredAt, createdAt }: BillingRequestRead,
): string {
  const words = projectName.slice(0, MAX_FILE_NAME_PROJECT_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[prefix, toCalendarDate(parseDate(answeredAt ?? createdAt)), ...words].join("-")}.pdf`;
}

/** Hands the share sheet a summary and the request's address, which has no token. */
export function useShareRequestMutation(request: BillingRequestRead): SharingMutation {
  const { t } = useTranslation();
  const language = useLanguage();
  const api = useApiClient();
  const { textSharer } = useServices();

  return useSharingMutation(async () => {
    const { id, projectName, total, vatRate } = request;
    const params = { path: { request_id: id } };
    const { url } = await unwrapResponse(
      api.GET("/billing-requests/{request_id}/share-link", { params }),
    );
    const { figureText, vatCaption } = formatTotal(
      total.amount,
      { vatRate, figure: "gross" },
      language,
    );
    const caption = joinCaptionParts([vatCaption, describeMissingAmounts(t, total)]);
    await textSharer.shareText(
      t("billing.share.text", {
        count: total.jobCount,
        projectName,
        amount: figureText,
        caption,
        url,
      }),
    );
  });
}

export function useShareApprovalRecordMutation(request: BillingRequestRead): SharingMutation {
  const { t } = useTranslation();
  const api = useApiClient();
  const { fileSharer } = useServices();

  return useSharingMutation(async () => {
    const content = await downloadFile(
      api.GET("/billing-requests/{request_id}/approval-record", {
        params: { path: { request_id: request.id }, query: { timeZone: getDeviceTimeZone() } },
        parseAs: "arrayBuffer",
      }),
    );
    const fileName = buildRecordFileName(t("billing.record.fileName"), request);
    await fileSharer.shareFile({ fileName, mimeType: "application/pdf", content });
  });
}

/** Copies the approved lines. A request from a list has none, so they are fetched first. */
export function useCopyRequestLinesMutation(request: BillingRequestRead): SharingMutation {
  const api = useApiClient();
  const copyLines = useCopyLines(request.vatRate);

  return useSharingMutation(async () => {
    const requestWithLines =
      request.lines.length > 0 ? request : await fetchRequest(api, request.id);
    await copyLines(getIncludedLines(requestWithLines));
  });
}
