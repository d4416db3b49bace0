import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProjectRead } from "@/shared/api/schema.generated";
import { EmptyState } from "@/shared/ui";

import { FirstJobPrompt } from "./FirstJobPrompt";

interface EmptyFeedProps {
  project: ProjectRead;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyFeed({ project, isFiltered, onClearFilter }: EmptyFeedProps): ReactElement {
  const { t } = useTranslation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="filter-list"
        tone="neutral"
        title={t("jobs.feed.noResultsTitle")}
        message={t("jobs.feed.noResultsMessage")}
        action={{ variant: "tonal", label: t("jobs.feed.showAll"), onPress: onClearFilter }}
      />
    );
  }
  if (project.archived) {
    return (
      <EmptyState
        icon="archive"
        tone="neutral"
        title={t("jobs.feed.emptyTitle")}
        message={t("jobs.feed.emptyArchived")}
      />
    );
  }
  if (project.role === "provider") return <FirstJobPrompt projectId={project.id} />;
  return (
    <EmptyState
      icon="handyman"
      title={t("jobs.feed.emptyTitle")}
      message={t("jobs.feed.emptyForCustomer", { name: project.owner.displayName })}
    />
  );
}
