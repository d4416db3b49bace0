import { setStringAsync } from "expo-clipboard";

import { i18n } from "@/shared/i18n/i18n";
import type { QueuedComment } from "@/shared/offline/queueItems";
import { showToast } from "@/shared/ui";

export async function copyCommentText({ body }: QueuedComment): Promise<void> {
  await setStringAsync(body);
  showToast({ message: i18n.t("comments.copied") });
}
