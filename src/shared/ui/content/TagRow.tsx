import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface TagRowProps {
  children: ReactNode;
}

export function TagRow({ children }: TagRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
