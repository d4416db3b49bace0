import { clearInitialURL, useLinkingURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findPortalPath } from "@/shared/navigation/portalLinks";
import { useOpenPortalPage } from "@/shared/services/useOpenPortalPage";
import { AppButton, AppText, ContentCard } from "@/shared/ui";

/** Renders nothing unless an email's link opened the app. Its token never signs anyone in. */
export function PortalLinkCard(): ReactElement | null {
  const { t } = useTranslation();
  const portalPath = findPortalPath(useLinkingURL());
  const openPortalPage = useOpenPortalPage();

  function openInBrowser(path: string): void {
    // On iOS, a kept URL would open after sign-in instead of a link that arrives later.
    clearInitialURL();
    openPortalPage(path);
  }

  if (!portalPath) return null;

  return (
    <ContentCard emphasized title={t("portal.signedOutTitle")}>
      <AppText variant="bodySmall">{t("portal.signedOutMessage")}</AppText>
      <AppButton
        variant="tonal"
        icon="open-in-new"
        label={t("portal.openInBrowser")}
        onPress={() => openInBrowser(portalPath)}
      />
    </ContentCard>
  );
}
