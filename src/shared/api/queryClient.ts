import {
  MutationCache,
  noop,
  QueryCache,
  QueryClient,
  type QueryState,
} from "@tanstack/react-query";

import { dismissToast, hasToastAction } from "@/shared/toast/toastStore";

import { type ApiErrorCode, hasErrorCode, isGoneError, isTransientError } from "./ApiError";
import { type ErrorHandlerOptions, handleFailedCall } from "./errorHandler";
import { listQueryJobs, reconcileJobs, removeListedJob } from "./jobCache";
import type { AppQueryKey } from "./queryKeys";

// Change frames invalidate queries, so a screen that mounts need not refetch recent data.
const STALE_TIME_MS = 30_000;
const QUERY_RETRY_COUNT = 1;
const QUERY_RETRY_DELAY_MS = 300;
const UNREACHABLE_REFETCH_INTERVAL_MS = 10_000;

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: AppQueryKey;
    mutationMeta: {
      /** Codes that the screen shows itself, for example under a field. */
      handledErrorCodes?: ApiErrorCode[];
      /** By default a successful mutation refreshes the cache. */
      skipInvalidation?: boolean;
    };
  }
}

interface QueryClientOptions extends ErrorHandlerOptions {
  /** Called after a successful mutation, unless it has `skipInvalidation`. */
  onMutationSuccess?: () => void;
}

/** Polls a query that got no response. A failed next page has its own Retry row instead. */
function getRefetchIntervalMs({ error, fetchMeta }: QueryState): number | false {
  const shouldPoll = hasErrorCode(error, "network_error") && !fetchMeta?.fetchMore;
  return shouldPoll && UNREACHABLE_REFETCH_INTERVAL_MS;
}

export function createQueryClient(options: QueryClientOptions): QueryClient {
  const queryCache = new QueryCache({
    onSuccess: (_data, { queryKey }) =>
      reconcileJobs(queryClient, listQueryJobs(queryClient, queryKey)),
    onError: (error, query) => {
      if (isGoneError(error)) {
        const [, { jobId }] = query.queryKey;
        if (jobId) removeListedJob(queryClient, jobId);
        query.setState({ data: undefined });
      }
      // Without data the screen shows the error, and the offline banner covers a network error.
      const isShownByScreen =
        query.state.data === undefined || hasErrorCode(error, "network_error");
      handleFailedCall(queryClient, options, {
        error,
        // This Retry only refetches, so it must not replace that of a failed write.
        isSilent: isShownByScreen || hasToastAction(),
        retry: () => void queryClient.refetchQueries({ type: "active" }),
      });
    },
  });

  const mutationCache = new MutationCache({
    // The error of an earlier attempt must not stay on screen during a new one.
    onMutate: (_variables, mutation) => {
      if (!mutation.meta?.skipInvalidation) dismissToast();
    },
    onSuccess: (_data, _variables, _onMutateResult, mutation) => {
      if (!mutation.meta?.skipInvalidation) options.onMutationSuccess?.();
    },
    onError: (error, variables, _onMutateResult, mutation) => {
      handleFailedCall(queryClient, options, {
        error,
        isSilent: hasErrorCode(error, ...(mutation.meta?.handledErrorCodes ?? [])),
        // A failed retry reaches this callback again, so its rejection needs no handling.
        retry: () => void mutation.execute(variables).catch(noop),
      });
    },
  });

  const queryClient: QueryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Visited screens stay readable offline. The persister bounds what survives a restart.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < QUERY_RETRY_COUNT && isTransientError(error),
        retryDelay: QUERY_RETRY_DELAY_MS,
        refetchInterval: ({ state }) => getRefetchIntervalMs(state),
        refetchOnWindowFocus: "always",
        refetchOnReconnect: "always",
      },
      // Offline, a mutation fails at once instead of waiting for a connection.
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}
