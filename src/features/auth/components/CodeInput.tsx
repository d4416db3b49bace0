import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { CODE_LENGTH } from "@/shared/api/limits.generated";
import { colors, COMPACT_MAX_FONT_SCALE, radii } from "@/shared/theme";
import { AppText, expireToastAction } from "@/shared/ui";

import { extractCode } from "../signInCode";

interface CodeInputProps {
  value: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over a box per digit, so that paste and autofill enter the whole code. */
export function CodeInput({ value, invalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function handleTextChange(text: string): void {
    expireToastAction();
    onChange(extractCode(text, value));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.activeBox,
              invalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {value.charAt(index)}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code")}
        value={value}
        onChangeText={handleTextChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
});
