import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";

import { colors, radii } from "@/shared/theme";

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = "100%",
  height = 14,
  borderRadius = radii.box,
}: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}
