import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSupportLinks } from "@/features/auth/useSupportLinks";
import { AppIcon, CardList, ListRow, TonalIcon } from "@/shared/ui";

export function SupportCard(): ReactElement {
  const { t } = useTranslation();
  const { supportEmail, openPrivacyPolicy, contactSupport } = useSupportLinks();
  const externalLinkIcon = <AppIcon name="open-in-new" size={18} />;

  return (
    <CardList>
      <ListRow
        title={t("common.support")}
        subtitle={supportEmail}
        leading={<TonalIcon icon="help-outline" tone="neutral" />}
        trailing={externalLinkIcon}
        onPress={contactSupport}
      />
      <ListRow
        title={t("common.privacyPolicy")}
        leading={<TonalIcon icon="lock-outline" tone="neutral" />}
        trailing={externalLinkIcon}
        onPress={openPrivacyPolicy}
      />
    </CardList>
  );
}
