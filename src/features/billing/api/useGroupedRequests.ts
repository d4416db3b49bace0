import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import type { BillingRequestRead, BillingRequestState, Role } from "@/shared/api/schema.generated";

import { useBillingRequestsQuery } from "./billingQueries";
import { isReadyToInvoice } from "../requestRules";

export interface GroupedRequest {
  group: "ready" | "waitingForCustomer" | "waitingForUser" | "earlier";
  request: BillingRequestRead;
}

interface GroupedRequests {
  /** Undefined until both queries have data. */
  items: GroupedRequest[] | undefined;
  status: { error: Error | null; isPaused: boolean; refetch: () => Promise<unknown> };
  earlierQuery: UseInfiniteQueryResult<BillingRequestRead[]>;
}

const STATES_BY_ROLE: Record<Role, Record<"current" | "earlier", BillingRequestState[]>> = {
  provider: {
    current: ["accepted", "modified", "pending"],
    earlier: ["rejected", "cancelled", "invoiced"],
  },
  customer: {
    current: ["pending"],
    earlier: ["accepted", "modified", "rejected", "cancelled", "invoiced"],
  },
};

function assignGroup(
  group: GroupedRequest["group"],
  requests: BillingRequestRead[],
): GroupedRequest[] {
  return requests.map((request) => ({ group, request }));
}

function groupRequests(
  role: Role,
  current: BillingRequestRead[],
  earlier: BillingRequestRead[],
): GroupedRequest[] {
  // The two queries refetch independently, so for a moment a request can be in both results.
  const currentIds = new Set(current.map((request) => request.id));
  const earlierRequests = earlier.filter((request) => !currentIds.has(request.id));
  const pendingRequests = current.filter((request) => request.state === "pending");
  return [
    ...assignGroup("ready", current.filter(isReadyToInvoice)),
    ...assignGroup(role === "provider" ? "waitingForCustomer" : "waitingForUser", pendingRequests),
    ...assignGroup("earlier", earlierRequests),
  ];
}

/** Lists every request that is still in progress, followed by the pages of earlier ones. */
export function useGroupedRequests(filters: { role: Role; projectId?: string }): GroupedRequests {
  const states = STATES_BY_ROLE[filters.role];
  const currentQuery = useBillingRequestsQuery({ ...filters, state: states.current });
  const earlierQuery = useBillingRequestsQuery({ ...filters, state: states.earlier });

  // Any page of the current requests can hold one for the first group, so all pages are loaded.
  const { data: currentRequests, hasNextPage, isFetching, isError, fetchNextPage } = currentQuery;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [currentRequests, hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    items:
      currentRequests &&
      earlierQuery.data &&
      groupRequests(filters.role, currentRequests, earlierQuery.data),
    status: {
      error: currentQuery.error ?? earlierQuery.error,
      isPaused: currentQuery.isPaused || earlierQuery.isPaused,
      refetch: () => Promise.all([currentQuery.refetch(), earlierQuery.refetch()]),
    },
    earlierQuery,
  };
}
