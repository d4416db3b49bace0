import { FormikProvider } from "formik";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { AppButton, ButtonRow, ConnectionHint, FooterBar, InlineNotice, Screen } from "@/shared/ui";

import { AnswerDialog } from "./AnswerDialog";
import { AnswerForm } from "./AnswerForm";
import { RequestSumRow } from "./RequestSumRow";
import { useAnswerForm } from "../../useAnswerForm";

interface RequestAnswerViewProps {
  header: ReactElement;
  request: BillingRequestRead;
  lastUpdatedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** A pending request as its customer sees it. */
export function RequestAnswerView({
  header,
  request,
  lastUpdatedAt,
  onRefresh,
}: RequestAnswerViewProps): ReactElement {
  const { t } = useTranslation();
  const [intent, setIntent] = useState<"approve" | "reject">("approve");
  const [isConfirming, setIsConfirming] = useState(false);
  const formik = useAnswerForm(request.id, () => setIsConfirming(true));

  const { uncheckedJobIds, reason } = formik.values;
  const checkedLines = request.lines.filter((line) => !uncheckedJobIds.includes(line.jobId));
  const approval = uncheckedJobIds.length === 0 ? "accepted" : "modified";

  function submitAnswer(nextIntent: typeof intent): void {
    setIntent(nextIntent);
    formik.handleSubmit();
  }

  const footer = (
    <FooterBar>
      {checkedLines.length === 0 && (
        <InlineNotice icon="info-outline" message={t("billing.answer.noneChecked")} />
      )}
      <RequestSumRow request={request} includedLines={checkedLines} />
      <ButtonRow narrowFirst>
        <AppButton
          requiresConnection
          variant="danger"
          label={t("billing.answer.rejected.action")}
          onPress={() => submitAnswer("reject")}
        />
        <AppButton
          requiresConnection
          label={t(`billing.answer.${approval}.action`)}
          disabled={checkedLines.length === 0}
          onPress={() => submitAnswer("approve")}
        />
      </ButtonRow>
      <ConnectionHint />
    </FooterBar>
  );

  return (
    <Screen body="plain" header={header} footer={footer} lastUpdatedAt={lastUpdatedAt}>
      <FormikProvider value={formik}>
        <AnswerForm request={request} onRefresh={onRefresh} />
      </FormikProvider>
      <AnswerDialog
        visible={isConfirming}
        request={request}
        answer={intent === "reject" ? "rejected" : approval}
        checkedLines={checkedLines}
        reason={reason.trim()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
