import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import { FormikField, FormSheet, InlineNotice, useSheetForm } from "@/shared/ui";
import { buildOptionalTextSchema } from "@/shared/utils/validation";

import { UnreviewedChanges } from "./UnreviewedChanges";
import type { JobAnswerKind } from "../../api/jobCalls";
import type { JobChange } from "../../jobChanges";
import { useSendAnswer } from "../../useSendAnswer";
import { JobSummary } from "../JobSummary";

interface AnswerSheetProps {
  visible: boolean;
  kind: JobAnswerKind;
  job: JobRead;
  unreviewedChanges: JobChange[];
  onReviewed: () => void;
  onClose: () => void;
}

export function AnswerSheet({
  visible,
  kind,
  job,
  unreviewedChanges,
  onReviewed,
  onClose,
}: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sendAnswer, hasUnconfirmedAnswer } = useSendAnswer(job, onClose);
  const form = useSheetForm(visible, {
    initialValues: { reason: "" },
    schema: z.object({ reason: buildOptionalTextSchema(t, MAX_LENGTHS.JobAnswer.reason) }),
    onSubmit: ({ reason }) => sendAnswer(kind, reason),
  });
  const isReviewed = unreviewedChanges.length === 0;
  const mayBeOwnAnswer = hasUnconfirmedAnswer || form.isSubmitting || !visible;
  const isObsolete = !job.isAwaitingAnswer && !mayBeOwnAnswer;

  return (
    <FormSheet
      visible={visible}
      title={t(`jobs.answer.${kind}.title`)}
      form={form}
      submitLabel={t(`jobs.answer.${kind}.confirm`)}
      submitVariant={kind === "accept" ? "primary" : "dangerSolid"}
      submitDisabled={!isReviewed || isObsolete}
      onClose={onClose}
    >
      {isObsolete && (
        <InlineNotice tone="warning" icon="info-outline" message={t("jobs.answer.notNeeded")} />
      )}
      {isReviewed ? (
        <JobSummary job={job} />
      ) : (
        <UnreviewedChanges changes={unreviewedChanges} onReviewed={onReviewed} />
      )}
      <FormikField
        multiline
        name="reason"
        label={t(`jobs.answer.${kind}.reason`)}
        maxLength={MAX_LENGTHS.JobAnswer.reason}
      />
    </FormSheet>
  );
}
