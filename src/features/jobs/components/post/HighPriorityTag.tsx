import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/shared/ui";

export function HighPriorityTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag icon="flag" tone="error" label={t("jobs.priority.high")} />;
}
