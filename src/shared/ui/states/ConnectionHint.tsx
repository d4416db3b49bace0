import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/shared/api/useIsOnline";

import { AppText } from "../base/AppText";

/** The reason why a `requiresConnection` control is disabled. Renders nothing while online. */
export function ConnectionHint(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }

  return (
    <AppText variant="caption" align="center">
      {t("ui.connectionRequired")}
    </AppText>
  );
}
