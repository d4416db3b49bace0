export const colors = {
  background: "#f0f4ff",
  surface: "#ffffff",
  surfaceVariant: "#e1e8f7",
  outline: "#64748b",
  outlineVariant: "#e2e8f0",
  onSurface: "#0f172a",
  bodyText: "#334155",
  onSurfaceVariant: "#566379",
  primary: "#0f766e",
  onPrimary: "#ffffff",
  onPrimaryVariant: "#ccfbf1",
  accent: "#99f6e4",
  chartBar: "#8fd9cd",
  error: "#b91c1c",
  inputFill: "#f8fafc",
  inputBorder: "#cbd5e1",
  inactive: "#94a3b8",
  liked: "#e11d48",
  skeleton: "#e8edf7",
  inverseSurface: "#0f172a",
  inverseOnSurface: "#ffffff",
  inversePrimary: "#5eead4",
  scrim: "rgba(15, 23, 42, 0.5)",
  ripple: "rgba(15, 23, 42, 0.1)",
  transparent: "transparent",
} as const;

export type ColorName = keyof typeof colors;

/** Each `text` colour has a contrast ratio of at least 4.5 on its `fill`. */
export const tones = {
  primary: { text: "#115e59", fill: "#ccfbf1" },
  success: { text: "#166534", fill: "#dcfce7" },
  warning: { text: "#92400e", fill: "#fef3c7" },
  error: { text: colors.error, fill: "#fee2e2" },
  info: { text: "#1d4ed8", fill: "#dbeafe" },
  neutral: { text: colors.bodyText, fill: "#eef2fb" },
  /** The neutral tone for the page background, on which the neutral fill is invisible. */
  neutralStrong: { text: colors.bodyText, fill: colors.surfaceVariant },
  solid: { text: colors.onPrimary, fill: colors.primary },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  highlight: [colors.primary, "#0b4f4a"],
  logo: ["#14a394", "#0d5c56"],
} as const;
