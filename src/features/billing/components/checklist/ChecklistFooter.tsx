import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import {
  AppButton,
  ButtonRow,
  ConnectionHint,
  FooterBar,
  InlineNotice,
  TextButton,
  useIsCompactLayout,
} from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import { isEligible } from "../../checklistRules";
import { SumRow } from "../SumRow";

interface ChecklistFooterProps {
  selectedJobs: UninvoicedJobRead[];
  vatRate: string | null;
  onLinkInvoice: () => void;
  onCreateRequest: () => void;
}

export function ChecklistFooter({
  selectedJobs,
  vatRate,
  onLinkInvoice,
  onCreateRequest,
}: ChecklistFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const hasEligibleJob = selectedJobs.some(isEligible);
  const approvedRequestId = hasEligibleJob ? null : selectedJobs[0]?.billingRequestId;

  return (
    <FooterBar>
      {approvedRequestId ? (
        <InlineNotice
          message={t("billing.checklist.approvedReason")}
          action={
            <TextButton
              inline
              label={t("billing.viewRequest")}
              onPress={() =>
                navigation.navigate("BillingRequest", { billingRequestId: approvedRequestId })
              }
            />
          }
        />
      ) : null}
      <SumRow
        title={t("billing.checklist.selectedCount", { count: selectedJobs.length })}
        total={sumJobs(selectedJobs)}
        vatDisplay={{ vatRate }}
      />
      <ButtonRow narrowFirst={isCompact}>
        <AppButton
          requiresConnection
          compact={isCompact}
          variant={approvedRequestId ? "primary" : "tonal"}
          label={t("invoices.link.title")}
          disabled={selectedJobs.length === 0}
          onPress={onLinkInvoice}
        />
        <AppButton
          requiresConnection
          compact={isCompact}
          variant={approvedRequestId ? "tonal" : "primary"}
          label={t("billing.ask.action")}
          disabled={!hasEligibleJob}
          onPress={onCreateRequest}
        />
      </ButtonRow>
      <ConnectionHint />
    </FooterBar>
  );
}
