import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { hasErrorCode, isTransientError } from "@/shared/api/ApiError";
import type { JobRead } from "@/shared/api/schema.generated";
import type { Language } from "@/shared/i18n/language";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { ContentCard, HeaderCard, Screen, showToast } from "@/shared/ui";

import { useUpdateJobMutation } from "../../api/jobMutations";
import type { JobFormBase } from "../../jobDrafts";
import { type JobContent, type JobFormValues, toFormValues, toJobContent } from "../../jobForm";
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

function buildBase(job: JobRead, language: Language): JobFormBase {
  return { jobId: job.id, version: job.version, values: toFormValues(job, language) };
}

export function ExistingJobForm({ job, refetchJob }: ExistingJobFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const updateMutation = useUpdateJobMutation();
  const [unconfirmedContent, setUnconfirmedContent] = useState<JobContent | null>(null);
  const [conflictingJob, setConflictingJob] = useState<JobRead | null>(null);
  const { formik, inputRefs, isDraftRestored, submitForm, discardDraft, rebaseForm } = useJobForm({
    draftKey: job.id,
    createBase: () => buildBase(job, language),
    onSubmit: saveJob,
  });
  const lockReason = getLockReason(job);
  const hint =
    job.acceptance === "pending" ? null : t(`jobs.editor.acceptanceResetHints.${job.acceptance}`);

  // `job` follows live updates, so only `base` has the version that the form was filled from.
  function saveJob(values: JobFormValues, base: JobFormBase): void {
    const content = toJobContent(values, language);
    const edit = { job: { id: job.id, version: base.version }, content, unconfirmedContent };
    updateMutation.mutate(
      { edit, files: values.files },
      {
        onSuccess: closeEditor,
        onError: (error) => {
          setUnconfirmedContent(isTransientError(error) ? (unconfirmedContent ?? content) : null);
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
    rebaseForm(buildBase(latestJob, language));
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
          loading={updateMutation.isPending}
          disabled={lockReason !== null}
          onPress={() => void submitForm()}
        />
      }
    >
      {lockReason && (
        <ContentCard>
          <JobLockNotice job={job} lockReason={lockReason} />
        </ContentCard>
      )}
      {conflictingJob && <ConflictCard latestJob={conflictingJob} />}
      {isDraftRestored && (
        <DraftNotice message={t("jobs.editor.draftRestored")} onDiscard={discardDraft} />
      )}
      <JobFields formik={formik} inputRefs={inputRefs} job={job} />
    </Screen>
  );
}
