import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import {
  AppButton,
  ButtonRow,
  CalendarSheet,
  ConnectionHint,
  showToast,
  TextButton,
} from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { useCompleteJobMutation, useReopenJobMutation } from "../../api/jobMutations";
import { getCompletionTime } from "../../completionTime";
import { getLockReason } from "../../jobRules";
import { useStartOfToday } from "../../useStartOfToday";

interface JobStatusActionsProps {
  job: JobRead;
}

/** The provider's buttons that move a job between to do and done. */
export function JobStatusActions({ job }: JobStatusActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const completeMutation = useCompleteJobMutation();
  const reopenMutation = useReopenJobMutation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = toCalendarDate(new Date(useStartOfToday()));

  function completeJob(doneAt?: string): void {
    completeMutation.mutate(
      { job, doneAt },
      { onSuccess: () => showToast({ message: t("jobs.detail.markedDone") }) },
    );
  }

  function reopenJob(): void {
    reopenMutation.mutate(job, {
      onSuccess: () => showToast({ message: t("jobs.detail.reopened") }),
    });
  }

  if (job.status === "todo") {
    return (
      <>
        <AppButton
          compact
          requiresConnection
          icon="check"
          label={t("jobs.detail.markDone")}
          loading={completeMutation.isPending}
          onPress={() => completeJob()}
        />
        <TextButton
          inline
          requiresConnection
          label={t("jobs.detail.markDoneEarlier")}
          disabled={completeMutation.isPending}
          onPress={() => setIsCalendarOpen(true)}
        />
        <ConnectionHint />
        <CalendarSheet
          visible={isCalendarOpen}
          title={t("jobs.detail.doneDayTitle")}
          value={today}
          maxDate={today}
          onSelect={(calendarDate) => completeJob(getCompletionTime(calendarDate))}
          onClose={() => setIsCalendarOpen(false)}
        />
      </>
    );
  }

  const isLocked = getLockReason(job) !== null;
  const reopenButton = (
    <AppButton
      compact
      requiresConnection
      variant="neutral"
      icon="undo"
      label={t("jobs.detail.reopen")}
      disabled={isLocked}
      loading={reopenMutation.isPending}
      onPress={reopenJob}
    />
  );
  if (isLocked) return reopenButton;

  return (
    <>
      <ButtonRow>
        {reopenButton}
        <AppButton
          compact
          variant="tonal"
          label={t("jobs.detail.invoice")}
          onPress={() =>
            navigation.navigate("InvoicingChecklist", { projectId: job.projectId, jobId: job.id })
          }
        />
      </ButtonRow>
      <ConnectionHint />
    </>
  );
}
