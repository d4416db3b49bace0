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
  const isNarrow = useIsCompactLayout();

  return (
    <ButtonRow narrowFirst={isNarrow}>
      <AppButton
        compact={compact}
        variant="tonal"
        icon={isNarrow ? undefined : "content-copy"}
        label={t("invoices.copy.action")}
        onPress={() => void copyLines(getIncludedLines(request))}
      />
      <AppButton
        compact={compact}
        icon={isNarrow ? undefined : "link"}
        label={t("invoices.link.title")}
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
