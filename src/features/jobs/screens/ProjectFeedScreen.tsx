import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectQuery } from "@/features/projects/api/projectQueries";
import { ProjectMenu } from "@/features/projects/components/ProjectMenu";
import type { RootScreenProps } from "@/shared/navigation/routes";
import {
  CardSkeleton,
  FloatingActionButton,
  HeaderCard,
  IconButton,
  QueryFallback,
  Screen,
} from "@/shared/ui";

import { useFallbackJobs, useJobsQuery } from "../api/jobQueries";
import { useRefreshProject } from "../api/useRefreshProject";
import { EmptyFeed } from "../components/feed/EmptyFeed";
import { FeedHeader } from "../components/feed/FeedHeader";
import { FeedList } from "../components/feed/FeedList";
import { useConfirmDrafts } from "../drafts/useConfirmDrafts";
import { FEED_FILTERS, type FeedFilterName } from "../jobFilters";

export function ProjectFeedScreen({
  route,
  navigation,
}: RootScreenProps<"ProjectFeed">): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FeedFilterName>("all");
  const projectQuery = useProjectQuery(projectId);
  const filters = { projectId, ...FEED_FILTERS[filterName] };
  const jobsQuery = useJobsQuery(filters);
  const fallbackJobs = useFallbackJobs(jobsQuery, filters);
  useConfirmDrafts(jobsQuery.data);
  const refreshProject = useRefreshProject();
  const project = projectQuery.data;

  if (!project) {
    return (
      <Screen header={<HeaderCard title={t("jobs.feed.title")} />}>
        <QueryFallback
          query={projectQuery}
          skeleton={<CardSkeleton hasPhoto />}
          notFoundTitle={t("jobs.feed.deleted")}
        />
      </Screen>
    );
  }

  const isProvider = project.role === "provider";
  const canPostJob = isProvider && !project.archived;
  const header = (
    <HeaderCard
      title={project.name}
      subtitle={isProvider ? project.customerCompany : project.owner.displayName}
      actions={
        <>
          <IconButton
            icon="search"
            label={t("jobs.search")}
            onPress={() => navigation.navigate("JobList", { kind: "search", projectId })}
          />
          <ProjectMenu project={project} />
        </>
      }
    />
  );

  return (
    <Screen body="plain" header={header} lastUpdatedAt={jobsQuery.dataUpdatedAt}>
      <FeedList
        query={jobsQuery}
        fallbackJobs={fallbackJobs}
        header={
          <FeedHeader project={project} filterName={filterName} onFilterChange={setFilterName} />
        }
        emptyState={
          <EmptyFeed
            project={project}
            isFiltered={filterName !== "all"}
            onClearFilter={() => setFilterName("all")}
          />
        }
        hasFab={canPostJob}
        onRefresh={() => refreshProject({ projectId })}
      />
      {canPostJob && (
        <FloatingActionButton
          icon="add"
          label={t("jobs.newJob")}
          onPress={() => navigation.navigate("JobEditor", { projectId })}
        />
      )}
    </Screen>
  );
}
