import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { colors } from "@/shared/theme";

/** On Android, ScrollView clones its `refreshControl` with its own `style` and `children`. */
interface PullToRefreshProps extends Pick<RefreshControlProps, "style" | "children"> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` whose spinner shows for a pull only, never for a background refetch. */
export function PullToRefresh({ onRefresh, ...scrollViewProps }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...scrollViewProps}
      // An offline refetch is paused, and its promise settles only after reconnecting.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
