import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceJobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AppText, ListRow } from "@/shared/ui";

interface InvoiceJobRowProps {
  job: InvoiceJobRead;
}

export function InvoiceJobRow({ job }: InvoiceJobRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDayPhrase } = useFormatters();
  const navigation = useRootNavigation();

  return (
    <ListRow
      title={job.title}
      subtitle={t("invoices.detail.jobDone", { day: formatDayPhrase(job.doneAt) })}
      value={
        job.amount === null ? (
          <AppText variant="caption">{t("common.noAmount")}</AppText>
        ) : (
          <AppText variant="bodyBold">{formatAmount(job.amount)}</AppText>
        )
      }
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    />
  );
}
