import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BillingRequestRead } from "@/shared/api/schema.generated";
import { useCurrentUser } from "@/shared/session/useSession";
import {
  AppButton,
  ButtonRow,
  ContentCard,
  InlineNotice,
  QuotedText,
  showToast,
} from "@/shared/ui";
import { getActorKey } from "@/shared/utils/actors";

import { deleteAnswerDraft, hasUnrecordedChanges, useAnswerDraft } from "../../answerDrafts";

interface UnsentAnswerCardProps {
  /** A request that is no longer pending. */
  request: BillingRequestRead;
}

/** Shows the input that was still unsent when the request closed, for example after a lost response. */
export function UnsentAnswerCard({ request }: UnsentAnswerCardProps): ReactElement | null {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const draft = useAnswerDraft(request.id);
  if (!hasUnrecordedChanges(draft, request)) return null;

  const reason = draft.reason.trim();
  const actorKey = getActorKey(request.answeredBy, currentUser.id);

  async function copyReason(): Promise<void> {
    await setStringAsync(reason);
    showToast({ message: t("billing.answer.unsent.copied") });
  }

  return (
    <ContentCard>
      <InlineNotice
        tone="warning"
        icon="sync-problem"
        message={t(`billing.answer.unsent.${actorKey}`)}
      />
      {reason !== "" && <QuotedText text={reason} />}
      <ButtonRow>
        <AppButton
          compact
          variant="neutral"
          label={t("billing.answer.unsent.dismiss")}
          onPress={() => deleteAnswerDraft(request.id)}
        />
        {reason !== "" && (
          <AppButton
            compact
            variant="tonal"
            label={t("billing.answer.unsent.copy")}
            onPress={() => void copyReason()}
          />
        )}
      </ButtonRow>
    </ContentCard>
  );
}
