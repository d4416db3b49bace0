import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InlineNotice, TextButton } from "@/shared/ui";

interface OutdatedJobsNoticeProps {
  onReview: () => void;
}

export function OutdatedJobsNotice({ onReview }: OutdatedJobsNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <InlineNotice
      tone="warning"
      icon="sync-problem"
      message={t("invoices.outdatedJobs.message")}
      action={<TextButton inline label={t("invoices.outdatedJobs.action")} onPress={onReview} />}
    />
  );
}
