import { screen } from "@testing-library/react-native";

import type {
  BillingRequestCreate,
  MemberRead,
  UninvoicedJobRead,
} from "@/shared/api/schema.generated";
import { renderChecklist, toggleRow } from "@test/billing";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildBillingRequest, buildMember } from "@test/factories";
import { pressButton } from "@test/interactions";
import { buildErrorResponse, http, server } from "@test/server";

const SERVER_ERROR = "Something went wrong on our side.";

const lightingJob = buildUninvoicedJob({ title: "Lighting" });
const outletJob = buildUninvoicedJob({ title: "Outlets" });

/** Returns the bodies that the server receives. Its first `failureCount` answers are 503. */
function mockCreateRequest({ failureCount = 0 } = {}) {
  const bodies: BillingRequestCreate[] = [];
  server.use(
    http.post("/projects/{project_id}/billing-requests", async ({ request, response }) => {
      bodies.push(await request.json());
      return bodies.length <= failureCount
        ? response.untyped(buildErrorResponse(503, "database_unavailable"))
        : response(201).json(buildBillingRequest());
    }),
  );
  return bodies;
}

async function openDialog(jobs: UninvoicedJobRead[], members?: MemberRead[]) {
  const checklist = await renderChecklist(jobs, { members });
  await pressButton("Select all");
  await pressButton("Ask permission");
  return checklist;
}

it("sends the checked jobs after the confirmation", async () => {
  const bodies = mockCreateRequest();
  await openDialog([lightingJob, outletJob]);

  await pressButton("Send request");

  expect(await screen.findByText("Request sent")).toBeOnTheScreen();
  expect(bodies).toEqual([
    {
      id: expect.any(String),
      jobIds: [lightingJob.id, outletJob.id],
      jobVersions: { [lightingJob.id]: 1, [outletJob.id]: 1 },
    },
  ]);
});

it("leaves approved jobs out of the request", async () => {
  const bodies = mockCreateRequest();
  await openDialog([
    lightingJob,
    { ...outletJob, billingStatus: "approved", billingRequestId: buildBillingRequest().id },
  ]);
  await screen.findByText("1 job is already approved, so it is left out.");

  await pressButton("Send request");

  await screen.findByText("Request sent");
  expect(bodies[0]?.jobIds).toEqual([lightingJob.id]);
});

it("warns about a job that the customer rejected", async () => {
  await renderChecklist([{ ...lightingJob, acceptance: "rejected" }]);
  await toggleRow("Lighting");

  await pressButton("Ask permission");

  expect(await screen.findByText("Includes 1 job that the customer rejected.")).toBeOnTheScreen();
});

it("warns when every member is disabled", async () => {
  await openDialog([lightingJob], [buildMember({ notificationsEnabled: false })]);

  expect(await screen.findByText(/nobody will be alerted/)).toBeOnTheScreen();
});

it("says that an invitee sees the request on joining", async () => {
  await openDialog([lightingJob], [buildMember({ status: "invited", user: null })]);

  expect(await screen.findByText(/sees the request on joining/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send request" })).toBeOnTheScreen();
});

it("offers an invite instead of a request when nobody can approve", async () => {
  await openDialog([lightingJob], [buildMember({ canApprove: false })]);

  expect(await screen.findByRole("button", { name: "Invite a customer" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send request" })).not.toBeOnTheScreen();
});

it("reuses the id when the same jobs are sent again after a failure", async () => {
  const bodies = mockCreateRequest({ failureCount: 1 });
  await openDialog([lightingJob]);
  await pressButton("Send request");
  await screen.findByText(SERVER_ERROR);

  await pressButton("Send request");

  await screen.findByText("Request sent");
  expect(bodies[1]).toEqual(bodies[0]);
});

it("uses a new id for a later confirmation of the same jobs", async () => {
  const bodies = mockCreateRequest({ failureCount: 1 });
  await openDialog([lightingJob]);
  await pressButton("Send request");
  await screen.findByText(SERVER_ERROR);
  await pressButton("Cancel");
  await pressButton("Ask permission");

  await pressButton("Send request");

  await screen.findByText("Request sent");
  expect(bodies[1]?.id).not.toBe(bodies[0]?.id);
});

it("blocks the request when an amount changes while it is open", async () => {
  const { fireLiveUpdate } = await openDialog([lightingJob]);

  await fireLiveUpdate([{ ...lightingJob, amount: "900.00", version: 2 }]);

  expect(await screen.findByText(/A job has just changed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
});

it("confirms the changed amount after a review", async () => {
  const { fireLiveUpdate } = await openDialog([lightingJob]);
  await fireLiveUpdate([{ ...lightingJob, amount: "900.00", version: 2 }]);
  await pressButton("Review");

  await pressButton("Ask permission");

  expect(await screen.findByRole("button", { name: "Send request" })).toBeEnabled();
  expect(screen.getByText("€900.00")).toBeOnTheScreen();
});

it("sends the jobs that it shows, not fewer, after a live update", async () => {
  const bodies = mockCreateRequest();
  const { fireLiveUpdate } = await openDialog([lightingJob, outletJob]);
  await fireLiveUpdate([outletJob]);
  await screen.findByText("1 job selected", { includeHiddenElements: true });

  await pressButton("Send request");

  await screen.findByText("Request sent");
  expect(bodies[0]?.jobIds).toEqual([lightingJob.id, outletJob.id]);
});

it("returns to the checklist when the server refuses a job", async () => {
  server.use(
    http.post("/projects/{project_id}/billing-requests", () =>
      buildErrorResponse(409, "job_not_eligible"),
    ),
  );
  await openDialog([lightingJob]);

  await pressButton("Send request");

  expect(await screen.findByRole("checkbox", { name: /Lighting/ })).toBeOnTheScreen();
});
