import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { countCodePoints } from "@/shared/utils/text";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldLayout, type FieldLayoutProps } from "./FieldLayout";

export interface FormFieldProps
  extends
    Omit<AppTextInputProps, "invalid" | "style">,
    Pick<FieldLayoutProps, "hint" | "error" | "style"> {
  /** Shows a counter near this number of code points. The text is never truncated. */
  maxLength?: number;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

export function FormField({
  hint,
  error,
  maxLength,
  style,
  ...inputProps
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(inputProps.value.trim());
  const isNearLimit = maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD_RATIO;
  const isOverLimit = maxLength !== undefined && length > maxLength;

  return (
    <FieldLayout
      label={inputProps.label}
      counter={isNearLimit ? t("ui.characterCount", { length, maxLength }) : undefined}
      hint={hint}
      error={error}
      style={style}
    >
      <AppTextInput
        {...inputProps}
        invalid={Boolean(error) || isOverLimit}
        style={inputProps.multiline && styles.multiline}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 87 },
});
