import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { FormikField, FormSheet, useSubmitForm } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";
import { buildOptionalTextSchema } from "@/shared/utils/validation";

import { FlaggedLinesPanel } from "./FlaggedLinesPanel";
import type { AnswerConfirmationProps } from "./FullApprovalDialog";
import { useAnswerRequestMutation } from "../../api/billingMutations";
import { getVatDisplay } from "../../requestRules";
import { updateAnswerDraft, useAnswerDraft } from "../../useAnswerDraft";
import { SumPanel } from "../SumPanel";

const MAX_REASON_LENGTH = MAX_LENGTHS.BillingRequestRejection.reason;

/** Confirms a reduced list or a rejection, and asks for its reason. */
export function AnswerReasonSheet({
  visible,
  request,
  answer,
  onClose,
}: AnswerConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const draft = useAnswerDraft(request.id);
  const answerMutation = useAnswerRequestMutation(request.id, { onJobChanged: onClose });
  const form = useSubmitForm({
    initialValues: { reason: draft.reason },
    schema: z.object({ reason: buildOptionalTextSchema(t, MAX_REASON_LENGTH) }),
    onSubmit: async ({ reason }) => {
      await answerMutation.mutateAsync({ ...answer, reason });
    },
  });
  const isRejection = answer.state === "rejected";

  useEffect(() => updateAnswerDraft(request.id, form.values), [request.id, form.values]);

  return (
    <FormSheet
      visible={visible}
      title={t(`billing.answer.${answer.state}.title`)}
      subtitle={t(`billing.answer.${answer.state}.message`, { name: request.owner.displayName })}
      form={form}
      submitLabel={t(`billing.answer.${answer.state}.confirm`)}
      submitVariant={isRejection ? "dangerSolid" : "primary"}
      onClose={onClose}
    >
      <SumPanel total={sumJobs(answer.lines)} vatDisplay={getVatDisplay(request)} />
      {!isRejection && <FlaggedLinesPanel lines={answer.lines} />}
      <FormikField
        multiline
        name="reason"
        label={t("billing.answer.reason")}
        placeholder={t(`billing.answer.${isRejection ? "rejected" : "modified"}.placeholder`)}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
