import type { QueryClient } from "@tanstack/react-query";

import type { paths, Role } from "./schema.generated";

type ListFilters<Path extends "/jobs" | "/billing-requests" | "/invoices"> = Omit<
  NonNullable<paths[Path]["get"]["parameters"]["query"]>,
  "cursor" | "limit"
>;

export type JobFilters = ListFilters<"/jobs">;
export type BillingRequestFilters = ListFilters<"/billing-requests">;
export type InvoiceFilters = ListFilters<"/invoices">;

interface QueryParameters {
  projectId?: string | null;
  jobId?: string;
  [name: string]: unknown;
}

export type AppQueryKey = readonly [resource: string, parameters: QueryParameters];

/** As a filter, a list key matches every list with at least its filters: `jobs({})` matches all. */
export const queryKeys = {
  currentUser: () => ["currentUser", {}] as const,
  totals: () => ["totals", {}] as const,
  projects: () => ["projects", {}] as const,
  project: (projectId: string) => ["project", { projectId }] as const,
  members: (projectId: string) => ["members", { projectId }] as const,
  jobs: (filters: JobFilters) => ["jobs", filters] as const,
  jobSummary: (filters: JobFilters) => ["jobSummary", filters] as const,
  job: (jobId: string) => ["job", { jobId }] as const,
  jobEvents: (jobId: string) => ["jobEvents", { jobId }] as const,
  jobNotifications: (jobId: string) => ["jobNotifications", { jobId }] as const,
  comments: (jobId: string) => ["comments", { jobId }] as const,
  uninvoicedJobs: (projectId: string) => ["uninvoicedJobs", { projectId }] as const,
  billingRequests: (filters: BillingRequestFilters) => ["billingRequests", filters] as const,
  billingRequest: (billingRequestId: string) => ["billingRequest", { billingRequestId }] as const,
  invoices: (filters: InvoiceFilters) => ["invoices", filters] as const,
  invoice: (invoiceId: string) => ["invoice", { invoiceId }] as const,
  eligibleProjects: () => ["eligibleProjects", {}] as const,
  waitingRequests: (role: Role) => ["waitingRequests", { role }] as const,
  invoiceMonths: (filters: { role: Role; projectId?: string }) =>
    ["invoiceMonths", filters] as const,
  lastLinkedInvoice: () => ["lastLinkedInvoice", {}] as const,
  notifications: () => ["notifications", {}] as const,
};

export interface ProjectChange {
  projectId: string;
  jobId?: string | null;
}

export function isAffectedByChange(
  [resource, parameters]: AppQueryKey,
  change: ProjectChange,
): boolean {
  if (resource === "currentUser") return false;
  if (parameters.projectId) return parameters.projectId === change.projectId;
  if (parameters.jobId && change.jobId) return parameters.jobId === change.jobId;
  return true;
}

/** Invalidates, once each, the queries that any of `changes` can affect. */
export function invalidateChangedQueries(
  queryClient: QueryClient,
  changes: readonly ProjectChange[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => changes.some((change) => isAffectedByChange(query.queryKey, change)),
  });
}
