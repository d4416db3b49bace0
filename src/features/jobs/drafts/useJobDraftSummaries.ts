import type { Language } from "@/shared/i18n/language";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { toAmount } from "@/shared/utils/amounts";
import { sumPriceItemCents } from "@/shared/utils/priceItems";

import { parseAmount } from "../amountInput";
import type { JobFormValues } from "../jobForm";
import { UNPUBLISHED_VERSION } from "./jobDraft";
import { useJobDrafts } from "./jobDraftStore";

export interface JobDraftSummary {
  jobId: string;
  projectId: string;
  title: string;
  /** Null if the amount is empty or invalid, or the job is not billable. */
  amount: string | null;
  fileCount: number;
  /** True for an edit of a published job, false for a new job. */
  isEdit: boolean;
  hasUnconfirmedWrite: boolean;
}

function getDraftAmount(values: JobFormValues, language: Language): string | null {
  if (!values.isBillable) return null;
  if (values.priceItems.length > 0) return toAmount(sumPriceItemCents(values.priceItems));
  const result = parseAmount(values.amountText, language);
  return result.isValid ? result.amount : null;
}

/** Returns the drafts of every project, oldest first. */
export function useJobDraftSummaries(): JobDraftSummary[] {
  const language = useLanguage();
  return useJobDrafts().map(({ projectId, base, values, unconfirmedWrite }) => ({
    jobId: base.jobId,
    projectId,
    title: values.title.trim(),
    amount: getDraftAmount(values, language),
    fileCount: values.files.length,
    isEdit: base.version !== UNPUBLISHED_VERSION,
    hasUnconfirmedWrite: unconfirmedWrite !== null,
  }));
}
