import type { ReactElement } from "react";

import { Form, type FormProps } from "./Form";
import { AppButton, type AppButtonProps } from "../buttons/AppButton";
import { BottomSheet } from "../overlays/BottomSheet";
import { ConnectionHint } from "../states/ConnectionHint";

interface FormSheetProps<Values> extends FormProps<Values> {
  visible: boolean;
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitVariant?: AppButtonProps["variant"];
  submitDisabled?: boolean;
  requiresConnection?: boolean;
  /** Not called while the form submits, so that a failure finds the input still on screen. */
  onClose: () => void;
}

export function FormSheet<Values>({
  form,
  submitLabel,
  submitVariant,
  submitDisabled,
  requiresConnection = true,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  function handleClose(): void {
    if (!form.isSubmitting) onClose();
  }

  const footer = (
    <>
      <AppButton
        label={submitLabel}
        variant={submitVariant}
        disabled={submitDisabled}
        requiresConnection={requiresConnection}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {requiresConnection && <ConnectionHint />}
    </>
  );

  return (
    <BottomSheet {...sheetProps} footer={footer} onClose={handleClose}>
      <Form form={form}>{children}</Form>
    </BottomSheet>
  );
}
