import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ConfirmDialog } from "@/shared/ui";

import { useLeaveProjectMutation } from "../api/projectMutations";

interface LeaveProjectDialogProps {
  project: ProjectRead;
  visible: boolean;
  onClose: () => void;
}

export function LeaveProjectDialog({
  project,
  visible,
  onClose,
}: LeaveProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const leaveMutation = useLeaveProjectMutation(project.id);

  function returnToHome(): void {
    navigation.popTo("Tabs", { screen: "Home" });
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon="logout"
      title={t("projects.leave.title")}
      message={t("projects.leave.message", { providerName: project.owner.displayName })}
      confirmLabel={t("projects.leave.confirm")}
      destructive
      loading={leaveMutation.isPending}
      requiresConnection
      onConfirm={() => leaveMutation.mutate(undefined, { onSuccess: returnToHome })}
      onCancel={onClose}
    />
  );
}
