import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PriceItem } from "@/shared/api/schema.generated";
import { useFormatters } from "@/shared/i18n/useFormatters";
import { colors, radii, sizes, spacing } from "@/shared/theme";
import { AppIcon, AppText, SplitRow, Touchable } from "@/shared/ui";
import { formatPriceItemFactors, getPriceItemCents } from "@/shared/utils/priceItems";

interface PriceItemRowProps {
  item: PriceItem;
  onPress: () => void;
}

export function PriceItemRow({ item, onPress }: PriceItemRowProps): ReactElement {
  const formatters = useFormatters();
  const factorsText = formatPriceItemFactors(item, formatters);
  const totalText = formatters.formatCents(getPriceItemCents(item));

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <SplitRow end={<AppText variant="bodyStrong">{totalText}</AppText>} style={styles.text}>
        <AppText variant="bodyStrong">{item.description}</AppText>
        {factorsText !== null && <AppText variant="caption">{factorsText}</AppText>}
      </SplitRow>
      <AppIcon name="edit" size={16} color={colors.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    // The margin cancels the padding, which only widens the press feedback.
    marginHorizontal: -spacing.small,
    paddingHorizontal: spacing.small,
    paddingVertical: 6,
    borderRadius: radii.box,
  },
  text: { flex: 1 },
});
