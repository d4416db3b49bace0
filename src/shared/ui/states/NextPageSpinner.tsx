import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/shared/theme";

import { Spinner } from "../base/Spinner";

export function NextPageSpinner(): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.page },
});
