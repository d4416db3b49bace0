import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTotal } from "@/features/invoices/totalText";
import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { AppButton, ButtonRow, ConnectionHint, FooterBar, InlineNotice } from "@/shared/ui";
import { sumJobs, toAmount, toCents } from "@/shared/utils/amounts";

import { useAnswerDraft } from "../../answerDrafts";
import type { RequestAnswer } from "../../api/billingMutations";
import { getVatDisplay } from "../../requestRules";
import { describeJobCount } from "../../requestTexts";
import { SumRow } from "../SumRow";

interface AnswerFooterProps {
  request: BillingRequestRead;
  onAnswer: (answer: RequestAnswer) => void;
}

export function AnswerFooter({ request, onAnswer }: AnswerFooterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { uncheckedJobIds } = useAnswerDraft(request.id);

  const checkedLines = request.lines.filter((line) => !uncheckedJobIds.includes(line.jobId));
  const total = sumJobs(checkedLines);
  const deferredCents = toCents(request.requestedAmount) - toCents(total.amount);
  const vatDisplay = getVatDisplay(request);
  const deferredText = formatTotal(toAmount(deferredCents), vatDisplay, language).figureText;
  const approvalState = uncheckedJobIds.length === 0 ? "accepted" : "modified";

  return (
    <FooterBar>
      {checkedLines.length === 0 && (
        <InlineNotice icon="info-outline" message={t("billing.answer.noneChecked")} />
      )}
      <SumRow
        title={describeJobCount(t, checkedLines.length, request.lines.length)}
        total={total}
        vatDisplay={vatDisplay}
        note={deferredCents > 0 ? t("billing.request.laterAmount", { amount: deferredText }) : null}
      />
      <ButtonRow narrowFirst>
        <AppButton
          requiresConnection
          variant="danger"
          label={t("billing.answer.rejected.action")}
          onPress={() => onAnswer({ state: "rejected", lines: request.lines })}
        />
        <AppButton
          requiresConnection
          label={t(`billing.answer.${approvalState}.action`)}
          disabled={checkedLines.length === 0}
          onPress={() => onAnswer({ state: approvalState, lines: checkedLines })}
        />
      </ButtonRow>
      <ConnectionHint />
    </FooterBar>
  );
}
