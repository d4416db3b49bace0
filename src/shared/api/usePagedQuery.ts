import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  replaceEqualDeep,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { getPageSize, isPagedData, mergePages, type Page } from "./pagination";
import type { AppQueryKey } from "./queryKeys";

type Cursor = string | undefined;

interface PagedQueryOptions<ResponsePage, Data> extends Pick<
  UseInfiniteQueryOptions<ResponsePage, Error, Data, AppQueryKey, Cursor>,
  "queryKey" | "enabled" | "placeholderData"
> {
  fetchPage: (paging: { cursor?: string; limit?: number }) => Promise<ResponsePage>;
  select: (data: InfiniteData<ResponsePage>) => Data;
  /** Loads this many items without scrolling. `select` must return the array of items. */
  minItemCount?: number;
  /** By default `minItemCount`, or else the server's page size. */
  pageSize?: number;
}

function mergeAndShareData(oldData: unknown, newData: unknown): unknown {
  return replaceEqualDeep(oldData, isPagedData(newData) ? mergePages(newData) : newData);
}

/** Like `useScreenQuery`, for a list. A refetch makes one call per `MAX_PAGE_SIZE` loaded items. */
export function usePagedQuery<ResponsePage extends Page<unknown>, Data>({
  fetchPage,
  minItemCount = 0,
  pageSize = minItemCount,
  ...options
}: PagedQueryOptions<ResponsePage, Data>): UseInfiniteQueryResult<Data> {
  const query = useInfiniteQuery<ResponsePage, Error, Data, AppQueryKey, Cursor>({
    ...options,
    subscribed: useIsFocused(),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    queryFn: ({ client, queryKey, pageParam: cursor }) =>
      fetchPage({
        cursor,
        limit: getPageSize(client.getQueryData(queryKey), cursor, pageSize),
      }),
    structuralSharing: mergeAndShareData,
  });

  const { data, fetchNextPage } = query;
  const hasTooFewItems = Array.isArray(data) && data.length < minItemCount;
  const shouldLoadNextPage =
    hasTooFewItems && query.hasNextPage && query.isSuccess && query.fetchStatus === "idle";
  useEffect(() => {
    if (shouldLoadNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldLoadNextPage, fetchNextPage]);

  return query;
}
