import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";

import { colors } from "@/shared/theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function AppIcon({
  name,
  size = 22,
  color = colors.onSurfaceVariant,
}: AppIconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
