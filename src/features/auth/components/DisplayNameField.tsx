import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "@/shared/api/limits.generated";
import { FormikField } from "@/shared/ui";

interface DisplayNameFieldProps {
  onSubmit: () => void;
}

export function DisplayNameField({ onSubmit }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormikField
      name="displayName"
      label={t("auth.displayName")}
      placeholder={t("auth.displayNamePlaceholder")}
      icon="person-outline"
      maxLength={MAX_LENGTHS.UserUpdate.displayName}
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
