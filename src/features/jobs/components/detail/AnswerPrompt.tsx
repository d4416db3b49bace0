import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { AppButton, AppText, ButtonRow, ConnectionHint, ContentCard } from "@/shared/ui";

import { AnswerSheet } from "./AnswerSheet";
import type { JobAnswerKind } from "../../api/jobCalls";
import { isAwaitingAnswer } from "../../jobRules";
import { usePriceText } from "../../usePriceText";

interface AnswerPromptProps {
  job: JobRead;
}

export function AnswerPrompt({ job }: AnswerPromptProps): ReactElement {
  const { t } = useTranslation();
  const priceText = usePriceText(job.amount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The sheet keeps the job as it was at the press, so a later edit cannot be accepted unseen.
  const [answer, setAnswer] = useState<{ kind: JobAnswerKind; job: JobRead }>({
    kind: "accept",
    job,
  });

  function startAnswer(kind: JobAnswerKind): void {
    setAnswer({ kind, job });
    setIsSheetOpen(true);
  }

  return (
    <>
      {isAwaitingAnswer(job) && (
        <ContentCard emphasized>
          <View>
            <AppText variant="bodyStrong">{t("jobs.answer.question")}</AppText>
            <AppText variant="caption">{priceText}</AppText>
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
        </ContentCard>
      )}
      <AnswerSheet
        visible={isSheetOpen}
        kind={answer.kind}
        job={answer.job}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
