import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/shared/theme";
import { ContentCard, Skeleton, SkeletonBlock } from "@/shared/ui";

export function TotalsSkeleton(): ReactElement {
  const countTile = (
    <ContentCard style={styles.countTile}>
      <SkeletonBlock width={sizes.iconBox} height={sizes.iconBox} />
      <SkeletonBlock width="40%" />
    </ContentCard>
  );

  return (
    <Skeleton>
      <ContentCard>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="70%" height={34} />
      </ContentCard>
      <View style={styles.row}>
        {countTile}
        {countTile}
      </View>
      <ContentCard>
        <SkeletonBlock width="30%" />
        <SkeletonBlock height={54} />
      </ContentCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  countTile: { flex: 1, flexDirection: "row", alignItems: "center", padding: 13 },
});
