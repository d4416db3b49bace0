import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/shared/theme";
import { AppIcon, Touchable } from "@/shared/ui";

export const MEDIA_TILE_SIZE = 72;

interface MediaTileProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** A square preview with a remove button in its corner. */
export function MediaTile({ removeLabel, onRemove, children }: MediaTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      {children}
      <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <AppIcon name="close" size={14} color={colors.inverseOnSurface} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: MEDIA_TILE_SIZE,
    height: MEDIA_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.box,
    backgroundColor: colors.skeleton,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.tiny,
    borderRadius: radii.box,
  },
  removeIcon: { padding: spacing.tiny, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
