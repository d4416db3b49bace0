import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";

interface PageSectionProps {
  children: ReactNode;
}

/** Applies the page margins to fixed content of a plain `Screen`, such as a search field. */
export function PageSection({ children }: PageSectionProps): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.small,
  },
});
