import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, tones, type Tone } from "@/shared/theme";

import { AppIcon, type IconName } from "../base/AppIcon";

interface TonalIconProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: "square" | "circle";
}

const ICON_SIZE_RATIO = 0.52;
const CORNER_RADIUS_RATIO = radii.box / sizes.iconBox;

export function TonalIcon({
  icon,
  tone = "primary",
  size = sizes.iconBox,
  shape = "square",
}: TonalIconProps): ReactElement {
  const borderRadius = shape === "circle" ? radii.pill : size * CORNER_RADIUS_RATIO;

  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <AppIcon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
