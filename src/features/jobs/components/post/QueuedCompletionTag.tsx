import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/shared/ui";

export function QueuedCompletionTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="warning" icon="cloud-upload" label={t("jobs.tags.queuedDone")} />;
}
