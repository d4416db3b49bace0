import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/shared/theme";
import { AppText, ContentCard, TonalIcon, useIsCompactLayout, type IconName } from "@/shared/ui";

interface CountTileProps {
  label: string;
  jobCount: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function CountTile({ label, jobCount, icon, tone, onPress }: CountTileProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();

  return (
    <ContentCard
      aria-label={`${label}: ${jobCount}`}
      onPress={onPress}
      style={[styles.tile, isCompactLayout ? styles.contentWidth : styles.equalWidth]}
    >
      <TonalIcon icon={icon} tone={tone} />
      <View>
        <AppText variant="figure" style={styles.count}>
          {jobCount}
        </AppText>
        <AppText variant="caption">{label}</AppText>
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    padding: 13,
    paddingRight: spacing.tiny,
  },
  equalWidth: { flexBasis: 0 },
  contentWidth: { gap: spacing.small },
  count: { marginVertical: -2 },
});
