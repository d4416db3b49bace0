import { InfiniteQueryObserver, noop, QueryClient } from "@tanstack/react-query";

import {
  flattenPages,
  getPageSize,
  loadNextPage,
  mergePages,
  replaceNewestItems,
} from "./pagination";
import { queryKeys } from "./queryKeys";

/** Items with the ids from `firstId`, and a cursor that names the next id. */
function buildRange(firstId: number, count: number) {
  const items = Array.from({ length: count }, (_, index) => ({ id: String(firstId + index) }));
  return { items, nextCursor: `from-${firstId + count}` };
}

function buildList(...pages: ReturnType<typeof buildRange>[]) {
  const cursors = pages.slice(0, -1).map(({ nextCursor }) => nextCursor);
  return { pages, pageParams: [undefined, ...cursors] };
}

it("mergePages joins pages up to the size that one call can return", () => {
  const list = buildList(buildRange(0, 80), buildRange(80, 20), buildRange(100, 20));

  expect(mergePages(list)).toEqual(buildList(buildRange(0, 100), buildRange(100, 20)));
});

it.each([
  { call: "a refetch of 20", loadedCount: 20, cursor: undefined, expected: undefined },
  { call: "a refetch of 45", loadedCount: 45, cursor: undefined, expected: 60 },
  { call: "a refetch of 300", loadedCount: 300, cursor: "from-100", expected: 100 },
  { call: "the page after 60", loadedCount: 60, cursor: "from-60", expected: undefined },
])("getPageSize is $expected for $call items", ({ loadedCount, cursor, expected }) => {
  expect(getPageSize(buildList(buildRange(0, loadedCount)), cursor, 0)).toBe(expected);
});

it("getPageSize limits minPageSize to what the server allows", () => {
  expect(getPageSize(undefined, undefined, 200)).toBe(100);
});

it("replaceNewestItems adds new items and keeps all loaded pages", () => {
  const list = buildList(buildRange(2, 100), buildRange(102, 20));

  const newList = replaceNewestItems(list, buildRange(0, 20));

  expect(flattenPages(newList)).toEqual(buildRange(0, 122).items);
});

it("replaceNewestItems leaves no gap when more than a page of items is new", () => {
  const newestPage = buildRange(0, 20);

  const newList = replaceNewestItems(buildList(buildRange(25, 20)), newestPage);

  expect(newList).toEqual(buildList(newestPage));
});

describe("loadNextPage", () => {
  async function createLoadedQuery() {
    const fetchPage = jest.fn(async (firstId: number) => buildRange(firstId, 20));
    const observer = new InfiniteQueryObserver(new QueryClient(), {
      queryKey: queryKeys.jobs({}),
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      select: flattenPages<{ id: string }>,
      retry: false,
      initialPageParam: 0,
      getNextPageParam: (_lastPage, pages) => pages.length * 20,
    });
    observer.subscribe(noop);
    const query = await observer.fetchNextPage();
    return {
      observer,
      query,
      fetchPage,
      countItems: () => observer.getCurrentResult().data?.length,
    };
  }

  it("loads a page after a running refetch that changes the data", async () => {
    const { observer, fetchPage, countItems } = await createLoadedQuery();
    fetchPage.mockResolvedValueOnce(buildRange(1, 20));
    void observer.refetch();

    await loadNextPage(observer.getCurrentResult());

    expect(countItems()).toBe(40);
  });

  it("loads a page during a refetch that started after the last render", async () => {
    const { query, countItems } = await createLoadedQuery();
    void query.refetch();

    await loadNextPage(query);

    expect(countItems()).toBe(40);
  });

  it("loads a page whose first fetch is cancelled by a refetch", async () => {
    const { query, countItems } = await createLoadedQuery();

    await Promise.all([loadNextPage(query), query.refetch()]);

    expect(countItems()).toBe(40);
  });

  it("does not fetch a failed page again", async () => {
    const { query, fetchPage, countItems } = await createLoadedQuery();
    fetchPage.mockRejectedValueOnce(new Error("status=500"));

    await loadNextPage(query);

    expect(countItems()).toBe(20);
  });
});
