import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMembersQuery } from "@/features/members/api/memberQueries";
import { useProjectQuery } from "@/features/projects/api/projectQueries";
import type { JobRead } from "@/shared/api/schema.generated";
import { useRootNavigation } from "@/shared/navigation/routes";
import { Form, HeaderCard, Screen, showToast } from "@/shared/ui";

import { useSubmitJobMutation } from "../../api/jobMutations";
import { createUnpublishedBase } from "../../drafts/formBase";
import { UNPUBLISHED_VERSION } from "../../drafts/jobDraft";
import type { JobFormState } from "../../drafts/jobDraftStore";
import type { JobContent } from "../../jobContent";
import { EMPTY_JOB_FORM_VALUES, type JobFormValues } from "../../jobForm";
import { useJobForm } from "../../useJobForm";
import { ArchivedNotice } from "../ArchivedNotice";
import { DraftNotice } from "./DraftNotice";
import { EditorFooter } from "./EditorFooter";
import { JobFields } from "./JobFields";
import { ProjectDrafts } from "./ProjectDrafts";

interface NewJobEditorProps {
  projectId: string;
  /** The draft to continue. Without it, the job gets a new id. */
  draftId?: string;
  /** The values of the job that is duplicated. */
  sourceValues?: JobFormValues;
}

function useRecipientHint(projectId: string): string | null {
  const { t } = useTranslation();
  const { data: memberships } = useMembersQuery(projectId);
  if (!memberships) return null;

  const recipients = memberships.filter(
    ({ status, notificationsEnabled }) => status === "active" && notificationsEnabled,
  );
  if (recipients.length > 0) return t("jobs.editor.recipientCount", { count: recipients.length });
  const hasPendingInvite = memberships.some(({ status }) => status === "invited");
  return t(hasPendingInvite ? "jobs.editor.invitePending" : "jobs.editor.noRecipients");
}

export function NewJobEditor({
  projectId,
  draftId,
  sourceValues,
}: NewJobEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: project } = useProjectQuery(projectId);
  const recipientHint = useRecipientHint(projectId);
  const { form, inputRefs, base, restoredDraft, submitForm, discardDraft } = useJobForm({
    projectId,
    draftId,
    createBase: () => createUnpublishedBase(sourceValues ?? EMPTY_JOB_FORM_VALUES),
    onSubmit: publishJob,
  });
  const submitMutation = useSubmitJobMutation(base.jobId);
  const draftMessageKey = restoredDraft?.unconfirmedWrite ? "draftUnconfirmed" : "draftRestored";

  async function publishJob(content: JobContent, formState: JobFormState): Promise<void> {
    const submission = { formState, version: UNPUBLISHED_VERSION, content };
    await submitMutation.mutateAsync(submission, { onSuccess: closeEditor });
  }

  function closeEditor(job: JobRead): void {
    // The screen below a duplicate shows its source, which would be mistaken for the new job.
    if (sourceValues) navigation.popTo("JobDetail", { jobId: job.id });
    else navigation.goBack();
    showToast({ message: t("jobs.editor.published") });
  }

  return (
    <Screen
      header={<HeaderCard leading="close" title={t("jobs.newJob")} subtitle={project?.name} />}
      footer={
        <EditorFooter
          hint={recipientHint}
          label={t("jobs.editor.publish")}
          loading={form.isSubmitting}
          disabled={project?.archived === true}
          onPress={() => void submitForm()}
        />
      }
    >
      <Form form={form}>
        {project && <ArchivedNotice project={project} />}
        {restoredDraft && (
          <DraftNotice message={t(`jobs.editor.${draftMessageKey}`)} onDiscard={discardDraft} />
        )}
        {!restoredDraft && !sourceValues && (
          <ProjectDrafts projectId={projectId} excludedJobId={base.jobId} />
        )}
        <JobFields inputRefs={inputRefs} vatRate={project?.vatRate ?? null} />
      </Form>
    </Screen>
  );
}
