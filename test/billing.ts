import { screen } from "@testing-library/react-native";

import type {
  BillingRequestRead,
  MemberRead,
  UninvoicedJobRead,
} from "@/shared/api/schema.generated";
import { sumAmounts } from "@/shared/utils/amounts";

import { buildMember, buildPage, buildProject, buildUser, CUSTOMER, PROVIDER } from "./factories";
import { pressElement } from "./interactions";
import { mockProjects } from "./mockProjects";
import { fireProjectChange, renderRegisteredApp } from "./notifications";
import { renderApp } from "./renderApp";
import { buildErrorResponse, http, server } from "./server";

function omitLines(request: BillingRequestRead): BillingRequestRead {
  const approvedJobIds = request.approvedJobIds && [];
  return { ...request, lines: [], requestedJobIds: [], approvedJobIds, heldJobIds: [] };
}

/** Serves each of `requests` by its id, and in the lists whose filters it matches. */
export function mockRequests(...requests: BillingRequestRead[]) {
  server.use(
    http.get("/billing-requests", ({ query, response }) => {
      const items = requests
        .filter(({ role }) => role === query.get("role"))
        .filter(({ state }) => query.getAll("state").includes(state))
        .filter(({ projectId }) => !query.has("projectId") || projectId === query.get("projectId"));
      return response(200).json(
        buildPage(query.get("includeLines") === "false" ? items.map(omitLines) : items),
      );
    }),
    http.get("/billing-requests/waiting", ({ query, response }) => {
      const items = requests.filter(
        ({ role, state }) => role === query.get("role") && state === "pending",
      );
      return response(200).json({
        requestCount: items.length,
        projectCount: new Set(items.map(({ projectId }) => projectId)).size,
        amount: sumAmounts(items.map(({ requestedAmount }) => requestedAmount)),
        grossAmount: null,
        oldestRequests: items.slice(0, 3).map(omitLines),
      });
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
  await screen.findByText(request.projectName);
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
  const project = buildProject({ hasApprover: members.some((member) => member.canApprove) });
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
    await fireProjectChange(services, project.id);
  }

  return { services, fireLiveUpdate };
}

export async function toggleRow(title: string) {
  await pressElement(await screen.findByRole("checkbox", { name: new RegExp(title) }));
}
