export { colors, gradients, tones, type ColorName, type Tone } from "./colors";
export { fontAssets } from "./fontAssets";
export { DISABLED_OPACITY, radii, shadows, sizes, spacing, TRANSITION_DURATION_MS } from "./layout";
export { navigationTheme } from "./navigationTheme";
export { paperTheme } from "./paperTheme";
export { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE, typography, type TextVariant } from "./typography";
