import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { AppButton, ButtonRow, ConnectionHint, useIsCompactLayout } from "@/shared/ui";

import { useRemindRequestMutation } from "../../api/billingMutations";
import { CancelRequestDialog } from "../CancelRequestDialog";

interface PendingRequestButtonsProps {
  request: BillingRequestRead;
}

export function PendingRequestButtons({ request }: PendingRequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const remindMutation = useRemindRequestMutation(request.id);
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <>
      <ButtonRow narrowFirst={isCompact}>
        <AppButton
          requiresConnection
          variant="danger"
          label={t("billing.cancel.action")}
          onPress={() => setIsCancelling(true)}
        />
        <AppButton
          requiresConnection
          icon="notifications-none"
          label={t("billing.remind.action")}
          loading={remindMutation.isPending}
          onPress={remindMutation.mutate}
        />
      </ButtonRow>
      <ConnectionHint />
      <CancelRequestDialog
        visible={isCancelling}
        request={request}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
