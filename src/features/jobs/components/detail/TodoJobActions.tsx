import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useIsConnected } from "@/shared/api/useIsConnected";
import { discardQueueItem, enqueueCompletion } from "@/shared/offline/queueActions";
import { useQueuedCompletion } from "@/shared/offline/queueSelectors";
import { AppButton, CalendarSheet, InlineNotice, showToast, TextButton } from "@/shared/ui";
import { toCalendarDate } from "@/shared/utils/dates";

import { getCompletionTime } from "../../completionTime";
import { useStartOfToday } from "../../useStartOfToday";

interface TodoJobActionsProps {
  job: JobRead;
}

export function TodoJobActions({ job }: TodoJobActionsProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const queuedCompletion = useQueuedCompletion(job.id);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = toCalendarDate(new Date(useStartOfToday()));

  function completeJob(doneAt: string): void {
    enqueueCompletion(job, doneAt);
    showToast({ message: t("jobs.detail.markedDone") });
  }

  if (queuedCompletion && !isConnected) {
    return (
      <InlineNotice
        icon="schedule"
        message={t("jobs.detail.completionQueued")}
        action={
          <TextButton
            inline
            label={t("jobs.detail.undoCompletion")}
            onPress={() => discardQueueItem(queuedCompletion)}
          />
        }
      />
    );
  }

  return (
    <>
      <AppButton
        compact
        icon="check"
        label={t("jobs.detail.markDone")}
        loading={queuedCompletion !== undefined}
        onPress={() => completeJob(new Date().toISOString())}
      />
      <TextButton
        inline
        label={t("jobs.detail.markDoneEarlier")}
        disabled={queuedCompletion !== undefined}
        onPress={() => setIsCalendarOpen(true)}
      />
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
