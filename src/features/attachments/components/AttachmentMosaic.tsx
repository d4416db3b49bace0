import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { radii, spacing } from "@/shared/theme";

import { ThumbnailButton } from "./ThumbnailButton";

const ASPECT_RATIO_BY_TILE_COUNT: Record<number, number> = { 1: 1.6, 2: 2, 3: 1.6, 4: 1.3, 5: 1.2 };

interface AttachmentMosaicProps {
  attachments: readonly AttachmentRead[];
  /** All of the job's attachments. Labels and `onSelect` use the index in this list. */
  jobAttachments: readonly AttachmentRead[];
  /** At most 5. The last tile shows how many attachments have no tile. */
  maxTileCount: number;
  onSelect: (index: number) => void;
}

/** Lays thumbnails out in two columns. The column with fewer tiles is wider. */
export function AttachmentMosaic({
  attachments,
  jobAttachments,
  maxTileCount,
  onSelect,
}: AttachmentMosaicProps): ReactElement {
  function getJobIndex(attachment: AttachmentRead): number {
    return jobAttachments.findIndex(({ id }) => id === attachment.id);
  }

  const tileCount = Math.min(attachments.length, maxTileCount);
  const tiles = attachments.slice(0, tileCount).map((attachment, index) => (
    <ThumbnailButton
      // FlashList recycles a card's views only when their keys do not depend on the item.
      key={index}
      attachment={attachment}
      index={getJobIndex(attachment)}
      totalCount={jobAttachments.length}
      hiddenCount={index === tileCount - 1 ? attachments.length - tileCount : 0}
      playIconSize={28}
      onPress={() => onSelect(getJobIndex(attachment))}
      style={styles.tile}
    />
  ));
  const leftTiles = tiles.slice(0, Math.floor(tileCount / 2));
  const rightTiles = tiles.slice(leftTiles.length);
  const mosaicStyle = [styles.mosaic, { aspectRatio: ASPECT_RATIO_BY_TILE_COUNT[tileCount] }];

  if (tileCount === 1) return <View style={mosaicStyle}>{tiles}</View>;

  return (
    <View style={mosaicStyle}>
      <View style={[styles.column, { flex: rightTiles.length }]}>{leftTiles}</View>
      <View style={[styles.column, { flex: leftTiles.length }]}>{rightTiles}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    width: "100%",
    flexDirection: "row",
    gap: spacing.tiny,
    overflow: "hidden",
    borderRadius: radii.box,
  },
  column: { gap: spacing.tiny },
  tile: { flex: 1 },
});
