import { FlashList } from "@shopify/flash-list";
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
  NextPageSpinner,
  PageSection,
  PullToRefresh,
  QueryFallback,
  Screen,
  SearchField,
  useListContentStyle,
} from "@/shared/ui";

import { useJobsQuery } from "../api/jobQueries";
import { useTotalsQuery } from "../api/useTotalsQuery";
import { JobRow } from "../components/JobRow";
import { EmptyJobList } from "../components/list/EmptyJobList";
import { JobListHeader } from "../components/list/JobListHeader";
import { getJobListFilters } from "../jobFilters";
import { getPeriodStarts } from "../periodStarts";
import { useSearchText } from "../useSearchText";
import { useStartOfToday } from "../useStartOfToday";

export function JobListScreen({ route }: RootScreenProps<"JobList">): ReactElement {
  const { kind, projectId } = route.params;
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [inputText, setInputText] = useState("");
  const searchText = useSearchText(inputText);
  const filters = getJobListFilters(kind, getPeriodStarts(useStartOfToday()));
  const query = useJobsQuery({ ...filters, projectId, query: searchText || undefined });
  const totalsQuery = useTotalsQuery();
  // Offline, the results of the previous search would stand for this one indefinitely.
  const jobs = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const jobCount = jobs?.length ?? 0;
  const includesProjects = kind === "search" && !projectId;
  const missingAmountCount = totalsQuery.data?.missingAmountCount ?? 0;

  const footer = kind === "uninvoiced" && jobCount > 0 && (
    <FooterBar>
      {missingAmountCount > 0 && !projectId && (
        <AppText variant="caption" align="center">
          {t("jobs.list.missingAmounts", { count: missingAmountCount })}
        </AppText>
      )}
      <ChooseJobsButton projectId={projectId} />
    </FooterBar>
  );
  const emptyState = jobs ? (
    <EmptyJobList kind={kind} searchText={searchText} onClearSearch={() => setInputText("")} />
  ) : (
    <QueryFallback query={query} skeleton={<ListSkeleton />} />
  );

  return (
    <Screen
      body="plain"
      header={<JobListHeader kind={kind} projectId={projectId} totals={totalsQuery.data} />}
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
      <FlashList
        // Each search starts at its first result.
        key={searchText}
        maintainVisibleContentPosition={{ disabled: true }}
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === jobCount - 1}>
            <JobRow job={item} />
          </CardListItem>
        )}
        ListHeaderComponent={includesProjects ? <MatchingProjects searchText={searchText} /> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={query.isFetchingNextPage ? <NextPageSpinner /> : null}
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
