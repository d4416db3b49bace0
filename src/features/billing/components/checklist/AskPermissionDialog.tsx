import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useMembersQuery } from "@/features/members/api/memberQueries";
import type { BillingRequestRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ConfirmDialog, InlineNotice, showToast } from "@/shared/ui";

import { useCreateRequestMutation } from "../../api/billingMutations";
import { canAskPermission } from "../../checklistRules";
import { SumPanel } from "../SumPanel";

interface AskPermissionDialogProps {
  visible: boolean;
  projectId: string;
  selectedJobs: UninvoicedJobRead[];
  /** Must hide the dialog. */
  onSent: () => void;
  onClose: () => void;
}

export function AskPermissionDialog({
  visible,
  projectId,
  selectedJobs,
  onSent,
  onClose,
}: AskPermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: members } = useMembersQuery(projectId);
  const createMutation = useCreateRequestMutation(projectId);

  const activeMembers = members?.filter((member) => member.status === "active");
  const isNobodyNotified = activeMembers?.every((member) => !member.notificationsEnabled);
  const jobs = selectedJobs.filter(canAskPermission);
  const approvedCount = selectedJobs.length - jobs.length;
  const rejectedCount = jobs.filter((job) => job.acceptance === "rejected").length;

  // A refetch can take the last job away, for example after a stored call lost its response.
  useEffect(() => {
    if (visible && jobs.length === 0) onClose();
  }, [visible, jobs.length, onClose]);

  function sendRequest(): void {
    const jobIds = jobs.map((job) => job.id);
    // A failed call may have been stored, so a retry for the same jobs reuses its id.
    const failedBody = createMutation.isError ? createMutation.variables : undefined;
    const id = failedBody?.jobIds.join() === jobIds.join() ? failedBody.id : randomUUID();
    createMutation.mutate({ id, jobIds }, { onSuccess: handleSent });
  }

  function handleSent(request: BillingRequestRead): void {
    showToast({
      message: t("billing.ask.done"),
      action: {
        label: t("billing.viewRequest"),
        onPress: () => navigation.navigate("BillingRequest", { billingRequestId: request.id }),
      },
    });
    onSent();
  }

  function openMembers(): void {
    onClose();
    navigation.navigate("Members", { projectId });
  }

  if (activeMembers?.length === 0) {
    return (
      <ConfirmDialog
        visible={visible}
        icon="group-add"
        title={t("billing.ask.noMemberTitle")}
        message={t("billing.ask.noMemberMessage")}
        confirmLabel={t("billing.ask.invite")}
        onConfirm={openMembers}
        onCancel={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      requiresConnection
      visible={visible}
      icon="fact-check"
      title={t("billing.ask.title")}
      message={t("billing.ask.message")}
      confirmLabel={t("billing.ask.confirm")}
      loading={createMutation.isPending}
      onConfirm={sendRequest}
      onCancel={onClose}
    >
      <SumPanel jobs={jobs} />
      {approvedCount > 0 && (
        <InlineNotice
          tone="info"
          icon="info-outline"
          message={t("billing.ask.approvedJobs", { count: approvedCount })}
        />
      )}
      {rejectedCount > 0 && (
        <InlineNotice
          tone="warning"
          icon="warning-amber"
          message={t("billing.ask.rejectedJobs", { count: rejectedCount })}
        />
      )}
      {isNobodyNotified && (
        <InlineNotice
          tone="warning"
          icon="notifications-off"
          message={t("billing.ask.nobodyNotified")}
        />
      )}
    </ConfirmDialog>
  );
}
