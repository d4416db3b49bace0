import { FormikProvider } from "formik";
import type { ReactElement, ReactNode } from "react";

import type { SubmitForm } from "./useSubmitForm";
import { ControlLock } from "../base/ControlLock";

export interface FormProps<Values> {
  form: SubmitForm<Values>;
  children: ReactNode;
}

/** Binds `FormikField`s to `form`, and locks every control while it submits. Adds no view. */
export function Form<Values>({ form, children }: FormProps<Values>): ReactElement {
  return (
    <FormikProvider value={form}>
      {/* Locking an input removes its focus, which a failed validation must keep. */}
      <ControlLock locked={form.isSubmitting && !form.isValidating}>{children}</ControlLock>
    </FormikProvider>
  );
}
