import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/shared/theme";

import { AppText } from "./AppText";
import { SplitRow } from "./SplitRow";

interface SectionHeaderProps {
  title: string;
  /** A `TextButton` or a caption. */
  action?: ReactNode;
  /** Set it in a FlashList, whose items have no gap between them. */
  inList?: boolean;
}

const TOP_MARGIN = 6;

export function SectionHeader({ title, action, inList = false }: SectionHeaderProps): ReactElement {
  return (
    <SplitRow end={action} style={[styles.header, inList ? styles.inList : styles.betweenGaps]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  inList: { marginTop: TOP_MARGIN },
  betweenGaps: { marginTop: TOP_MARGIN - spacing.gap, marginBottom: -spacing.gap },
});
