import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestLineRead, BillingRequestRead } from "@/shared/api/schema.generated";
import { ConfirmDialog, QuotedText } from "@/shared/ui";

import { useApproveRequestMutation, useRejectRequestMutation } from "../../api/billingMutations";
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
  const approveMutation = useApproveRequestMutation(request.id);
  const rejectMutation = useRejectRequestMutation(request.id);
  const isRejection = answer === "rejected";

  function sendAnswer(): void {
    if (isRejection) {
      rejectMutation.mutate({ reason });
    } else {
      void notificationAsync(NotificationFeedbackType.Success);
      approveMutation.mutate({ jobIds: checkedLines.map((line) => line.jobId), reason });
    }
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
      loading={approveMutation.isPending || rejectMutation.isPending}
      onConfirm={sendAnswer}
      onCancel={onClose}
    >
      <SumPanel jobs={isRejection ? request.lines : checkedLines} />
      {reason ? <QuotedText text={reason} numberOfLines={3} /> : null}
    </ConfirmDialog>
  );
}
