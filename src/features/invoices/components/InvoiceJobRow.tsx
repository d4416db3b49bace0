import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { InvoiceJobRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { useRootNavigation } from "@/shared/navigation/routes";
import { AmountText, ListRow, Tag } from "@/shared/ui";

interface InvoiceJobRowProps {
  job: InvoiceJobRead;
}

export function InvoiceJobRow({ job }: InvoiceJobRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayPhrase } = useFormatters();
  const navigation = useRootNavigation();

  return (
    <ListRow
      title={job.title}
      subtitle={t("invoices.jobDone", { day: formatDayPhrase(job.doneAt) })}
      value={<AmountText amount={job.amount} />}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    >
      {job.acceptance === "rejected" && (
        <Tag tone="error" label={t("invoices.detail.rejectedJob")} />
      )}
    </ListRow>
  );
}
