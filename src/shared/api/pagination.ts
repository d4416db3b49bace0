import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CursorPagination {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
}

/** The `useInfiniteQuery` options of every paged list. */
export const cursorPagination: CursorPagination = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For `onEndReached`. Waits for a running refetch, which `fetchNextPage` would discard. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
