import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { colors, MAX_FONT_SCALE, typography } from "@/shared/theme";

import { inputStyles } from "./inputStyles";
import { useLocalText } from "./useLocalText";
import { AppIcon, type IconName } from "../base/AppIcon";
import { AppText } from "../base/AppText";
import { useIsControlLocked } from "../base/ControlLock";

export interface AppTextInputProps extends Omit<TextInputProps, "maxLength" | "editable"> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** An input without a visible label. Forms use `FormField`. */
export function AppTextInput({
  label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  icon,
  prefix,
  trailing,
  invalid = false,
  boxStyle,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const [text, setText] = useLocalText(value);
  const [isFocused, setIsFocused] = useState(false);
  const isLocked = useIsControlLocked();

  return (
    <View
      style={[inputStyles.box, isFocused && styles.focused, invalid && styles.invalid, boxStyle]}
    >
      {icon && <AppIcon name={icon} />}
      {prefix ? <AppText color="onSurfaceVariant">{prefix}</AppText> : null}
      <TextInput
        {...inputProps}
        aria-label={label}
        value={text}
        editable={!isLocked}
        onChangeText={(nextText) => {
          setText(nextText);
          onChangeText(nextText);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // iOS takes the caret's colour from this. Android would draw an opaque selection with it.
        selectionColor={Platform.select({ ios: colors.primary })}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isLocked && styles.locked,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -2,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
  locked: { color: colors.onSurfaceVariant },
  multiline: { maxHeight: 192, lineHeight: typography.body.lineHeight, textAlignVertical: "top" },
});
