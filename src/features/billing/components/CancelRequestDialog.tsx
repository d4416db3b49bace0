import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { ConfirmDialog } from "@/shared/ui";

import { SumPanel } from "./SumPanel";
import { useCancelRequestMutation } from "../api/billingMutations";
import { getVatDisplay } from "../requestRules";

interface CancelRequestDialogProps {
  visible: boolean;
  request: BillingRequestRead;
  onClose: () => void;
}

export function CancelRequestDialog({
  visible,
  request,
  onClose,
}: CancelRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelMutation = useCancelRequestMutation(request.id);
  const isPending = request.state === "pending";

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      visible={visible}
      icon="block"
      title={t("billing.cancel.title")}
      message={t(isPending ? "billing.cancel.pendingMessage" : "billing.cancel.approvedMessage")}
      confirmLabel={t("billing.cancel.action")}
      cancelLabel={t("billing.cancel.keep")}
      loading={cancelMutation.isPending}
      onConfirm={() =>
        cancelMutation.mutate({ expectedState: request.state }, { onSuccess: onClose })
      }
      onCancel={onClose}
    >
      <SumPanel total={request.total} vatDisplay={getVatDisplay(request)} />
    </ConfirmDialog>
  );
}
