import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, ListRow, showToast, Tag, TonalIcon } from "@/shared/ui";

interface RequestedJobRowProps {
  job: UninvoicedJobRead;
  billingRequestId: string;
}

/** A job in a pending request. It cannot be checked; a press explains why. */
export function RequestedJobRow({ job, billingRequestId }: RequestedJobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function showLockReason(): void {
    showToast({
      message: t("billing.checklist.requestedReason"),
      action: {
        label: t("billing.viewRequest"),
        onPress: () => navigation.navigate("BillingRequest", { billingRequestId }),
      },
    });
  }

  return (
    <ListRow
      leading={<TonalIcon icon="lock" tone="neutral" size={24} />}
      title={job.title}
      titleLineCount={4}
      titleColor="onSurfaceVariant"
      value={<AmountText amount={job.amount} variant="muted" />}
      onPress={showLockReason}
    >
      <Tag tone="warning" label={t("billing.checklist.requestedTag")} />
    </ListRow>
  );
}
