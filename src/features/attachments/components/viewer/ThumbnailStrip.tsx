import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { AttachmentRead } from "@/shared/api/schema.generated";
import { colors, radii, spacing } from "@/shared/theme";

import { ThumbnailButton } from "../ThumbnailButton";

const THUMBNAIL_SIZE = 56;

export const THUMBNAIL_STRIP_HEIGHT = THUMBNAIL_SIZE + 2 * spacing.gap;

interface ThumbnailStripProps {
  attachments: readonly AttachmentRead[];
  selectedIndex: number;
  width: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({
  attachments,
  selectedIndex,
  width,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const selectedLeft = spacing.page + selectedIndex * (THUMBNAIL_SIZE + spacing.small);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedLeft - (width - THUMBNAIL_SIZE) / 2),
    });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {attachments.map((attachment, index) => (
        <ThumbnailButton
          key={attachment.id}
          attachment={attachment}
          index={index}
          totalCount={attachments.length}
          selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex ? styles.selected : styles.unselected]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 2,
    borderRadius: radii.box,
  },
  selected: { borderColor: colors.inversePrimary },
  unselected: { borderColor: colors.transparent, opacity: 0.6 },
});
