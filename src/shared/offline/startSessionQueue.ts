import { notifyManager } from "@tanstack/react-query";

import type { SessionClients } from "@/shared/api/sessionClients";
import { i18n } from "@/shared/i18n/i18n";
import { showToast } from "@/shared/toast/toastStore";

import type { QueueItem } from "./queueItems";
import { startQueueProcessor } from "./queueProcessor";
import { sendQueueItem } from "./sendQueueItem";

function waitForQueryObservers(): Promise<void> {
  return new Promise((resolve) => notifyManager.schedule(resolve));
}

/** Sends the queue with the clients of a session. Returns the stop function. */
export function startSessionQueue(clients: SessionClients): () => void {
  async function sendItem(item: QueueItem): Promise<void> {
    try {
      await sendQueueItem(clients, item);
    } catch (error) {
      clients.handleBackgroundError(error);
      throw error;
    }
    // The item leaves the queue next. Screens must have the new data by then, or they flicker.
    await waitForQueryObservers();
  }

  return startQueueProcessor({
    sendItem,
    onItemRefused: ({ kind }) => showToast({ message: i18n.t(`outbox.refusedToasts.${kind}`) }),
  });
}
