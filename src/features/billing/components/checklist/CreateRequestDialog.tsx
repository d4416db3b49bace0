import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutdatedJobsNotice } from "@/features/invoices/components/OutdatedJobsNotice";
import { WarningNotices } from "@/features/invoices/components/WarningNotices";
import { useMembersQuery } from "@/features/members/api/memberQueries";
import { hasErrorCode } from "@/shared/api/ApiError";
import type { BillingRequestRead, UninvoicedJobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ConfirmDialog, InlineNotice, showToast } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import { useCreateRequestMutation } from "../../api/billingMutations";
import { isEligible } from "../../checklistRules";
import { listRequestWarnings } from "../../checklistWarnings";
import { SumPanel } from "../SumPanel";

interface CreateRequestDialogProps {
  visible: boolean;
  projectId: string;
  /** The id that the new request gets. */
  requestId: string;
  selectedJobs: UninvoicedJobRead[];
  vatRate: string | null;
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
  vatRate,
  isOutdated,
  onSent,
  onClose,
}: CreateRequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: memberships } = useMembersQuery(projectId);
  const createMutation = useCreateRequestMutation();

  const approvers = memberships?.filter((membership) => membership.canApprove);
  const areOnlyInvited = approvers?.every(({ status }) => status === "invited");
  const areAllNotificationsDisabled = approvers?.every(
    ({ status, notificationsEnabled }) => status === "invited" || !notificationsEnabled,
  );
  const jobs = selectedJobs.filter(isEligible);
  const approvedCount = selectedJobs.length - jobs.length;

  function sendRequest(): void {
    createMutation.mutate(
      { id: requestId, projectId, jobs },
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
    if (hasErrorCode(error, "job_not_eligible", "version_conflict")) onClose();
  }

  function openMembers(): void {
    onClose();
    navigation.navigate("Members", { projectId });
  }

  if (approvers?.length === 0) {
    return (
      <ConfirmDialog
        visible={visible}
        icon="group-add"
        title={t("billing.ask.noApproverTitle")}
        message={t("billing.ask.noApproverMessage")}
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
      <SumPanel total={sumJobs(jobs)} vatDisplay={{ vatRate }} />
      {isOutdated && <OutdatedJobsNotice onReview={onClose} />}
      {approvedCount > 0 && (
        <InlineNotice
          tone="info"
          icon="info-outline"
          message={t("billing.ask.approvedJobs", { count: approvedCount })}
        />
      )}
      <WarningNotices warnings={listRequestWarnings(t, jobs)} />
      {areOnlyInvited && (
        <InlineNotice
          tone="info"
          icon="mail-outline"
          message={t("billing.request.descriptions.onlyInvited")}
        />
      )}
      {!areOnlyInvited && areAllNotificationsDisabled && (
        <InlineNotice
          tone="warning"
          icon="notifications-off"
          message={t("billing.ask.nobodyNotified")}
        />
      )}
    </ConfirmDialog>
  );
}
