import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { InlineNotice } from "@/shared/ui";
import { toCents } from "@/shared/utils/amounts";

import { useUninvoicedJobsQuery } from "../api/useUninvoicedJobsQuery";

interface UninvoicedWorkWarningProps {
  project: ProjectRead;
}

/** Reads the jobs as well as `uninvoicedAmount`, which is 0 for jobs without an amount. */
export function UninvoicedWorkWarning({
  project,
}: UninvoicedWorkWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { data: jobs = [] } = useUninvoicedJobsQuery(project.id);
  const hasAmount = toCents(project.uninvoicedAmount) > 0;

  if (!hasAmount && jobs.length === 0) return null;

  const message = hasAmount
    ? t("projects.archive.uninvoicedAmountWarning", {
        amount: formatAmount(project.uninvoicedAmount),
      })
    : t("projects.archive.uninvoicedWarning", { count: jobs.length });

  return <InlineNotice tone="warning" icon="warning-amber" message={message} />;
}
