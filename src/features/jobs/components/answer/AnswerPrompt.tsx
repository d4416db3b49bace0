import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import {
  AppButton,
  AppText,
  ButtonRow,
  ConnectionHint,
  ContentCard,
  DoubleTapGuard,
} from "@/shared/ui";

import { AnswerSheet } from "./AnswerSheet";
import { ChangesSinceAnswer } from "./ChangesSinceAnswer";
import { UnreviewedChanges } from "./UnreviewedChanges";
import type { JobAnswerKind } from "../../api/jobCalls";
import { listJobChanges } from "../../jobChanges";
import { formatPriceWithVat } from "../../jobPrice";

interface AnswerPromptProps {
  job: JobRead;
}

/** Asks for an answer. A change that arrives while it is mounted must be reviewed first. */
export function AnswerPrompt({ job }: AnswerPromptProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [answerKind, setAnswerKind] = useState<JobAnswerKind>("accept");
  const [reviewedJob, setReviewedJob] = useState(job);
  const unreviewedChanges = listJobChanges(reviewedJob, job, language);
  const isReviewed = unreviewedChanges.length === 0;

  function startAnswer(kind: JobAnswerKind): void {
    setAnswerKind(kind);
    setIsSheetOpen(true);
  }

  function markReviewed(): void {
    setReviewedJob(job);
  }

  const question = (
    <>
      <ChangesSinceAnswer job={job} />
      <View>
        <AppText variant="bodyStrong">{t("jobs.answer.question")}</AppText>
        <AppText variant="caption">{formatPriceWithVat(job, language)}</AppText>
      </View>
      <ButtonRow>
        <AppButton
          compact
          requiresConnection
          variant="danger"
          label={t("jobs.answer.reject.action")}
          onPress={() => startAnswer("reject")}
        />
        <AppButton
          compact
          requiresConnection
          icon="check"
          label={t("jobs.answer.accept.action")}
          onPress={() => startAnswer("accept")}
        />
      </ButtonRow>
      <ConnectionHint />
    </>
  );

  return (
    <>
      {job.isAwaitingAnswer && (
        <ContentCard emphasized>
          <DoubleTapGuard stateKey={JSON.stringify(unreviewedChanges)}>
            {isReviewed ? (
              question
            ) : (
              <UnreviewedChanges changes={unreviewedChanges} onReviewed={markReviewed} />
            )}
          </DoubleTapGuard>
        </ContentCard>
      )}
      <AnswerSheet
        visible={isSheetOpen}
        kind={answerKind}
        // A toast's Retry can submit the sheet, so it must not hold an unreviewed version.
        job={isReviewed ? job : reviewedJob}
        unreviewedChanges={unreviewedChanges}
        onReviewed={markReviewed}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
