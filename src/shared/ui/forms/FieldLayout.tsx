import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/shared/theme";

import { AppText } from "../base/AppText";

export interface FieldLayoutProps {
  label: string;
  /** Text at the end of the label's line, such as "2 of 10". */
  counter?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above any form control, and its hint or error below. */
export function FieldLayout({
  label,
  counter,
  hint,
  error,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {counter ? <AppText variant="caption">{counter}</AppText> : null}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="captionStrong" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  label: { flex: 1 },
});
