import { useField } from "formik";
import type { ReactElement } from "react";

import { FormField, type FormFieldProps } from "./FormField";

interface FormikFieldProps extends Omit<
  FormFieldProps,
  "value" | "onChangeText" | "onBlur" | "error"
> {
  name: string;
}

/** A `FormField` bound to the string field `name` of the enclosing formik context. */
export function FormikField({ name, ...fieldProps }: FormikFieldProps): ReactElement {
  const [{ value }, { touched, error, initialValue }, { setValue, setTouched }] =
    useField<string>(name);

  // An unchanged field reports its error on submit only, so closing a form shows no error.
  function handleBlur(): void {
    if (value !== initialValue) {
      void setTouched(true);
    }
  }

  return (
    <FormField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={handleBlur}
    />
  );
}
