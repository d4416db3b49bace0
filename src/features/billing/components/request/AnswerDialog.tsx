import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, QuotedText } from "@/shared/ui";

import { useAnswerRequestMutation } from "../../api/billingMutations";
import { STATE_APPEARANCE } from "../../stateAppearance";
import { SumPanel } from "../SumPanel";

interface AnswerDialogProps {
  visible: boolean;
  request: BillingRequestRead;
  /** The state that the request gets when the user confirms. */
  answer: "accepted" | "modified" | "rejected";
  checkedLines: BillingRequestLineRead[];
  reason: string;
  onClose: () => void;
}

export function AnswerDialog({
  visible,
  request,
  answer,
  checkedLines,
  reason,
  onClose,
}: AnswerDialogProps): ReactElement {
  const { t } = useTranslation();
  const answerMutation = useAnswerRequestMutation();
  const isRejection = answer === "rejected";

  function sendAnswer(): void {
    const approvedJobIds = isRejection ? null : checkedLines.map((line) => line.jobId);
    answerMutation.mutate({ requestId: request.id, approvedJobIds, reason });
  }

  return (
    <ConfirmDialog
      requiresConnection
      visible={visible}
      destructive={isRejection}
      icon={STATE_APPEARANCE[answer].icon}
      title={t(`billing.answer.${answer}.title`)}
      message={t(`billing.answer.${answer}.message`, { name: request.owner.displayName })}
      confirmLabel={t(`billing.answer.${answer}.confirm`)}
      loading={answerMutation.isPending}
      onConfirm={sendAnswer}
      onCancel={onClose}
    >
      <SumPanel jobs={isRejection ? request.lines : checkedLines} />
      {reason ? <QuotedText text={reason} numberOfLines={3} /> : null}
    </ConfirmDialog>
  );
}
