import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProjectsQuery } from "@/features/projects/api/projectQueries";
import type { JobSummaryRead } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import type { JobListKind } from "@/shared/navigation/routes";
import { HeaderCard } from "@/shared/ui";

interface JobListHeaderProps {
  kind: JobListKind;
  projectId?: string;
  summary?: JobSummaryRead;
}

export function JobListHeader({ kind, projectId, summary }: JobListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { data: projects } = useProjectsQuery();

  function getSubtitle(): string | undefined {
    if (projectId) return projects?.find(({ id }) => id === projectId)?.name;
    if (!summary) return t("projects.allProjects");
    const jobCount = t("common.jobCount", { count: summary.jobCount });
    return kind === "uninvoiced" ? `${jobCount} · ${formatAmount(summary.amount)}` : jobCount;
  }

  return <HeaderCard title={t(`jobs.list.titles.${kind}`)} subtitle={getSubtitle()} />;
}
