import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii, spacing } from "@/shared/theme";
import { AppIcon, AppText, HighlightCard, Touchable } from "@/shared/ui";

interface UninvoicedTileProps {
  jobCount: number;
  amount: string;
  onPress: () => void;
}

export function UninvoicedTile({ jobCount, amount, onPress }: UninvoicedTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const title = t("home.totals.uninvoiced");
  const jobUnit = t("home.totals.jobUnit", { count: jobCount });

  return (
    <Touchable
      aria-label={`${title}: ${jobCount} ${jobUnit}, ${formatAmount(amount)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <HighlightCard>
        <View style={styles.row}>
          <View style={styles.figures}>
            <View>
              <AppText variant="captionStrong" color="onPrimaryVariant">
                {title}
              </AppText>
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
          <AppIcon name="chevron-right" color={colors.onPrimary} />
        </View>
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.highlight },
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
