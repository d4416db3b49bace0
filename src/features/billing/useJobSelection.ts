import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ITEM_COUNTS } from "@/shared/api/limits.generated";
import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { showToast } from "@/shared/ui";

import { isIncludedInSelectAll, isSelectable } from "./checklistRules";

const MAX_BILLED_JOB_COUNT = MAX_ITEM_COUNTS.BillingRequestCreate.jobIds;

export interface JobSelection {
  selectedJobs: UninvoicedJobRead[];
  /** Whether `selectAll` would add a job. */
  canSelectMore: boolean;
  setJobSelected: (job: UninvoicedJobRead, isSelected: boolean) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

/**
 * Tracks the checked jobs. A job leaves the selection as soon as it is invoiced or requested.
 * Until the first change, the selection is the job `jobId` or the jobs of `billingRequestId`.
 */
export function useJobSelection(
  jobs: readonly UninvoicedJobRead[],
  { jobId, billingRequestId }: { jobId?: string; billingRequestId?: string },
): JobSelection {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);

  function isChecked(job: UninvoicedJobRead): boolean {
    if (checkedIds) return checkedIds.has(job.id);
    return job.id === jobId || job.billingRequestId === billingRequestId;
  }

  const selectedJobs = jobs.filter((job) => isSelectable(job) && isChecked(job));
  const addableJobs = jobs.filter((job) => isIncludedInSelectAll(job) && !isChecked(job));

  function selectJobs(nextJobs: UninvoicedJobRead[]): void {
    if (nextJobs.length > MAX_BILLED_JOB_COUNT) {
      showToast({ message: t("billing.checklist.limitReached", { limit: MAX_BILLED_JOB_COUNT }) });
    }
    setCheckedIds(new Set(nextJobs.slice(0, MAX_BILLED_JOB_COUNT).map((job) => job.id)));
  }

  return {
    selectedJobs,
    canSelectMore: addableJobs.length > 0 && selectedJobs.length < MAX_BILLED_JOB_COUNT,
    setJobSelected: (job, isSelected) =>
      selectJobs(
        isSelected ? [...selectedJobs, job] : selectedJobs.filter(({ id }) => id !== job.id),
      ),
    selectAll: () => selectJobs([...selectedJobs, ...addableJobs]),
    clearSelection: () => selectJobs([]),
  };
}
