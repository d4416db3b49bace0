import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "@/shared/theme";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { IconButton } from "../buttons/IconButton";

type SearchFieldProps = Pick<AppTextInputProps, "label" | "value" | "onChangeText" | "autoFocus">;

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AppTextInput
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t("ui.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingRight: 2, backgroundColor: colors.surface },
});
