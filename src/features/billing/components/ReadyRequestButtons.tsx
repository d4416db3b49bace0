import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppButton, ButtonRow, useIsCompactLayout } from "@/shared/ui";

import { useCopyRequestLinesMutation } from "../api/sharingMutations";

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
  const copyMutation = useCopyRequestLinesMutation(request);
  const isNarrow = useIsCompactLayout();
  const hasIcons = !isNarrow && !compact;

  return (
    <ButtonRow narrowFirst={isNarrow}>
      <AppButton
        compact={compact}
        variant="tonal"
        icon={hasIcons ? "content-copy" : undefined}
        label={t("invoices.copy.action")}
        loading={copyMutation.isPending}
        onPress={copyMutation.mutate}
      />
      <AppButton
        compact={compact}
        icon={hasIcons ? "link" : undefined}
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
