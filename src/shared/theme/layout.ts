export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  /** Page margin and card padding. */
  page: 16,
  large: 24,
} as const;

export const radii = {
  /** Header, footer, tab bar, sheet and dialog. */
  bar: 26,
  highlight: 24,
  card: 20,
  button: 18,
  input: 16,
  /** Icon box and photo. */
  box: 14,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 52,
  iconBox: 42,
  avatar: 36,
  fab: 60,
  /** From the top of the safe area to below a header's Back or Close button. */
  headerArea: 84,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: "0 2px 6px rgba(15, 23, 42, 0.04)",
  header: "0 6px 18px rgba(15, 23, 42, 0.07)",
  footer: "0 -6px 18px rgba(15, 23, 42, 0.07)",
  segment: "0 1px 3px rgba(15, 23, 42, 0.14)",
  floating: "0 8px 18px rgba(11, 79, 74, 0.3)",
} as const;

export const DISABLED_OPACITY = 0.45;

export const TRANSITION_DURATION_MS = 200;
