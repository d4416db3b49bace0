import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { AppButton, ButtonRow, ConnectionHint, useIsCompactLayout } from "@/shared/ui";

import { isUnanswerable } from "../../requestRules";
import { useFollowUpAction } from "../../useFollowUpAction";
import { CancelRequestDialog } from "../CancelRequestDialog";

interface PendingRequestButtonsProps {
  request: BillingRequestRead;
  compact?: boolean;
}

export function PendingRequestButtons({
  request,
  compact = false,
}: PendingRequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsCompactLayout();
  const followUpAction = useFollowUpAction(request);
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <>
      <ButtonRow narrowFirst={isNarrow}>
        <AppButton
          requiresConnection
          compact={compact}
          variant="danger"
          label={t("billing.cancel.action")}
          onPress={() => setIsCancelling(true)}
        />
        <AppButton
          {...followUpAction}
          compact={compact}
          icon={isUnanswerable(request) ? "group-add" : "notifications-none"}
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
