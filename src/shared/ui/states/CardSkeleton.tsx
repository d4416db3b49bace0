import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/shared/theme";

import { Skeleton } from "./Skeleton";
import { SkeletonBlock } from "./SkeletonBlock";
import { ContentCard } from "../content/ContentCard";

interface CardSkeletonProps {
  cardCount?: number;
  hasPhoto?: boolean;
}

export function CardSkeleton({ cardCount = 2, hasPhoto = false }: CardSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <ContentCard key={index}>
          <View style={styles.header}>
            <SkeletonBlock width={sizes.avatar} height={sizes.avatar} borderRadius={radii.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="25%" height={10} />
            </View>
          </View>
          <SkeletonBlock width="80%" />
          {hasPhoto && <SkeletonBlock height={150} />}
          <SkeletonBlock width="50%" height={22} />
        </ContentCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  lines: { flex: 1, gap: 6 },
});
