import { useTranslation } from "react-i18next";

import { showToast } from "@/shared/toast/toastStore";

import { useServices } from "./useServices";

/** The page opens on this app's own server, whichever host the link that brought `path` named. */
export function useOpenPortalPage(): (path: string) => void {
  const { t } = useTranslation();
  const { publicUrl, urlOpener } = useServices();

  return function openPortalPage(path) {
    urlOpener
      .openInBrowser(publicUrl + path)
      .catch(() => showToast({ message: t("portal.noBrowser") }));
  };
}
