import { useEffect } from "react";

import { i18n } from "@/shared/i18n/i18n";
import { startQueueProcessor } from "@/shared/offline/queueProcessor";
import { showToast } from "@/shared/ui";

import { useSendQueuedItem } from "../api/useSendQueuedItem";

function showFailureToast(): void {
  showToast({ message: i18n.t("comments.failed.toast") });
}

/** Sends the queued comments and likes for as long as it is mounted. */
export function OfflineQueueProcessor(): null {
  const sendItem = useSendQueuedItem();
  useEffect(() => startQueueProcessor({ sendItem, onCommentFailed: showFailureToast }), [sendItem]);
  return null;
}
