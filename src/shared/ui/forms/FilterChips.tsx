import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/shared/theme";

import { ChoiceChips, type ChoiceChipsProps } from "./ChoiceChips";

/** Single-choice chips that scroll horizontally through the page margins. */
export function FilterChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.tiny },
  content: { paddingHorizontal: spacing.page },
});
