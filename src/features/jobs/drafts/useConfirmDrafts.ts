import { useIsFocused } from "@react-navigation/native";
import { useIsMutating } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { JobRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { showToast } from "@/shared/ui";

import { SUBMIT_JOB_MUTATION_KEY } from "../api/jobMutations";
import { isSameContent } from "../jobContent";
import { buildJobSchema } from "../jobForm";
import { UNPUBLISHED_VERSION } from "./jobDraft";
import { finishJobDraft, readJobDraft } from "./jobDraftStore";

/** Finishes each draft whose response was lost, once `jobs` holds everything that it contains. */
export function useConfirmDrafts(jobs: JobRead[] | undefined): void {
  const { t } = useTranslation();
  const language = useLanguage();
  // An open editor or a running submission finishes its own draft.
  const isFocused = useIsFocused();
  const isSubmitting = useIsMutating({ mutationKey: SUBMIT_JOB_MUTATION_KEY }) > 0;

  useEffect(() => {
    if (!jobs || !isFocused || isSubmitting) return;
    for (const job of jobs) {
      const draft = readJobDraft(job.id);
      if (!draft?.unconfirmedWrite) continue;
      const content = buildJobSchema(t, language).safeParse(draft.values).data;
      const isStatusSent =
        draft.values.isAlreadyDone === (draft.unconfirmedWrite.status === "done");
      if (!content || !isSameContent(job, content) || !isStatusSent) continue;

      finishJobDraft(job.id, job);
      const isNewJob = draft.base.version === UNPUBLISHED_VERSION;
      showToast({ message: t(isNewJob ? "jobs.editor.published" : "jobs.editor.saved") });
    }
  }, [jobs, isFocused, isSubmitting, t, language]);
}
