import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, showToast } from "@/shared/ui";

import { useSetBillableMutation } from "../../api/jobMutations";

interface NoChargeDialogProps {
  visible: boolean;
  /** The job as it was when the dialog opened. */
  job: JobRead;
  onClose: () => void;
}

/** Confirms marking `job` as "No charge", or undoing that. */
export function NoChargeDialog({ visible, job, onClose }: NoChargeDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSetBillableMutation();
  const actionKey = job.isBillable ? "mark" : "undo";

  function toggleBillable(): void {
    mutation.mutate(
      { job, isBillable: !job.isBillable },
      {
        onSuccess: () => showToast({ message: t(`jobs.noCharge.${actionKey}.done`) }),
        onSettled: onClose,
      },
    );
  }

  return (
    <ConfirmDialog
      requiresConnection
      visible={visible}
      icon={job.isBillable ? "redeem" : "euro"}
      title={t(`jobs.noCharge.${actionKey}.title`)}
      message={t(`jobs.noCharge.${actionKey}.message`)}
      confirmLabel={t(`jobs.noCharge.${actionKey}.confirm`)}
      loading={mutation.isPending}
      onConfirm={toggleBillable}
      onCancel={onClose}
    />
  );
}
