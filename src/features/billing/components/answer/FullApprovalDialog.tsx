import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { ConfirmDialog } from "@/shared/ui";
import { sumJobs } from "@/shared/utils/amounts";

import { FlaggedLinesPanel } from "./FlaggedLinesPanel";
import { type RequestAnswer, useAnswerRequestMutation } from "../../api/billingMutations";
import { getVatDisplay } from "../../requestRules";
import { STATE_APPEARANCE } from "../../stateAppearance";
import { SumPanel } from "../SumPanel";

export interface AnswerConfirmationProps {
  visible: boolean;
  request: BillingRequestRead;
  answer: RequestAnswer;
  onClose: () => void;
}

export function FullApprovalDialog({
  visible,
  request,
  answer,
  onClose,
}: AnswerConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const answerMutation = useAnswerRequestMutation(request.id, { onJobChanged: onClose });

  return (
    <ConfirmDialog
      requiresConnection
      visible={visible}
      icon={STATE_APPEARANCE.accepted.icon}
      title={t("billing.answer.accepted.title")}
      message={t("billing.answer.accepted.message", { name: request.owner.displayName })}
      confirmLabel={t("billing.answer.accepted.confirm")}
      loading={answerMutation.isPending}
      onConfirm={() => answerMutation.mutate(answer)}
      onCancel={onClose}
    >
      <SumPanel total={sumJobs(answer.lines)} vatDisplay={getVatDisplay(request)} />
      <FlaggedLinesPanel lines={answer.lines} />
    </ConfirmDialog>
  );
}
