import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useCurrentUser } from "@/shared/session/useSession";
import { AppText } from "@/shared/ui";
import { getActorKey } from "@/shared/utils/actors";

import { useJobEventsQuery } from "../../api/jobQueries";
import { isAnswerEvent, listJobChanges } from "../../jobChanges";
import { JobChangeList } from "../JobChangeList";

interface ChangesSinceAnswerProps {
  job: JobRead;
}

/** Compares `job` with the version that was last answered. Renders nothing before a first answer. */
export function ChangesSinceAnswer({ job }: ChangesSinceAnswerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayPhrase, formatTime } = useFormatters();
  const currentUser = useCurrentUser();
  const { data: events = [] } = useJobEventsQuery(job.id);
  if (job.lastAnswer === null) return null;

  const answerEvent = events.findLast(isAnswerEvent);
  const editEvent = events.findLast(({ kind }) => kind === "edited");
  const actorKey = getActorKey(answerEvent?.actor, currentUser.id);

  return (
    <>
      <View>
        <AppText variant="bodyStrong">{t(`jobs.changes.${actorKey}.${job.lastAnswer}`)}</AppText>
        {editEvent && (
          <AppText variant="caption">
            {t("jobs.changes.editedAt", {
              name: job.owner.displayName,
              day: formatDayPhrase(editEvent.at),
              time: formatTime(editEvent.at),
            })}
          </AppText>
        )}
      </View>
      {answerEvent && <JobChangeList changes={listJobChanges(answerEvent, job, language)} />}
    </>
  );
}
