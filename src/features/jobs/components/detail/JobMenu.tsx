import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ActionSheet, ConfirmDialog, IconButton } from "@/shared/ui";

import { NoChargeDialog } from "./NoChargeDialog";
import { useDeleteJobMutation } from "../../api/jobMutations";
import { getLockReason } from "../../jobRules";

interface JobMenuProps {
  job: JobRead;
}

export function JobMenu({ job }: JobMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteMutation = useDeleteJobMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [noChargeDialog, setNoChargeDialog] = useState({ visible: false, job });
  const lockReason = getLockReason(job);
  const lockedActionProps = lockReason && {
    disabled: true,
    description: t(`jobs.lock.${lockReason}.remedy`),
  };

  function deleteJob(): void {
    deleteMutation.mutate(job.id, {
      onSuccess: () => navigation.goBack(),
      onSettled: () => setIsConfirmingDelete(false),
    });
  }

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t("jobs.detail.actions")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={t("jobs.detail.actions")}
        actions={[
          {
            ...lockedActionProps,
            icon: "edit",
            label: t("jobs.detail.edit"),
            onPress: () =>
              navigation.navigate("JobEditor", { projectId: job.projectId, jobId: job.id }),
          },
          {
            icon: "content-copy",
            label: t("jobs.detail.duplicate"),
            onPress: () =>
              navigation.navigate("JobEditor", { projectId: job.projectId, sourceJobId: job.id }),
          },
          {
            ...lockedActionProps,
            icon: job.isBillable ? "redeem" : "euro",
            label: t(job.isBillable ? "jobs.noCharge.mark.action" : "jobs.noCharge.undo.action"),
            requiresConnection: true,
            onPress: () => setNoChargeDialog({ visible: true, job }),
          },
          {
            ...lockedActionProps,
            icon: "delete-outline",
            label: t("jobs.detail.delete"),
            destructive: true,
            requiresConnection: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <NoChargeDialog
        {...noChargeDialog}
        onClose={() => setNoChargeDialog({ ...noChargeDialog, visible: false })}
      />
      <ConfirmDialog
        destructive
        requiresConnection
        visible={isConfirmingDelete}
        icon="delete-outline"
        title={t("jobs.detail.deleteTitle")}
        message={t("jobs.detail.deleteMessage", { title: job.title })}
        confirmLabel={t("common.delete")}
        loading={deleteMutation.isPending}
        onConfirm={deleteJob}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
