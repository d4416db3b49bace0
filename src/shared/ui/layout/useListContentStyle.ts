import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/shared/theme";

/** Returns the page margins as a `contentContainerStyle`. `hasFab` adds room for that button. */
export function useListContentStyle({ hasFab = false }: { hasFab?: boolean } = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  const fabHeight = hasFab ? sizes.fab + spacing.page : 0;
  const paddingBottom = insets.bottom + spacing.page + fabHeight;

  return useMemo(
    () => ({ paddingHorizontal: spacing.page, paddingTop: spacing.tiny, paddingBottom }),
    [paddingBottom],
  );
}
