import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { FormikProvider, useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { isTransientError } from "@/shared/api/ApiError";
import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import type { JobRead } from "@/shared/api/schema.generated";
import { AppButton, BottomSheet, ConnectionHint, FormikField, showToast } from "@/shared/ui";
import { buildOptionalTextSchema } from "@/shared/utils/validation";

import type { JobAnswerKind } from "../../api/jobCalls";
import { useAnswerJobMutation } from "../../api/jobMutations";
import { JobSummary } from "../JobSummary";

interface AnswerSheetProps {
  visible: boolean;
  kind: JobAnswerKind;
  job: JobRead;
  onClose: () => void;
}

export function AnswerSheet({ visible, kind, job, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const answerMutation = useAnswerJobMutation();
  // Each kind has its own text, so an abandoned rejection is not sent as an acceptance's note.
  const formik = useFormik({
    initialValues: { accept: "", reject: "" },
    validate: toFormikValidate(
      z.object({ [kind]: buildOptionalTextSchema(t, MAX_LENGTHS.JobAnswer.reason) }),
    ),
    onSubmit: (reasons) => sendAnswer(reasons[kind].trim()),
  });

  function sendAnswer(reason: string): void {
    answerMutation.mutate(
      { job, kind, reason },
      {
        onSuccess: () => {
          if (kind === "accept") void notificationAsync(NotificationFeedbackType.Success);
          showToast({ message: t(`jobs.answer.${kind}.done`) });
          formik.resetForm();
          onClose();
        },
        // After a refusal the customer must see the reloaded job before answering again.
        onError: (error) => {
          if (!isTransientError(error)) onClose();
        },
      },
    );
  }

  const footer = (
    <>
      <AppButton
        requiresConnection
        variant={kind === "accept" ? "primary" : "dangerSolid"}
        label={t(`jobs.answer.${kind}.confirm`)}
        loading={answerMutation.isPending}
        onPress={formik.handleSubmit}
      />
      <ConnectionHint />
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      title={t(`jobs.answer.${kind}.title`)}
      footer={footer}
      onClose={onClose}
    >
      <JobSummary job={job} />
      <FormikProvider value={formik}>
        <FormikField
          multiline
          name={kind}
          label={t(`jobs.answer.${kind}.reason`)}
          maxLength={MAX_LENGTHS.JobAnswer.reason}
        />
      </FormikProvider>
    </BottomSheet>
  );
}
