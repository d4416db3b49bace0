import { getMediaKind } from "@/features/attachments/mediaRules";
import type { VisibleQueueItem } from "@/shared/offline/queueItems";

type DisplayKind = "comment" | "completion" | "like" | "unlike" | "photo" | "video";

/** Returns the key of the item's texts. */
export function getDisplayKind(item: VisibleQueueItem): DisplayKind {
  if (item.kind === "upload") return getMediaKind(item.media);
  if (item.kind === "like" && !item.isLiked) return "unlike";
  return item.kind;
}

/** Whether discarding `item` loses a text or a file. */
export function hasContent({ kind }: VisibleQueueItem): boolean {
  return kind === "comment" || kind === "upload";
}
