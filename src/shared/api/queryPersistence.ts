import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, Query } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";

import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";

import { isPagedData } from "./pagination";

/** Raise this when the shape of a cached response or a query key changes. */
const CACHE_VERSION = 2;
// An AsyncStorage entry holds about 2 MB on Android, and a UTF-16 unit takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 650_000;
// A merged page holds up to 100 items.
const MAX_PERSISTED_PAGE_COUNT = 2;

type DehydratedQuery = DehydratedState["queries"][number];

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function shouldPersistQuery({ queryKey: [, parameters], state }: Query): boolean {
  const isSearch = Boolean(parameters.query);
  return state.data !== undefined && !isSearch;
}

/** Keeps the last good data of a query, marked stale because change frames are missed meanwhile. */
function buildPersistedQuery(query: DehydratedQuery): DehydratedQuery {
  const state: DehydratedQuery["state"] = {
    ...query.state,
    data: truncatePages(query.state.data),
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Serializes the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(buildPersistedQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** `signal` is the session's: a throttled write must not restore the cache after sign-out. */
export function createPersistOptions(
  userId: string,
  signal: AbortSignal,
): PersistQueryClientProviderProps["persistOptions"] {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        if (!signal.aborted) await AsyncStorage.setItem(key, value);
      },
    },
  });

  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
