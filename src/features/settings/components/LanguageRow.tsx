import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateUserMutation } from "@/features/auth/api/currentUser";
import type { Language } from "@/shared/i18n/language";
import { useLanguage } from "@/shared/i18n/useLanguage";
import { applyStoredLanguage } from "@/shared/session/sessionStore";
import { ActionSheet, ListRow, type SheetAction, TonalIcon } from "@/shared/ui";

// Each name is in its own language, so that a user can find it whatever the current one is.
const LANGUAGE_NAMES: Record<Language, string> = { en: "English", it: "Italiano" };

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const activeLanguage = useLanguage();
  const updateUserMutation = useUpdateUserMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeLanguage(language: Language): void {
    void i18n.changeLanguage(language);
    updateUserMutation.mutate({ language }, { onError: applyStoredLanguage });
  }

  function buildOption(language: Language): SheetAction {
    return {
      label: LANGUAGE_NAMES[language],
      selected: language === activeLanguage,
      requiresConnection: true,
      onPress: () => changeLanguage(language),
    };
  }

  return (
    <>
      <ListRow
        chevron
        title={t("settings.language")}
        subtitle={LANGUAGE_NAMES[activeLanguage]}
        leading={<TonalIcon icon="translate" tone="neutral" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={t("settings.language")}
        subtitle={t("settings.languageExplanation")}
        actions={[buildOption("en"), buildOption("it")]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
