import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useJobDraftSummaries } from "@/features/jobs/drafts/useJobDraftSummaries";
import { useIsConnected } from "@/shared/api/useIsConnected";
import { useIsOnline } from "@/shared/api/useIsOnline";
import { useRootNavigation } from "@/shared/navigation/routes";
import { isPendingItem } from "@/shared/offline/queueItems";
import { useUnsentItems } from "@/shared/offline/queueSelectors";
import { radii, sizes, spacing, type Tone, tones } from "@/shared/theme";
import { AppIcon, AppText, type IconName, OfflineBanner, Touchable } from "@/shared/ui";

interface UnsentItemsBannerProps {
  /** For the `OfflineBanner`, which shows instead when nothing is unsent. */
  lastUpdatedAt?: number;
}

interface Appearance {
  tone: Tone;
  icon: IconName;
  status?: string;
}

function formatSummary(t: TFunction, changeCount: number, draftCount: number): string {
  const changes = t("outbox.summary.changeCount", { count: changeCount });
  const drafts = t("outbox.summary.draftCount", { count: draftCount });
  if (changeCount > 0 && draftCount > 0) return t("outbox.summary.both", { changes, drafts });
  return t("outbox.summary.single", { items: changeCount > 0 ? changes : drafts });
}

function useAppearance(hasRefusedItem: boolean): Appearance {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isConnected = useIsConnected();

  if (!isConnected) {
    return {
      tone: "warning",
      icon: "cloud-off",
      status: t(isOnline ? "ui.serverUnreachable" : "ui.offline"),
    };
  }
  if (!hasRefusedItem) return { tone: "warning", icon: "schedule" };
  return { tone: "error", icon: "error-outline", status: t("outbox.sections.refused") };
}

/** Home's line that counts the unsent changes and drafts, and opens "Not sent yet". */
export function UnsentItemsBanner({ lastUpdatedAt }: UnsentItemsBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const items = useUnsentItems();
  const drafts = useJobDraftSummaries();
  const { tone, icon, status } = useAppearance(!items.every(isPendingItem));

  if (items.length + drafts.length === 0) return <OfflineBanner lastUpdatedAt={lastUpdatedAt} />;

  const summary = formatSummary(t, items.length, drafts.length);
  const message = status ? `${status} · ${summary}` : summary;

  return (
    <Touchable
      aria-label={message}
      onPress={() => navigation.navigate("Outbox")}
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <AppIcon name={icon} size={18} color={tones[tone].text} />
      <AppText variant="captionStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
      <AppIcon name="chevron-right" size={20} color={tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.box,
  },
  message: { flex: 1 },
});
