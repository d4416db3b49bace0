import { useTranslation } from "react-i18next";

import { type Language, toSupportedLanguage } from "./language";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return toSupportedLanguage(i18n.language);
}
