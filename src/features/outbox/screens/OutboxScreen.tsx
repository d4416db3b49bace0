import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardUploadDialog } from "@/features/attachments/components/DiscardUploadDialog";
import { DiscardCommentDialog } from "@/features/comments/components/DiscardCommentDialog";
import { JobDraftRow } from "@/features/jobs/components/JobDraftRow";
import { useJobDraftSummaries } from "@/features/jobs/drafts/useJobDraftSummaries";
import { useIsConnected } from "@/shared/api/useIsConnected";
import type { RootScreenProps } from "@/shared/navigation/routes";
import { discardQueueItem } from "@/shared/offline/queueActions";
import { isPendingItem, type VisibleQueueItem } from "@/shared/offline/queueItems";
import { useUnsentItems } from "@/shared/offline/queueSelectors";
import {
  CardList,
  DoubleTapGuard,
  EmptyState,
  HeaderCard,
  Screen,
  SectionHeader,
} from "@/shared/ui";

import { PendingItemRow } from "../components/PendingItemRow";
import { RefusedItemCard } from "../components/RefusedItemCard";
import { hasContent } from "../itemDisplay";

export function OutboxScreen({ navigation }: RootScreenProps<"Outbox">): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const items = useUnsentItems();
  const drafts = useJobDraftSummaries();
  const [itemToDiscard, setItemToDiscard] = useState<VisibleQueueItem | null>(null);
  const pendingItems = items.filter(isPendingItem);
  const refusedItems = items.filter((item) => !isPendingItem(item));

  function requestDiscard(item: VisibleQueueItem): void {
    if (hasContent(item)) setItemToDiscard(item);
    else discardQueueItem(item);
  }

  return (
    <Screen header={<HeaderCard title={t("outbox.title")} subtitle={t("outbox.subtitle")} />}>
      {items.length + drafts.length === 0 && (
        <EmptyState
          variant="page"
          icon="cloud-done"
          title={t("outbox.emptyTitle")}
          message={t("outbox.emptyMessage")}
          action={{
            label: t("common.backToHome"),
            variant: "tonal",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      )}
      {/* After a discard, the next item's button takes the same position. */}
      <DoubleTapGuard stateKey={items.length}>
        {pendingItems.length > 0 && (
          <>
            <SectionHeader title={t(`outbox.sections.${isConnected ? "sending" : "waiting"}`)} />
            <CardList>
              {pendingItems.map((item) => (
                <PendingItemRow key={item.id} item={item} onDiscard={requestDiscard} />
              ))}
            </CardList>
          </>
        )}
        {refusedItems.length > 0 && <SectionHeader title={t("outbox.sections.refused")} />}
        {refusedItems.map((item) => (
          <RefusedItemCard key={item.id} item={item} onDiscard={requestDiscard} />
        ))}
      </DoubleTapGuard>
      {drafts.length > 0 && (
        <>
          <SectionHeader title={t("outbox.sections.drafts")} />
          <CardList>
            {drafts.map((draft) => (
              <JobDraftRow key={draft.jobId} draft={draft} />
            ))}
          </CardList>
        </>
      )}
      {itemToDiscard?.kind === "comment" && (
        <DiscardCommentDialog comment={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
      {itemToDiscard?.kind === "upload" && (
        <DiscardUploadDialog upload={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
    </Screen>
  );
}
