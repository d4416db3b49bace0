import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors } from "@/shared/theme";
import { AppIcon, CardList, type IconName, ListRow, Spinner, TonalIcon } from "@/shared/ui";

interface SharingRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Fetches the content and opens the share sheet. */
  mutation: { isPending: boolean; mutate: () => void };
}

export function SharingRow({ icon, title, subtitle, mutation }: SharingRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <CardList>
      <ListRow
        leading={<TonalIcon icon={icon} tone={isOnline ? "primary" : "neutral"} />}
        title={title}
        subtitle={isOnline ? subtitle : t("ui.connectionRequired")}
        trailing={
          mutation.isPending ? (
            <Spinner color={colors.primary} />
          ) : (
            <AppIcon name="ios-share" color={isOnline ? colors.primary : colors.inactive} />
          )
        }
        disabled={!isOnline || mutation.isPending}
        onPress={mutation.mutate}
      />
    </CardList>
  );
}
