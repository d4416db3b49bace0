import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii, spacing } from "@/shared/theme";
import { AppIcon, AppText, HighlightCard, Touchable, useIsCompactLayout } from "@/shared/ui";

interface UninvoicedTileProps {
  jobCount: number;
  amount: string;
  onPress: () => void;
}

export function UninvoicedTile({ jobCount, amount, onPress }: UninvoicedTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isCompactLayout = useIsCompactLayout();
  const title = t("home.totals.uninvoiced");
  const jobUnit = t("home.totals.jobUnit", { count: jobCount });
  const titleText = (
    <AppText variant="captionStrong" color="onPrimaryVariant" style={styles.title}>
      {title}
    </AppText>
  );
  const chevron = <AppIcon name="chevron-right" color={colors.onPrimary} />;

  return (
    <Touchable
      aria-label={`${title}: ${jobCount} ${jobUnit}, ${formatAmount(amount)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <HighlightCard>
        {isCompactLayout && (
          <View style={styles.compactHeader}>
            {titleText}
            {chevron}
          </View>
        )}
        <View style={styles.row}>
          <View style={styles.figures}>
            <View>
              {!isCompactLayout && titleText}
              <View style={styles.count}>
                <AppText variant="figureLarge" color="onPrimary">
                  {jobCount}
                </AppText>
                <AppText variant="bodyStrong" color="onPrimary">
                  {jobUnit}
                </AppText>
              </View>
            </View>
            <AppText variant="figure" color="onPrimary">
              {formatAmount(amount)}
            </AppText>
          </View>
          {!isCompactLayout && chevron}
        </View>
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.highlight },
  compactHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -spacing.gap,
  },
  title: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  figures: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  count: { flexDirection: "row", alignItems: "baseline", gap: 6 },
});
