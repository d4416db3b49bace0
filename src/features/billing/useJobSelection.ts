import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { UninvoicedJobRead } from "@/shared/api/schema.generated";
import { showToast } from "@/shared/ui";

import { isIncludedInSelectAll, isSelectable, MAX_BILLED_JOB_COUNT } from "./checklistRules";

export interface JobSelection {
  selectedJobs: UninvoicedJobRead[];
  /** Whether `selectAll` would add a job. */
  canSelectMore: boolean;
  setJobSelected: (job: UninvoicedJobRead, isSelected: boolean) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

/** Returns the operations on a selection that the caller stores. They keep it within the limit. */
export function useJobSelection(
  jobs: readonly UninvoicedJobRead[],
  selectedJobs: UninvoicedJobRead[],
  onChange: (jobIds: string[]) => void,
): JobSelection {
  const { t } = useTranslation();
  const addableJobs = jobs.filter(
    (job) => isIncludedInSelectAll(job) && !selectedJobs.includes(job),
  );

  function selectJobs(nextJobs: UninvoicedJobRead[]): void {
    if (nextJobs.length > MAX_BILLED_JOB_COUNT) {
      showToast({ message: t("billing.checklist.limitReached", { limit: MAX_BILLED_JOB_COUNT }) });
    }
    onChange(nextJobs.slice(0, MAX_BILLED_JOB_COUNT).map((job) => job.id));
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

/**
 * Tracks the checklist's checked jobs. A job leaves the selection as soon as it is invoiced or
 * requested. Until the first change, it is the job `jobId` or the jobs of `billingRequestId`.
 */
export function useChecklistSelection(
  jobs: readonly UninvoicedJobRead[],
  { jobId, billingRequestId }: { jobId?: string; billingRequestId?: string },
): JobSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);

  function isChecked(job: UninvoicedJobRead): boolean {
    if (checkedIds) return checkedIds.has(job.id);
    return job.id === jobId || job.billingRequestId === billingRequestId;
  }

  const selectedJobs = jobs.filter((job) => isSelectable(job) && isChecked(job));
  return useJobSelection(jobs, selectedJobs, (jobIds) => setCheckedIds(new Set(jobIds)));
}
