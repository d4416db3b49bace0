import { useId, type ReactElement } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors, gradients, sizes } from "@/shared/theme";

interface LogoProps {
  size?: number;
}

const RECEIPT_PATH =
  "M164 104h184a28 28 0 0 1 28 28v268a8 8 0 0 1-12.4 6.7L336 388l-35.6 23.7a8 8 0 0 1-8.8 0L256 388l-35.6 23.7a8 8 0 0 1-8.8 0L176 388l-27.6 18.7A8 8 0 0 1 136 400V132a28 28 0 0 1 28-28z";

export function Logo({ size = sizes.iconBox }: LogoProps): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = gradients.logo;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect width={512} height={512} rx={136} fill={`url(#${gradientId})`} />
      <Path d={RECEIPT_PATH} fill={colors.surface} />
      <Path
        d="M196 226l42 42 80-86"
        fill="none"
        stroke={colors.primary}
        strokeWidth={34}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M196 330h120" stroke={colors.accent} strokeWidth={22} strokeLinecap="round" />
    </Svg>
  );
}
