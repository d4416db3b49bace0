import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { AppQueryKey } from "./queryKeys";

export interface CachedItem<Item> {
  item: Item;
  fetchedAt: number;
}

/** Returns the most recently fetched copy of `itemId` in the cached lists that match `listKey`. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: AppQueryKey,
  itemId: string,
): CachedItem<Item> | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey: listKey });
  const copies = lists.flatMap(([queryKey, list]) => {
    const item = list?.pages.flatMap((page) => page.items).find(({ id }) => id === itemId);
    const fetchedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return item ? [{ item, fetchedAt }] : [];
  });
  return copies.sort((first, second) => second.fetchedAt - first.fetchedAt)[0];
}
