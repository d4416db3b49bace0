import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutdatedJobsNotice } from "@/features/invoices/components/OutdatedJobsNotice";
import { useMembersQuery } from "@/features/members/api/memberQueries";
import { hasErrorCode } from "@/shared/api/ApiError";
import type { BillingRequestRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ConfirmDialog, InlineNotice, showToast } from "@/shared/ui";

import { useCreateRequestMutation } from "../../api/billingMutations";
import { isEligible } from "../../checklistRules";
import { SumPanel } from "../SumPanel";

interface CreateRequestDialogProps {
  visible: boolean;
  projectId: string;
  /** The id that the new request gets. */
  requestId: string;
  selectedJobs: UninvoicedJobRead[];
  /** Whether a job changed after it was shown here, which blocks the confirmation. */
  isOutdated: boolean;
  /** Must hide the dialog. */
  onSent: () => void;
  onClose: () => void;
}

export function CreateRequestDialog({
  visible,
  projectId,
  requestId,
  selectedJobs,
  isOutdated,
  onSent,
  onClose,
}: CreateRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: members } = useMembersQuery(projectId);
  const createMutation = useCreateRequestMutation(projectId);

  const activeMemberships = members?.filter((member) => member.status === "active");
  const areAllNotificationsDisabled = activeMemberships?.every(
    (member) => !member.notificationsEnabled,
  );
  const jobs = selectedJobs.filter(isEligible);
  const approvedCount = selectedJobs.length - jobs.length;
  const rejectedCount = jobs.filter((job) => job.acceptance === "rejected").length;

  function sendRequest(): void {
    const jobIds = jobs.map((job) => job.id);
    createMutation.mutate(
      { id: requestId, jobIds },
      { onSuccess: handleSent, onError: handleError },
    );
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

  function handleError(error: Error): void {
    if (hasErrorCode(error, "job_not_eligible")) onClose();
  }

  function openMembers(): void {
    onClose();
    navigation.navigate("Members", { projectId });
  }

  if (activeMemberships?.length === 0) {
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
      confirmDisabled={isOutdated}
      loading={createMutation.isPending}
      onConfirm={sendRequest}
      onCancel={onClose}
    >
      <SumPanel jobs={jobs} />
      {isOutdated && <OutdatedJobsNotice onReview={onClose} />}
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
      {areAllNotificationsDisabled && (
        <InlineNotice
          tone="warning"
          icon="notifications-off"
          message={t("billing.ask.nobodyNotified")}
        />
      )}
    </ConfirmDialog>
  );
}
