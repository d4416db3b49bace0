import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/shared/i18n/useLanguage";

import { EditorFallback } from "./EditorFallback";
import { NewJobEditor } from "./NewJobEditor";
import { useJobQuery } from "../../api/jobQueries";
import { toFormValues } from "../../jobForm";

interface DuplicateJobEditorProps {
  sourceJobId: string;
}

/** A new job that starts with the text and prices of `sourceJobId`. */
export function DuplicateJobEditor({ sourceJobId }: DuplicateJobEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useJobQuery(sourceJobId);
  const sourceJob = query.data;
  if (!sourceJob) return <EditorFallback title={t("jobs.newJob")} jobQuery={query} />;

  const values = toFormValues({ ...sourceJob, priority: "normal", plannedDate: null }, language);
  return <NewJobEditor projectId={sourceJob.projectId} sourceValues={values} />;
}
