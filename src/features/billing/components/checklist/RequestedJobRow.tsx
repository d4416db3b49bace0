import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, ListRow, showToast, Tag, TonalIcon } from "@/shared/ui";

import { UNANSWERABLE_APPEARANCE } from "../../stateAppearance";

interface RequestedJobRowProps {
  job: UninvoicedJobRead;
  billingRequestId: string;
  hasApprover: boolean;
}

/** A job in a pending request. It cannot be checked; a press explains why. */
export function RequestedJobRow({
  job,
  billingRequestId,
  hasApprover,
}: RequestedJobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function showLockReason(): void {
    showToast({
      message: t(
        hasApprover ? "billing.checklist.requestedReason" : "billing.noApprover.jobMessage",
      ),
      action: {
        label: t("billing.viewRequest"),
        onPress: () => navigation.navigate("BillingRequest", { billingRequestId }),
      },
    });
  }

  return (
    <ListRow
      valueBesideTitle
      leading={<TonalIcon icon="lock" tone="neutral" size={24} />}
      title={job.title}
      titleLineCount={4}
      titleColor="onSurfaceVariant"
      value={<AmountText amount={job.amount} variant="muted" />}
      onPress={showLockReason}
    >
      {hasApprover ? (
        <Tag tone="warning" label={t("billing.checklist.requestedTag")} />
      ) : (
        <Tag {...UNANSWERABLE_APPEARANCE} label={t("billing.noApprover.title")} />
      )}
    </ListRow>
  );
}
