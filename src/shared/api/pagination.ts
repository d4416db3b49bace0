import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "./limits.generated";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === "object" && data !== null && "pages" in data;
}

/** Replaces the items of each page with the result of `getItems`. */
export function updateItems<Item, ItemPage extends Page<Item>>(
  list: InfiniteData<ItemPage>,
  getItems: (items: Item[], pageIndex: number) => Item[],
): InfiniteData<ItemPage> {
  const pages = list.pages.map((page, index) => ({ ...page, items: getItems(page.items, index) }));
  return { ...list, pages };
}

/** Joins adjacent pages that one call can return, because a refetch makes one call per page. */
export function mergePages<Item>(list: InfiniteData<Page<Item>>): InfiniteData<Page<Item>> {
  const mergedList: InfiniteData<Page<Item>> = { pages: [], pageParams: [] };
  list.pages.forEach((page, index) => {
    const previousPage = mergedList.pages.at(-1);
    if (previousPage && previousPage.items.length + page.items.length <= MAX_PAGE_SIZE) {
      previousPage.items = [...previousPage.items, ...page.items];
      previousPage.nextCursor = page.nextCursor;
    } else {
      mergedList.pages.push({ ...page });
      mergedList.pageParams.push(list.pageParams[index]);
    }
  });
  return mergedList;
}

/**
 * Returns the `limit` of the call at `cursor`, or undefined for the server's default. A refetch
 * asks for as many items as `cachedList` holds, so that the list does not shrink.
 */
export function getPageSize(
  cachedList: InfiniteData<Page<unknown>> | undefined,
  cursor: string | undefined,
  minPageSize: number,
): number | undefined {
  const isNextPage = Boolean(cursor) && cursor === cachedList?.pages.at(-1)?.nextCursor;
  const refetchedCount = cachedList && !isNextPage ? flattenPages(cachedList).length : 0;
  const pageCount = Math.ceil(Math.max(refetchedCount, minPageSize) / DEFAULT_PAGE_SIZE);
  return pageCount > 1 ? Math.min(pageCount * DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE) : undefined;
}

/**
 * Replaces the start of a newest-first list with `newestPage`. The older items stay, unless
 * `newestPage` does not reach them: items in between would then be missing.
 */
export function replaceNewestItems<Item extends { id: string }>(
  list: InfiniteData<Page<Item>>,
  newestPage: Page<Item>,
): InfiniteData<Page<Item>> {
  const [firstPage, ...olderPages] = list.pages;
  const lastNewId = newestPage.items.at(-1)?.id;
  const overlapIndex = firstPage?.items.findIndex(({ id }) => id === lastNewId) ?? -1;
  if (!firstPage || overlapIndex === -1 || newestPage.nextCursor === null) {
    return { pages: [newestPage], pageParams: list.pageParams.slice(0, 1) };
  }
  const items = [...newestPage.items, ...firstPage.items.slice(overlapIndex + 1)];
  return { ...list, pages: [{ ...firstPage, items }, ...olderPages] };
}

/**
 * Like `fetchNextPage`, whose fetch an overlapping refetch would replace. It waits for a running
 * refetch, and requests the page again if a later one left the data unchanged.
 */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) return;
  const { data } = query.isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  if (result.isSuccess && result.data === data) await loadNextPage(result);
}
