import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";

interface SectionHeaderProps {
  title: string;
  /** A `TextButton` or a caption. */
  action?: ReactNode;
  /** Set it in a `VirtualList`, whose items have no gap between them. */
  inList?: boolean;
}

const TOP_MARGIN = 6;

export function SectionHeader({ title, action, inList = false }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, inList ? styles.inList : styles.betweenGaps]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.small,
    paddingHorizontal: spacing.tiny,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  inList: { marginTop: TOP_MARGIN },
  betweenGaps: { marginTop: TOP_MARGIN - spacing.gap, marginBottom: -spacing.gap },
});
