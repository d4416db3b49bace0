import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CardSkeleton, HeaderCard, InlineNotice, Screen } from "@/shared/ui";

import { useIsJobSubmitting } from "../../api/jobMutations";

interface SubmissionBoundaryProps {
  jobId: string;
  /** The editor. */
  children: ReactElement;
}

/** Delays the editor until a submission from an earlier editor of the same job has settled. */
export function SubmissionBoundary({ jobId, children }: SubmissionBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const isSubmitting = useIsJobSubmitting(jobId);
  const [isWaiting, setIsWaiting] = useState(isSubmitting);
  if (isWaiting && !isSubmitting) setIsWaiting(false);

  if (!isWaiting) return children;
  return (
    <Screen header={<HeaderCard leading="close" title={t("jobs.editor.editTitle")} />}>
      <InlineNotice icon="cloud-upload" tone="primary" message={t("jobs.editor.stillSending")} />
      <CardSkeleton cardCount={1} />
    </Screen>
  );
}
