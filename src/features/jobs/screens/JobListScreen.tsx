import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChooseJobsButton } from "@/features/billing/components/ChooseJobsButton";
import { MatchingProjects } from "@/features/projects/components/MatchingProjects";
import { loadNextPage } from "@/shared/api/pagination";
import type { RootScreenProps } from "@/shared/navigation/routes";
import {
  AppText,
  CardListItem,
  FooterBar,
  ListSkeleton,
  NextPageRow,
  PageSection,
  PullToRefresh,
  Screen,
  SearchField,
  useListContentStyle,
  VirtualList,
} from "@/shared/ui";

import { useFallbackJobs, useJobsQuery } from "../api/jobQueries";
import { useTotalsQuery } from "../api/useTotalsQuery";
import { JobListFallback } from "../components/JobListFallback";
import { JobRow } from "../components/JobRow";
import { EmptyJobList } from "../components/list/EmptyJobList";
import { JobListHeader } from "../components/list/JobListHeader";
import { addSearchFilter, getJobListFilters } from "../jobFilters";
import { getPeriodStarts } from "../periodStarts";
import { useListSummary } from "../useListSummary";
import { useSearchText } from "../useSearchText";
import { useStartOfToday } from "../useStartOfToday";

export function JobListScreen({ route }: RootScreenProps<"JobList">): ReactElement {
  const { kind, projectId } = route.params;
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [inputText, setInputText] = useState("");
  const searchText = useSearchText(inputText);
  const kindFilters = getJobListFilters(kind, getPeriodStarts(useStartOfToday()));
  const filters = addSearchFilter({ ...kindFilters, projectId }, searchText);
  const query = useJobsQuery(filters);
  const fallbackJobs = useFallbackJobs(query, filters);
  const totalsQuery = useTotalsQuery();
  const summary = useListSummary(kind, filters, totalsQuery.data);
  // Offline, the results of the previous search would stand for this one indefinitely.
  const loadedJobs = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const jobs = loadedJobs ?? fallbackJobs;
  const includesProjects = kind === "search" && !projectId;
  const missingAmountCount = summary?.missingAmountCount ?? 0;

  const footer = kind === "uninvoiced" && jobs.length > 0 && (
    <FooterBar>
      {missingAmountCount > 0 && !projectId && (
        <AppText variant="caption" align="center">
          {t("jobs.list.missingAmounts", { count: missingAmountCount })}
        </AppText>
      )}
      <ChooseJobsButton projectId={projectId} />
    </FooterBar>
  );

  function renderListFooter(): ReactElement {
    if (!loadedJobs)
      return (
        <JobListFallback
          query={query}
          hasFallbackJobs={jobs.length > 0}
          skeleton={<ListSkeleton />}
        />
      );
    if (loadedJobs.length > 0) return <NextPageRow query={query} />;
    return (
      <EmptyJobList kind={kind} searchText={searchText} onClearSearch={() => setInputText("")} />
    );
  }

  return (
    <Screen
      body="plain"
      header={<JobListHeader kind={kind} projectId={projectId} summary={summary} />}
      footer={footer}
      lastUpdatedAt={query.dataUpdatedAt}
    >
      <PageSection>
        <SearchField
          label={t(includesProjects ? "projects.search.label" : "jobs.search")}
          autoFocus={kind === "search"}
          value={inputText}
          onChangeText={setInputText}
        />
      </PageSection>
      <VirtualList
        // Each search starts at its first result.
        key={searchText}
        maintainVisibleContentPosition={{ disabled: true }}
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === jobs.length - 1}>
            <JobRow job={item} variant={kind === "awaitingAnswer" ? "waiting" : "default"} />
          </CardListItem>
        )}
        ListHeaderComponent={includesProjects ? <MatchingProjects searchText={searchText} /> : null}
        ListFooterComponent={renderListFooter()}
        onEndReached={() => void loadNextPage(query)}
        refreshControl={
          <PullToRefresh onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
