import { type ReactElement, useState } from "react";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { Screen } from "@/shared/ui";

import { AnswerFooter } from "./AnswerFooter";
import { AnswerLineList } from "./AnswerLineList";
import { AnswerSheet } from "./AnswerSheet";
import type { RequestAnswer } from "../../api/billingMutations";

interface RequestAnswerViewProps {
  header: ReactElement;
  request: BillingRequestRead;
  lastUpdatedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** A pending request as a customer who can approve it sees it. */
export function RequestAnswerView({
  header,
  request,
  lastUpdatedAt,
  onRefresh,
}: RequestAnswerViewProps): ReactElement {
  // A confirmation keeps the lines that it opened with, so the server refuses an unseen change.
  const [answer, setAnswer] = useState<RequestAnswer>({ state: "accepted", lines: request.lines });
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAnswer(nextAnswer: RequestAnswer): void {
    setAnswer(nextAnswer);
    setIsConfirming(true);
  }

  return (
    <Screen
      body="plain"
      header={header}
      footer={<AnswerFooter request={request} onAnswer={confirmAnswer} />}
      lastUpdatedAt={lastUpdatedAt}
    >
      <AnswerLineList request={request} onRefresh={onRefresh} />
      <AnswerSheet
        visible={isConfirming}
        request={request}
        answer={answer}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
