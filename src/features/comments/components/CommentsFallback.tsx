import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { radii, sizes, spacing } from "@/shared/theme";
import { InlineNotice, RetryNotice, Skeleton, SkeletonBlock } from "@/shared/ui";

interface CommentsFallbackProps {
  query: UseInfiniteQueryResult;
}

const SKELETON_ROW_COUNT = 2;
const SKELETON_BUBBLE_HEIGHT = 58;

/** The offline, error or loading state of comments that are not in the cache. */
export function CommentsFallback({ query }: CommentsFallbackProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <InlineNotice icon="cloud-off" message={t("comments.offline")} />;

  if (query.isError) {
    return <RetryNotice message={t("comments.loadFailed")} onRetry={() => void query.refetch()} />;
  }

  // A new comment raises the job's count shortly before it reaches the list.
  if (query.isSuccess && !query.isFetching) return null;

  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.avatar} height={sizes.avatar} borderRadius={radii.pill} />
          <View style={styles.bubble}>
            <SkeletonBlock height={SKELETON_BUBBLE_HEIGHT} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  bubble: { flex: 1 },
});
