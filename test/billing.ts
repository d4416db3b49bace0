import { randomUUID } from "node:crypto";

import { screen, userEvent } from "@testing-library/react-native";

import type {
  BillingRequestRead,
  BillingRequestState,
  MemberRead,
  UninvoicedJobRead,
} from "@/shared/api/schema.generated";

import {
  buildBillingRequest,
  buildMember,
  buildPage,
  buildProject,
  buildUser,
  CUSTOMER,
  PROVIDER,
} from "./factories";
import { mockProjects } from "./mockProjects";
import { firePushMessage, renderRegisteredApp } from "./notifications";
import { renderApp } from "./renderApp";
import { buildErrorResponse, http, server } from "./server";

const TIMESTAMP = "2027-01-04T09:00:00Z";

const LINES = [
  { title: "Kitchen pendant lights", amount: "320.00" },
  { title: "Three worktop sockets", amount: "180.00" },
  { title: "Video intercom", amount: "540.00" },
].map((line) => ({ ...line, jobId: randomUUID(), doneAt: TIMESTAMP, thumbnailAttachmentId: null }));

export const JOB_IDS = LINES.map((line) => line.jobId);

const ANSWER = { answeredAt: TIMESTAMP, answeredBy: CUSTOMER };
const FULL_APPROVAL = { ...ANSWER, approvedJobIds: JOB_IDS, approvedAmount: "1040.00" };

const FIELDS_BY_STATE: Record<BillingRequestState, Partial<BillingRequestRead>> = {
  pending: {},
  accepted: FULL_APPROVAL,
  modified: {
    ...ANSWER,
    approvedJobIds: JOB_IDS.slice(0, 2),
    heldJobIds: JOB_IDS.slice(0, 2),
    approvedAmount: "500.00",
  },
  rejected: { ...ANSWER, heldJobIds: [] },
  cancelled: { cancelledAt: TIMESTAMP, heldJobIds: [] },
  invoiced: { ...FULL_APPROVAL, invoiceId: randomUUID(), invoiceNumber: "2025/041" },
};

/** Builds a request for 1,040.00. A modified one leaves "Video intercom" for later. */
export function buildThreeJobRequest(
  state: BillingRequestState,
  overrides: Partial<BillingRequestRead> = {},
) {
  return buildBillingRequest({
    state,
    lines: LINES,
    requestedAmount: "1040.00",
    ...FIELDS_BY_STATE[state],
    ...overrides,
  });
}

export function buildUninvoicedJob(overrides: Partial<UninvoicedJobRead> = {}): UninvoicedJobRead {
  return {
    id: randomUUID(),
    title: "Replace the fuse box",
    amount: "680.00",
    doneAt: TIMESTAMP,
    acceptance: "pending",
    billingStatus: "eligible",
    billingRequestId: null,
    ...overrides,
  };
}

/** Serves each of `requests` by its id, and in the lists whose filters it matches. */
export function mockRequests(...requests: BillingRequestRead[]) {
  server.use(
    http.get("/billing-requests", ({ query, response }) => {
      const items = requests
        .filter(({ role }) => role === query.get("role"))
        .filter(({ state }) => query.getAll("state").includes(state))
        .filter(({ projectId }) => !query.has("projectId") || projectId === query.get("projectId"));
      return response(200).json(buildPage(items));
    }),
    http.get("/billing-requests/{request_id}", ({ params, response }) => {
      const request = requests.find(({ id }) => id === params.request_id);
      return request
        ? response(200).json(request)
        : response.untyped(buildErrorResponse(404, "not_found"));
    }),
  );
}

/** Opens a request from `buildThreeJobRequest` as the user of its `role`. */
export async function renderRequest(request: BillingRequestRead) {
  mockRequests(request);
  const services = await renderApp({
    path: `/billing-requests/${request.id}`,
    user: buildUser(request.role === "customer" ? CUSTOMER : PROVIDER),
  });
  await screen.findByText("Video intercom");
  return services;
}

export function mockUninvoicedJobs(jobs: UninvoicedJobRead[]) {
  server.use(
    http.get("/projects/{project_id}/uninvoiced-jobs", ({ response }) => response(200).json(jobs)),
  );
}

interface ChecklistOptions {
  members?: MemberRead[];
  billingRequestId?: string;
}

export async function renderChecklist(
  jobs: UninvoicedJobRead[],
  { members = [buildMember()], billingRequestId }: ChecklistOptions = {},
) {
  const project = buildProject();
  mockProjects(project);
  mockUninvoicedJobs(jobs);
  server.use(
    http.get("/projects/{project_id}/members", ({ response }) => response(200).json(members)),
  );
  const query = billingRequestId ? `?billingRequestId=${billingRequestId}` : "";
  const services = await renderRegisteredApp({ path: `/projects/${project.id}/checklist${query}` });
  // The link form hides the checklist from accessibility queries.
  await screen.findByText(/completed job|Nothing to invoice/, { includeHiddenElements: true });

  /** Replaces the jobs on the server, and sends the change frame. */
  async function fireLiveUpdate(updatedJobs: UninvoicedJobRead[]) {
    mockUninvoicedJobs(updatedJobs);
    await firePushMessage(services, { type: "change", projectId: project.id, jobId: null });
  }

  return { services, fireLiveUpdate };
}

export async function toggleJob(title: string) {
  await userEvent.press(await screen.findByRole("checkbox", { name: new RegExp(title) }));
}
