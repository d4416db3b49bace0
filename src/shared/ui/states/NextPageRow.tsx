import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/useIsOnline";
import { spacing } from "@/shared/theme";

import { InlineNotice } from "./InlineNotice";
import { RetryNotice } from "./RetryNotice";
import { Spinner } from "../base/Spinner";
import { TextButton } from "../buttons/TextButton";

interface NextPageRowProps {
  query: Pick<UseInfiniteQueryResult, "hasNextPage" | "isFetching" | "isError" | "fetchNextPage">;
}

/** The footer of a paged list. It is empty only at the real end of the list. */
export function NextPageRow({ query }: NextPageRowProps): ReactElement | null {
  if (!query.hasNextPage) return null;

  return (
    <View style={styles.row}>
      <NextPageStatus query={query} />
    </View>
  );
}

function NextPageStatus({ query }: NextPageRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isFetching, isError } = query;

  function fetchNextPage(): void {
    void query.fetchNextPage();
  }

  if (!isOnline) {
    return <InlineNotice tone="neutralStrong" icon="cloud-off" message={t("ui.nextPageOffline")} />;
  }
  if (isFetching) return <Spinner />;
  // A refetch after a failed page clears the error, and the list does not report its end again.
  if (!isError) return <TextButton inline label={t("ui.loadMore")} onPress={fetchNextPage} />;

  return <RetryNotice message={t("ui.nextPageFailed")} onRetry={fetchNextPage} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.page },
});
