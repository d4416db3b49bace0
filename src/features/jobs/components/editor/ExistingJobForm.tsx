import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { JobRead } from "@/shared/api/schema.generated";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ContentCard, Form, HeaderCard, Screen, showToast } from "@/shared/ui";

import { useSubmitJobMutation } from "../../api/jobMutations";
import { buildFormBase, getEditedVersion } from "../../drafts/formBase";
import { UNPUBLISHED_VERSION } from "../../drafts/jobDraft";
import { type JobFormState, readUnconfirmedWrite } from "../../drafts/jobDraftStore";
import type { JobContent } from "../../jobContent";
import { getLockReason } from "../../jobRules";
import { useJobForm } from "../../useJobForm";
import { JobLockNotice } from "../JobLockNotice";
import { ConflictCard } from "./ConflictCard";
import { DraftNotice } from "./DraftNotice";
import { EditorFooter } from "./EditorFooter";
import { JobFields } from "./JobFields";

interface ExistingJobFormProps {
  job: JobRead;
  refetchJob: () => Promise<{ data?: JobRead }>;
}

export function ExistingJobForm({ job, refetchJob }: ExistingJobFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const submitMutation = useSubmitJobMutation(job.id, ["version_conflict"]);
  const [conflictingJob, setConflictingJob] = useState<JobRead | null>(null);
  const { form, inputRefs, base, restoredDraft, submitForm, discardDraft, rebaseForm } = useJobForm(
    {
      projectId: job.projectId,
      draftId: job.id,
      createBase: () => buildFormBase(job, language),
      onSubmit: saveJob,
    },
  );
  const lockReason = getLockReason(job);
  const hint =
    job.acceptance === "pending" ? null : t(`jobs.editor.acceptanceResetHints.${job.acceptance}`);
  const draftMessageKey =
    base.version === UNPUBLISHED_VERSION ? "draftAlreadyPublished" : "draftRestored";

  async function saveJob(content: JobContent, formState: JobFormState): Promise<void> {
    const unconfirmedWrite = readUnconfirmedWrite(job.id);
    const version = getEditedVersion(job, { base, unconfirmedWrite }, language);
    await submitMutation.mutateAsync(
      { formState, version, content },
      {
        onSuccess: closeEditor,
        onError: (error) => {
          if (hasErrorCode(error, "version_conflict")) void showConflict();
        },
      },
    );
  }

  function closeEditor(): void {
    navigation.goBack();
    showToast({ message: t("jobs.editor.saved") });
  }

  async function showConflict(): Promise<void> {
    const { data: latestJob } = await refetchJob();
    if (!latestJob) return;
    rebaseForm(buildFormBase(latestJob, language));
    setConflictingJob(latestJob);
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <HeaderCard leading="close" title={t("jobs.editor.editTitle")} subtitle={job.projectName} />
      }
      footer={
        <EditorFooter
          hint={hint}
          label={t("jobs.editor.save")}
          loading={form.isSubmitting}
          disabled={lockReason !== null}
          onPress={() => void submitForm()}
        />
      }
    >
      <Form form={form}>
        {lockReason && (
          <ContentCard>
            <JobLockNotice job={job} lockReason={lockReason} />
          </ContentCard>
        )}
        {conflictingJob && <ConflictCard latestJob={conflictingJob} />}
        {restoredDraft && (
          <DraftNotice message={t(`jobs.editor.${draftMessageKey}`)} onDiscard={discardDraft} />
        )}
        <JobFields inputRefs={inputRefs} vatRate={job.vatRate} job={job} />
      </Form>
    </Screen>
  );
}
