// Arranges billing data through the real API.
import { unwrapResponse } from "@/shared/api/client";
import type { BillingRequestRead, ProjectCreate, ProjectRead } from "@/shared/api/schema.generated";

import { type Account, createJob, createProject, inviteMember } from "./api";

export function rejectBillingRequest(
  customer: Account,
  request: BillingRequestRead,
  reason?: string,
) {
  const params = { path: { request_id: request.id } };
  return unwrapResponse(
    customer.api.POST("/billing-requests/{request_id}/reject", { params, body: { reason } }),
  );
}

export function cancelBillingRequest(provider: Account, request: BillingRequestRead) {
  const params = { path: { request_id: request.id } };
  return unwrapResponse(provider.api.POST("/billing-requests/{request_id}/cancel", { params }));
}

export function createDoneJob(
  provider: Account,
  project: ProjectRead,
  title: string,
  amount: string | null,
) {
  return createJob(provider, project, { title, amount, status: "done" });
}

/** Creates a project in which `customer` is active. */
export async function createSharedProject(
  provider: Account,
  customer: Account,
  fields: Partial<ProjectCreate>,
) {
  const project = await createProject(provider, fields);
  await inviteMember(provider, project, customer.user.email);
  return project;
}
