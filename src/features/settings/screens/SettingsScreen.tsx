import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationPermissionNotice } from "@/features/notifications/components/NotificationPermissionNotice";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { getAppVersion } from "@/shared/config/appConfig";
import { AppText, CardList, Screen } from "@/shared/ui";

import { DeleteAccountRow } from "../components/DeleteAccountRow";
import { DisplayNameRow } from "../components/DisplayNameRow";
import { LanguageRow } from "../components/LanguageRow";
import { NotificationsRow } from "../components/NotificationsRow";
import { PhoneNumberRow } from "../components/PhoneNumberRow";
import { ProfileCard } from "../components/ProfileCard";
import { SignOutRow } from "../components/SignOutRow";
import { SupportCard } from "../components/SupportCard";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen>
      <ProfileCard />
      <CardList>
        <DisplayNameRow />
        <PhoneNumberRow />
        <LanguageRow />
        <NotificationsRow />
      </CardList>
      {!isOnline && (
        <AppText variant="caption" align="center">
          {t("settings.connectionRequired")}
        </AppText>
      )}
      <NotificationPermissionNotice />
      <SupportCard />
      <CardList>
        <SignOutRow />
        <DeleteAccountRow />
      </CardList>
      <AppText variant="caption" align="center">
        {t("settings.version", { version: getAppVersion() })}
      </AppText>
    </Screen>
  );
}
