import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenPortalPage } from "@/shared/services/useOpenPortalPage";
import { useCurrentUser } from "@/shared/session/useSession";

import { EmptyState } from "./EmptyState";
import type { AppButtonProps } from "../buttons/AppButton";

interface PortalLinkFallbackProps {
  portalPath: string;
  homeAction: AppButtonProps;
}

/** Replaces a linked job or request that the session cannot read. The link's token may still do. */
export function PortalLinkFallback({
  portalPath,
  homeAction,
}: PortalLinkFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const openPortalPage = useOpenPortalPage();

  return (
    <EmptyState
      variant="page"
      icon="link"
      title={t("portal.notFoundTitle")}
      message={t("portal.notFoundMessage", { email })}
      action={{
        label: t("portal.openInBrowser"),
        icon: "open-in-new",
        onPress: () => openPortalPage(portalPath),
      }}
      secondaryAction={homeAction}
    />
  );
}
