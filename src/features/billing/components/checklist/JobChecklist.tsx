import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import {
  CardListItem,
  PullToRefresh,
  SectionHeader,
  TextButton,
  useListContentStyle,
  PageSection,
} from "@/shared/ui";

import { ChecklistRow } from "./ChecklistRow";
import { RequestedJobRow } from "./RequestedJobRow";
import { isSelectable } from "../../checklistRules";
import type { JobSelection } from "../../useJobSelection";

interface JobChecklistProps {
  jobs: UninvoicedJobRead[];
  selection: JobSelection;
  onRefresh: () => Promise<unknown>;
}

export function JobChecklist({ jobs, selection, onRefresh }: JobChecklistProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const isSelectionFull = selection.selectedJobs.length > 0 && !selection.canSelectMore;

  function renderJob({ item: job, index }: ListRenderItemInfo<UninvoicedJobRead>): ReactElement {
    const pendingRequestId = isSelectable(job) ? null : job.billingRequestId;
    return (
      <CardListItem isFirst={index === 0} isLast={index === jobs.length - 1}>
        {pendingRequestId === null ? (
          <ChecklistRow
            job={job}
            checked={selection.selectedJobs.includes(job)}
            onChange={(checked) => selection.setJobSelected(job, checked)}
          />
        ) : (
          <RequestedJobRow job={job} billingRequestId={pendingRequestId} />
        )}
      </CardListItem>
    );
  }

  return (
    <>
      <PageSection>
        <SectionHeader
          title={t("billing.checklist.jobCount", { count: jobs.length })}
          action={
            isSelectionFull ? (
              <TextButton
                label={t("billing.checklist.clearSelection")}
                onPress={selection.clearSelection}
              />
            ) : (
              <TextButton
                label={t("billing.checklist.selectAll")}
                disabled={!selection.canSelectMore}
                onPress={selection.selectAll}
              />
            )
          }
        />
      </PageSection>
      <FlashList
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={renderJob}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}
