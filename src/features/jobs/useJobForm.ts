import { type FormikProps, useFormik } from "formik";
import { type RefObject, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { toFormikValidate } from "zod-formik-adapter";

import { useLanguage } from "@/shared/i18n/useLanguage";
import { useRootNavigation } from "@/shared/navigation/routes";
import { showToast } from "@/shared/ui";

import { deleteJobDraft, type JobFormBase, readJobDraft, saveJobDraft } from "./jobDrafts";
import { buildJobSchema, type JobFormValues, rebaseFormValues } from "./jobForm";

interface JobFormOptions {
  draftKey: string;
  /** Called when there is no draft, and when the draft is discarded. */
  createBase: () => JobFormBase;
  onSubmit: (values: JobFormValues, base: JobFormBase) => void;
}

export type JobInputRefs = Record<
  "titleRef" | "descriptionRef" | "amountRef",
  RefObject<TextInput | null>
>;

interface JobForm {
  formik: FormikProps<JobFormValues>;
  inputRefs: JobInputRefs;
  base: JobFormBase;
  isDraftRestored: boolean;
  /** Submits, or focuses the first invalid field, which may be scrolled out of view. */
  submitForm: () => Promise<void>;
  discardDraft: () => void;
  /** Continues from `latestBase` and keeps the edited fields. */
  rebaseForm: (latestBase: JobFormBase) => void;
}

/** The editor's form state, stored as a draft for as long as it differs from its base. */
export function useJobForm({ draftKey, createBase, onSubmit }: JobFormOptions): JobForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const [restoredDraft, setRestoredDraft] = useState(() => readJobDraft(draftKey));
  const [base, setBase] = useState(() => restoredDraft?.base ?? createBase());
  const formik = useFormik({
    initialValues: restoredDraft?.values ?? base.values,
    validate: toFormikValidate(buildJobSchema(t, language)),
    onSubmit: (submittedValues) => onSubmit(submittedValues, base),
  });
  const { values } = formik;
  const titleRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const amountRef = useRef<TextInput>(null);

  useEffect(() => {
    const isUnchanged = JSON.stringify(values) === JSON.stringify(base.values);
    if (isUnchanged) deleteJobDraft(draftKey);
    else saveJobDraft(draftKey, { base, values });
  }, [draftKey, base, values]);

  useEffect(() => {
    return navigation.addListener("beforeRemove", () => {
      if (readJobDraft(draftKey)) showToast({ message: t("jobs.editor.draftSaved") });
    });
  }, [navigation, draftKey, t]);

  async function submitForm(): Promise<void> {
    const errors = await formik.validateForm();
    if (errors.title) titleRef.current?.focus();
    else if (errors.description) descriptionRef.current?.focus();
    else if (errors.amountText) amountRef.current?.focus();
    await formik.submitForm();
  }

  function discardDraft(): void {
    const newBase = createBase();
    setBase(newBase);
    setRestoredDraft(undefined);
    formik.resetForm({ values: newBase.values });
  }

  function rebaseForm(latestBase: JobFormBase): void {
    setBase(latestBase);
    void formik.setValues((editedValues) =>
      rebaseFormValues(editedValues, base.values, latestBase.values),
    );
  }

  return {
    formik,
    inputRefs: { titleRef, descriptionRef, amountRef },
    base,
    isDraftRestored: restoredDraft !== undefined,
    submitForm,
    discardDraft,
    rebaseForm,
  };
}
