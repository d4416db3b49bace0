import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/shared/theme";

/** Returns the padding that keeps a bottom bar's content clear of the system navigation area. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return Math.max(insets.bottom + spacing.tiny, spacing.page);
}
