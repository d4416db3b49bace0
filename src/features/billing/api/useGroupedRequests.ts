import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import type { ProjectScope } from "@/features/invoices/api/invoiceQueries";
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
  /** The query whose next page continues the list. */
  pagedQuery: UseInfiniteQueryResult<BillingRequestRead[]>;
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
  current: BillingRequestRead[],
  earlier: BillingRequestRead[],
): GroupedRequest[] {
  // The two queries refetch independently, so for a moment a request can be in both results.
  const currentIds = new Set(current.map((request) => request.id));
  const earlierRequests = earlier.filter((request) => !currentIds.has(request.id));
  const pendingRequests = current.filter((request) => request.state === "pending");
  return [
    ...assignGroup("ready", current.filter(isReadyToInvoice)),
    ...assignGroup(
      "waitingForUser",
      // The oldest comes first, as on Home.
      pendingRequests.filter((request) => request.canApprove).reverse(),
    ),
    ...assignGroup(
      "waitingForCustomer",
      pendingRequests.filter((request) => !request.canApprove),
    ),
    ...assignGroup("earlier", earlierRequests),
  ];
}

/** Lists every request that is still in progress, followed by the pages of earlier ones. */
export function useGroupedRequests(scope: ProjectScope): GroupedRequests {
  const states = STATES_BY_ROLE[scope.role];
  // Any page of the current requests can hold one for the first group, so all pages are loaded.
  const currentQuery = useBillingRequestsQuery(
    { ...scope, state: states.current },
    { minItemCount: Infinity },
  );
  const earlierQuery = useBillingRequestsQuery({ ...scope, state: states.earlier });

  return {
    items:
      currentQuery.data && earlierQuery.data && groupRequests(currentQuery.data, earlierQuery.data),
    status: {
      error: currentQuery.error ?? earlierQuery.error,
      isPaused: currentQuery.isPaused || earlierQuery.isPaused,
      refetch: () => Promise.all([currentQuery.refetch(), earlierQuery.refetch()]),
    },
    pagedQuery: currentQuery.hasNextPage ? currentQuery : earlierQuery,
  };
}
