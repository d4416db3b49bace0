import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/shared/theme";

import { ModalLayer } from "./ModalLayer";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
}

/** `children` are mounted only while the sheet is visible or closing. */
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactElement {
  return (
    <ModalLayer
      visible={visible}
      transition="slide"
      toastOffset={spacing.tiny}
      onDismiss={panelProps.onClose}
      style={styles.layer}
    >
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: "flex-end", marginBottom: 0 },
});
