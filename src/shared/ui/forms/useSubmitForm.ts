import {
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
  useFormik,
} from "formik";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import type { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { ApiError, isTransientError } from "@/shared/api/ApiError";
import { replaceToastActionHandler } from "@/shared/toast/toastStore";

export type SubmitForm<Values> = FormikProps<Values>;

export interface SubmitFormOptions<Values, Fields> {
  initialValues: Values;
  schema: z.ZodType<Fields>;
  /** Receives the output of `schema`. The form is locked until the promise settles. */
  onSubmit: (fields: Fields) => Promise<unknown> | void;
  /** Maps a refusal to messages, which stay under their fields until the next edit. */
  getFieldErrors?: (error: ApiError) => FormikErrors<NoInfer<Values>> | undefined;
}

/** A formik form that submits once at a time, and whose Retry toast submits its current values. */
export function useSubmitForm<Values extends FormikValues, Fields>({
  initialValues,
  schema,
  onSubmit,
  getFieldErrors,
}: SubmitFormOptions<Values, Fields>): SubmitForm<Values> {
  const pendingSubmissionRef = useRef<Promise<void> | null>(null);

  async function submitValues(values: Values, form: FormikHelpers<Values>): Promise<void> {
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      form.setErrors(getFieldErrors?.(error) ?? {});
      // The query client has shown a toast whose Retry would resend `values`.
      if (isTransientError(error)) replaceToastActionHandler(form.submitForm);
    }
  }

  function handleSubmit(values: Values, form: FormikHelpers<Values>): Promise<void> {
    pendingSubmissionRef.current ??= submitValues(values, form).finally(() => {
      pendingSubmissionRef.current = null;
    });
    return pendingSubmissionRef.current;
  }

  return useFormik({
    initialValues,
    validate: toFormikValidate<unknown>(schema),
    // Validating on blur would erase the server's refusal although the value is unchanged.
    validateOnBlur: false,
    onSubmit: handleSubmit,
  });
}

/** Like `useSubmitForm`, and reset to the current `initialValues` whenever its sheet opens. */
export function useSheetForm<Values extends FormikValues, Fields>(
  visible: boolean,
  options: SubmitFormOptions<Values, Fields>,
): SubmitForm<Values> {
  const form = useSubmitForm(options);
  const resetForm = useEffectEvent(() => form.resetForm({ values: options.initialValues }));

  useLayoutEffect(() => {
    if (visible) resetForm();
  }, [visible]);

  return form;
}
