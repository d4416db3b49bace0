import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { hasErrorCode } from "@/shared/api/ApiError";
import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { FormikField, FormSheet, useSubmitForm } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { buildOptionalTextSchema } from "@/shared/utils/validation";

import { FlaggedLinesPanel } from "./FlaggedLinesPanel";
import { updateAnswerDraft, useAnswerDraft } from "../../answerDrafts";
import { type RequestAnswer, useAnswerRequestMutation } from "../../api/billingMutations";
import { getVatDisplay } from "../../requestRules";
import { SumPanel } from "../SumPanel";

interface AnswerSheetProps {
  visible: boolean;
  request: BillingRequestRead;
  answer: RequestAnswer;
  onClose: () => void;
}

const MAX_REASON_LENGTH = MAX_LENGTHS.BillingRequestRejection.reason;

/** Confirms an answer, and asks for the reason of a reduced list or a rejection. */
export function AnswerSheet({ visible, request, answer, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const draft = useAnswerDraft(request.id);
  const answerMutation = useAnswerRequestMutation(request.id);
  const { state, lines } = answer;
  const hasReason = state !== "accepted";
  const reasonSchema = hasReason ? buildOptionalTextSchema(t, MAX_REASON_LENGTH) : z.string();
  const form = useSubmitForm({
    initialValues: { reason: draft.reason },
    schema: z.object({ reason: reasonSchema }),
    onSubmit: ({ reason }) =>
      answerMutation.mutateAsync(hasReason ? { ...answer, reason } : answer, {
        onError: handleError,
      }),
  });
  const isRejection = state === "rejected";

  useEffect(() => updateAnswerDraft(request.id, form.values), [request.id, form.values]);

  function handleError(error: Error): void {
    if (hasErrorCode(error, "version_conflict")) onClose();
  }

  return (
    <FormSheet
      visible={visible}
      title={t(`billing.answer.${state}.title`)}
      subtitle={t(`billing.answer.${state}.message`, { name: request.owner.displayName })}
      form={form}
      submitLabel={t(`billing.answer.${state}.confirm`)}
      submitVariant={isRejection ? "dangerSolid" : "primary"}
      onClose={onClose}
    >
      <SumPanel total={sumJobs(lines)} vatDisplay={getVatDisplay(request)} />
      {!isRejection && <FlaggedLinesPanel lines={lines} />}
      {hasReason && (
        <FormikField
          multiline
          name="reason"
          label={t("billing.answer.reason")}
          placeholder={t(`billing.answer.${state}.placeholder`)}
          maxLength={MAX_REASON_LENGTH}
        />
      )}
    </FormSheet>
  );
}
