import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { setCommentDraft, useCommentDraft } from "@/features/comments/commentDrafts";
import { isTransientError } from "@/shared/api/ApiError";
import { showToast } from "@/shared/ui";

import type { JobAnswer, JobAnswerKind } from "./api/jobCalls";
import { useAnswerJobMutation } from "./api/jobMutations";

interface AnswerSender {
  sendAnswer: (kind: JobAnswerKind, reason: string) => Promise<void>;
  /** True after an answer that received no response, until the server confirms or refuses one. */
  hasUnconfirmedAnswer: boolean;
}

export function useSendAnswer(job: JobAnswer["job"], onRecorded: () => void): AnswerSender {
  const { t } = useTranslation();
  const answerMutation = useAnswerJobMutation();
  const commentDraft = useCommentDraft(job.id);
  const [unconfirmedAnswers, setUnconfirmedAnswers] = useState<JobAnswer[]>([]);

  function reportResult({ kind, reason }: JobAnswer, recordedAnswer: JobAnswer): void {
    if (kind === recordedAnswer.kind && reason === recordedAnswer.reason) {
      if (kind === "accept") void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message: t(`jobs.answer.${kind}.done`) });
    } else if (reason === "") {
      showToast({ message: t("jobs.answer.alreadySent") });
    } else {
      setCommentDraft(job.id, `${commentDraft}\n${reason}`.trim());
      showToast({ message: t("jobs.answer.alreadySentWithoutReason") });
    }
  }

  async function sendAnswer(kind: JobAnswerKind, reason: string): Promise<void> {
    const answer = { job, kind, reason };
    await answerMutation.mutateAsync(
      { answer, unconfirmedAnswers },
      {
        onSuccess: ({ recordedAnswer }) => {
          reportResult(answer, recordedAnswer);
          onRecorded();
        },
        onSettled: (_result, error) =>
          setUnconfirmedAnswers(isTransientError(error) ? [...unconfirmedAnswers, answer] : []),
      },
    );
  }

  return { sendAnswer, hasUnconfirmedAnswer: unconfirmedAnswers.length > 0 };
}
