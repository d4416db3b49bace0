import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, tones, type Tone } from "@/shared/theme";

import { getAvatarTone, getInitials } from "./initials";
import { AppText } from "../base/AppText";

interface InitialsAvatarProps {
  name: string;
  /** A provider is "solid". The default derives from `name`. */
  tone?: Tone;
  /** A circle stands for a person, a square for a project. */
  shape?: "circle" | "square";
  size?: number;
}

const FONT_SIZE_RATIO = 0.35;

export function InitialsAvatar({
  name,
  tone = getAvatarTone(name),
  shape = "circle",
  size = shape === "circle" ? sizes.avatar : sizes.iconBox,
}: InitialsAvatarProps): ReactElement {
  const borderRadius = shape === "circle" ? radii.pill : radii.box;
  const fontSize = Math.round(size * FONT_SIZE_RATIO);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <AppText
        variant="title"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center" },
});
