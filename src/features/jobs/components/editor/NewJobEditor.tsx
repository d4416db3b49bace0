import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMembersQuery } from "@/features/members/api/memberQueries";
import { useProjectQuery } from "@/features/projects/api/projectQueries";
import { findListedItem } from "@/shared/api/findListedItem";
import { queryKeys } from "@/shared/api/queryKeys";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { CardList, HeaderCard, Screen, showToast, SwitchRow } from "@/shared/ui";

import type { NewJob } from "../../api/jobCalls";
import { usePublishJobMutation } from "../../api/jobMutations";
import type { JobFormBase } from "../../jobDrafts";
import { EMPTY_JOB_FORM_VALUES, type JobFormValues, toJobContent } from "../../jobForm";
import { useJobForm } from "../../useJobForm";
import { ArchivedNotice } from "../ArchivedNotice";
import { DraftNotice } from "./DraftNotice";
import { EditorFooter } from "./EditorFooter";
import { JobFields } from "./JobFields";

interface NewJobEditorProps {
  projectId: string;
}

// The id is kept in the draft, so a retry after a restart cannot publish the job twice.
function createBase(): JobFormBase {
  return { jobId: randomUUID(), version: 0, values: EMPTY_JOB_FORM_VALUES };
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

export function NewJobEditor({ projectId }: NewJobEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const { data: project } = useProjectQuery(projectId);
  const recipientHint = useRecipientHint(projectId);
  const publishMutation = usePublishJobMutation();
  const { formik, inputRefs, base, isDraftRestored, submitForm, discardDraft } = useJobForm({
    draftKey: projectId,
    createBase,
    onSubmit: publishJob,
  });
  // A draft outlives a publication whose response was lost.
  const isAlreadyPublished =
    isDraftRestored && findListedItem(queryClient, queryKeys.jobs({}), base.jobId) !== undefined;

  function publishJob(values: JobFormValues, { jobId }: JobFormBase): void {
    const status = values.isAlreadyDone ? "done" : "todo";
    const newJob: NewJob = {
      id: jobId,
      projectId,
      status,
      content: toJobContent(values, language),
    };
    publishMutation.mutate({ newJob, files: values.files }, { onSuccess: closeEditor });
  }

  function closeEditor(): void {
    navigation.goBack();
    showToast({ message: t("jobs.editor.published") });
  }

  return (
    <Screen
      header={<HeaderCard leading="close" title={t("jobs.newJob")} subtitle={project?.name} />}
      footer={
        <EditorFooter
          hint={recipientHint}
          label={t("jobs.editor.publish")}
          loading={publishMutation.isPending}
          disabled={project?.archived === true}
          onPress={() => void submitForm()}
        />
      }
    >
      {project && <ArchivedNotice project={project} />}
      {isDraftRestored && (
        <DraftNotice
          message={t(
            isAlreadyPublished ? "jobs.editor.draftAlreadyPublished" : "jobs.editor.draftRestored",
          )}
          onDiscard={discardDraft}
        />
      )}
      <JobFields formik={formik} inputRefs={inputRefs} />
      <CardList>
        <SwitchRow
          title={t("jobs.editor.alreadyDone")}
          subtitle={t("jobs.editor.alreadyDoneHint")}
          checked={formik.values.isAlreadyDone}
          onChange={(isChecked) => void formik.setFieldValue("isAlreadyDone", isChecked)}
        />
      </CardList>
    </Screen>
  );
}
