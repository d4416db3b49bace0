import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCopyLines } from "@/features/invoices/useCopyLines";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton, ButtonRow, useIsCompactLayout } from "@/shared/ui";

import { getIncludedLines } from "../requestRules";

interface ReadyRequestButtonsProps {
  request: BillingRequestRead;
  compact?: boolean;
}

/** The provider's next steps for an accepted or modified request. */
export function ReadyRequestButtons({
  request,
  compact = false,
}: ReadyRequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const copyLines = useCopyLines();
  const hasIcons = !useIsCompactLayout();

  return (
    <ButtonRow>
      <AppButton
        compact={compact}
        variant="tonal"
        icon={hasIcons ? "content-copy" : undefined}
        label={t("invoices.copy.action")}
        onPress={() => void copyLines(getIncludedLines(request))}
      />
      <AppButton
        compact={compact}
        icon={hasIcons ? "link" : undefined}
        label={t("billing.linkInvoice")}
        onPress={() =>
          navigation.push("InvoicingChecklist", {
            projectId: request.projectId,
            billingRequestId: request.id,
          })
        }
      />
    </ButtonRow>
  );
}
