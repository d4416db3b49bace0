import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors, DISABLED_OPACITY } from "@/shared/theme";

import { BottomSheet } from "./BottomSheet";
import { AppIcon, type IconName } from "../base/AppIcon";
import { CardList } from "../content/CardList";
import { ListRow } from "../content/ListRow";
import { TonalIcon } from "../content/TonalIcon";
import { ConnectionHint } from "../states/ConnectionHint";

export interface SheetAction {
  label: string;
  /** For a disabled action, the reason. */
  description?: string;
  icon?: IconName;
  /** Shown when there is no `icon`, for example an avatar. */
  leading?: ReactNode;
  destructive?: boolean;
  /** Set it on every action to make the sheet a single-choice picker. */
  selected?: boolean;
  disabled?: boolean;
  requiresConnection?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
  /** Shown above the actions, for example a search field. */
  children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const isOnline = useIsOnline();

  function renderAction(action: SheetAction, index: number): ReactElement {
    const isDisabled = action.disabled || (action.requiresConnection && !isOnline);
    const enabledTitleColor = action.destructive ? "error" : "onSurface";
    const icon = action.icon && (
      <View style={isDisabled && styles.disabled}>
        <TonalIcon icon={action.icon} tone={action.destructive ? "error" : "neutral"} />
      </View>
    );

    return (
      <ListRow
        key={index}
        role={action.selected === undefined ? "button" : "radio"}
        aria-checked={action.selected}
        title={action.label}
        titleColor={isDisabled ? "onSurfaceVariant" : enabledTitleColor}
        subtitle={action.description}
        leading={icon ?? action.leading}
        trailing={action.selected && <AppIcon name="check-circle" color={colors.primary} />}
        disabled={isDisabled}
        onPress={() => {
          sheetProps.onClose();
          action.onPress();
        }}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <CardList>{actions.map(renderAction)}</CardList>
      {actions.some((action) => action.requiresConnection) && <ConnectionHint />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
