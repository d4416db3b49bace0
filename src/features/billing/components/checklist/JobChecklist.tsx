import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { CardListItem, PullToRefresh, useListContentStyle, VirtualList } from "@/shared/ui";

import { ChecklistRow } from "./ChecklistRow";
import { RequestedJobRow } from "./RequestedJobRow";
import { isSelectable } from "../../checklistRules";
import type { JobSelection } from "../../useJobSelection";
import { SelectionHeader } from "../SelectionHeader";

interface JobChecklistProps {
  jobs: UninvoicedJobRead[];
  selection: JobSelection;
  /** Whether a member can answer the requests of the project. */
  hasApprover?: boolean;
  onRefresh: () => Promise<unknown>;
}

export function JobChecklist({
  jobs,
  selection,
  hasApprover = true,
  onRefresh,
}: JobChecklistProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();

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
          <RequestedJobRow
            job={job}
            billingRequestId={pendingRequestId}
            hasApprover={hasApprover}
          />
        )}
      </CardListItem>
    );
  }

  return (
    <>
      <SelectionHeader
        title={t("billing.checklist.jobCount", { count: jobs.length })}
        hasSelection={selection.selectedJobs.length > 0}
        canSelectMore={selection.canSelectMore}
        onSelectAll={selection.selectAll}
        onClear={selection.clearSelection}
      />
      <VirtualList
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={renderJob}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}
