import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/shared/theme";

import { Checkbox } from "./Checkbox";
import { Touchable } from "../base/Touchable";
import { ListRow, type ListRowProps } from "../content/ListRow";

interface CheckableRowProps extends Omit<ListRowProps, "onPress" | "role" | "aria-checked"> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Disables the checkbox and replaces it with a lock. */
  locked?: boolean;
  /** Makes the row a button beside its checkbox. Without it, the whole row toggles. */
  onOpen?: () => void;
}

export function CheckableRow({
  checked,
  onChange,
  locked = false,
  disabled = false,
  onOpen,
  leading,
  titleColor = locked ? "onSurfaceVariant" : "onSurface",
  ...rowProps
}: CheckableRowProps): ReactElement {
  const checkbox = <Checkbox checked={checked} locked={locked} />;
  const checkboxProps = {
    role: "checkbox",
    "aria-checked": checked,
    disabled: disabled || locked,
    onPress: () => onChange(!checked),
  } as const;

  if (!onOpen) {
    return (
      <ListRow
        {...rowProps}
        {...checkboxProps}
        titleColor={titleColor}
        leading={
          <>
            {checkbox}
            {leading}
          </>
        }
      />
    );
  }

  return (
    <View style={styles.row}>
      <Touchable {...checkboxProps} aria-label={rowProps.title} style={styles.checkboxTarget}>
        {checkbox}
      </Touchable>
      <ListRow
        chevron
        {...rowProps}
        titleColor={titleColor}
        leading={leading}
        onPress={onOpen}
        style={styles.openTarget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  checkboxTarget: {
    justifyContent: "center",
    paddingLeft: spacing.page,
    paddingRight: spacing.gap,
    backgroundColor: colors.surface,
  },
  openTarget: { flex: 1, gap: spacing.small, paddingLeft: 0, paddingRight: spacing.small },
});
