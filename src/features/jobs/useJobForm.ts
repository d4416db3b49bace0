import { type RefObject, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { showToast, type SubmitForm, useSubmitForm } from "@/shared/ui";

import type { JobDraft, JobFormBase } from "./drafts/jobDraft";
import {
  deleteJobDraft,
  type JobFormState,
  readJobDraft,
  readUnconfirmedWrite,
  saveJobDraft,
} from "./drafts/jobDraftStore";
import type { JobContent } from "./jobContent";
import { buildJobSchema, type JobFormValues, rebaseFormValues } from "./jobForm";

interface JobFormOptions {
  projectId: string;
  /** The job whose draft is restored, if it has one. */
  draftId?: string;
  /** Called when there is no draft, and when the draft is discarded. */
  createBase: () => JobFormBase;
  onSubmit: (content: JobContent, formState: JobFormState) => Promise<void>;
}

export type JobInputRefs = Record<
  "titleRef" | "descriptionRef" | "amountRef",
  RefObject<TextInput | null>
>;

interface JobForm {
  form: SubmitForm<JobFormValues>;
  inputRefs: JobInputRefs;
  base: JobFormBase;
  /** The draft as it was when the editor opened. */
  restoredDraft?: JobDraft;
  /** Submits, or focuses the first invalid field, which may be scrolled out of view. */
  submitForm: () => Promise<void>;
  discardDraft: () => void;
  /** Continues from `latestBase` and keeps the edited fields. */
  rebaseForm: (latestBase: JobFormBase) => void;
}

/** The editor's form state, stored as a draft for as long as it differs from its base. */
export function useJobForm({ projectId, draftId, createBase, onSubmit }: JobFormOptions): JobForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftId ? readJobDraft(draftId) : undefined,
  );
  const [base, setBase] = useState(() => restoredDraft?.base ?? createBase());
  const form: SubmitForm<JobFormValues> = useSubmitForm({
    initialValues: restoredDraft?.values ?? base.values,
    schema: buildJobSchema(t, language),
    onSubmit: (content) => onSubmit(content, { projectId, base, values: form.values }),
  });
  const { values } = form;
  const { jobId } = base;
  const titleRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const amountRef = useRef<TextInput>(null);

  useEffect(() => {
    saveJobDraft({ projectId, base, values }, readUnconfirmedWrite(base.jobId));
  }, [projectId, base, values]);

  useEffect(() => {
    return navigation.addListener("beforeRemove", () => {
      if (readJobDraft(jobId)) showToast({ message: t("jobs.editor.draftSaved") });
    });
  }, [navigation, jobId, t]);

  async function submitForm(): Promise<void> {
    const errors = await form.validateForm();
    if (errors.title) titleRef.current?.focus();
    else if (errors.description) descriptionRef.current?.focus();
    else if (errors.amountText) amountRef.current?.focus();
    else if (errors.priceItems) showToast({ message: t("jobs.priceItems.errors.checkSum") });
    await form.submitForm();
  }

  function discardDraft(): void {
    const newBase = createBase();
    deleteJobDraft(jobId);
    setBase(newBase);
    setRestoredDraft(undefined);
    form.resetForm({ values: newBase.values });
  }

  function rebaseForm(latestBase: JobFormBase): void {
    setBase(latestBase);
    void form.setValues((editedValues) =>
      rebaseFormValues(editedValues, base.values, latestBase.values),
    );
  }

  return {
    form,
    inputRefs: { titleRef, descriptionRef, amountRef },
    base,
    restoredDraft,
    submitForm,
    discardDraft,
    rebaseForm,
  };
}
