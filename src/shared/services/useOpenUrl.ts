import { useTranslation } from "react-i18next";

import { showToast } from "@/shared/toast/toastStore";

import { useServices } from "./useServices";

const SCHEME_OR_QUERY_PATTERN = /^\w+:(\/\/)?|\?.*/g;

/** Returns a function that opens a URL, or shows its address or number if no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { urlOpener } = useServices();

  return function openUrl(url) {
    const target = url.replace(SCHEME_OR_QUERY_PATTERN, "");
    urlOpener.openUrl(url).catch(() => showToast({ message: t("ui.noAppForLink", { target }) }));
  };
}
