import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/shared/theme";
import { AppIcon } from "@/shared/ui";

interface PlayBadgeProps {
  iconSize?: number;
}

/** Marks a thumbnail as a video. The parent centres it. */
export function PlayBadge({ iconSize = 18 }: PlayBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { padding: iconSize / 4 }]}>
      <AppIcon name="play-arrow" size={iconSize} color={colors.inverseOnSurface} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, backgroundColor: colors.scrim },
});
