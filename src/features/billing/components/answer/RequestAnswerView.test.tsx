import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { HttpResponse } from "msw";

import type { BillingRequestRead, BillingRequestState } from "@/shared/api/schema.generated";
import { mockRequests, renderRequest, toggleRow } from "@test/billing";
import { buildThreeJobRequest, JOB_IDS } from "@test/billingFactories";
import { buildJob, buildUser, CUSTOMER } from "@test/factories";
import type { FakeServices } from "@test/fakes/createFakeServices";
import { fillField, pressButton } from "@test/interactions";
import { fireProjectChange } from "@test/notifications";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-haptics");

const APPROVE_PATH = "/billing-requests/{request_id}/approve";
const REJECT_PATH = "/billing-requests/{request_id}/reject";

const pendingRequest = buildThreeJobRequest("pending", { role: "customer" });

function buildAnsweredRequest(
  state: BillingRequestState,
  overrides: Partial<BillingRequestRead> = {},
) {
  return buildThreeJobRequest(state, { id: pendingRequest.id, role: "customer", ...overrides });
}

/** Returns the bodies that the server receives. The request then reads as `state`. */
function mockAnswer(path: typeof APPROVE_PATH | typeof REJECT_PATH, state: BillingRequestState) {
  const bodies: unknown[] = [];
  const answeredRequest = buildAnsweredRequest(state);
  server.use(
    http.post(path, async ({ request, response }) => {
      bodies.push(await request.json());
      mockRequests(answeredRequest);
      return response(200).json(answeredRequest);
    }),
  );
  return bodies;
}

function enterReason(reason: string) {
  return fillField("Reason (optional)", reason);
}

it("starts with every job checked", async () => {
  await renderRequest(pendingRequest);

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3);
  expect(screen.getByText("€1,040.00")).toBeOnTheScreen();
});

it("approves all jobs at the versions that it shows", async () => {
  const bodies = mockAnswer(APPROVE_PATH, "accepted");
  await renderRequest(pendingRequest);

  await pressButton("Accept all");
  await pressButton("Approve");

  expect(await screen.findByText("Approved in full")).toBeOnTheScreen();
  expect(bodies).toEqual([
    { jobIds: JOB_IDS, jobVersions: Object.fromEntries(JOB_IDS.map((id) => [id, 1])) },
  ]);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("confirms the total with VAT", async () => {
  await renderRequest({ ...pendingRequest, vatRate: "22.00" });

  await pressButton("Accept all");

  expect(await screen.findByText("3 jobs · €1,040.00 + 22% VAT")).toBeOnTheScreen();
  expect(screen.getByText("€1,268.80")).toBeOnTheScreen();
});

it("splits the sum when a job is unchecked", async () => {
  await renderRequest(pendingRequest);

  await toggleRow("Video intercom");

  expect(screen.getByText("2 of 3 jobs")).toBeOnTheScreen();
  expect(screen.getByText("€500.00")).toBeOnTheScreen();
  expect(screen.getByText("Before VAT · €540.00 later")).toBeOnTheScreen();
});

it("keeps the selection during a visit to a row's job", async () => {
  const job = buildJob({ id: JOB_IDS[0], role: "customer", description: "Three brass pendants" });
  server.use(http.get("/jobs/{job_id}", ({ response }) => response(200).json(job)));
  await renderRequest(pendingRequest);
  await toggleRow("Video intercom");

  await pressButton(/Kitchen pendant lights/);
  await screen.findByText("Three brass pendants");
  await pressButton("Back");

  expect(await screen.findByRole("checkbox", { name: /Video intercom/ })).not.toBeChecked();
  expect(screen.getByRole("checkbox", { name: /Kitchen pendant lights/ })).toBeChecked();
});

it("asks for the reason in the confirmation of a reduced list", async () => {
  const bodies = mockAnswer(APPROVE_PATH, "modified");
  await renderRequest(pendingRequest);
  await toggleRow("Video intercom");
  await pressButton("Send reduced list");
  await enterReason(" In February ");

  await pressButton("Send");

  expect(await screen.findByText("Answer sent to Marco Ferri")).toBeOnTheScreen();
  expect(bodies).toMatchObject([{ jobIds: JOB_IDS.slice(0, 2), reason: "In February" }]);
});

it("disables the main button when no job is checked", async () => {
  await renderRequest(pendingRequest);

  for (const line of pendingRequest.lines) await toggleRow(line.title);

  expect(screen.getByRole("button", { name: "Send reduced list" })).toBeDisabled();
  expect(screen.getByText("Check at least one job, or reject the request.")).toBeOnTheScreen();
});

describe("with a reason in the Reject dialog", () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderRequest(pendingRequest);
    await pressButton("Reject");
    await enterReason("Too dear");
  });

  it("rejects the request", async () => {
    const bodies = mockAnswer(REJECT_PATH, "rejected");

    await pressButton("Reject request");

    expect(await screen.findByText("Request rejected")).toBeOnTheScreen();
    expect(bodies).toEqual([{ reason: "Too dear" }]);
  });

  it("refuses a reason over 500 characters", async () => {
    await enterReason("x".repeat(501));

    await pressButton("Reject request");

    expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
  });

  it("says that the first reason was already sent after a lost response", async () => {
    server.use(http.post(REJECT_PATH, ({ response }) => response.untyped(HttpResponse.error())));
    await pressButton("Reject request");
    await screen.findByText("We couldn’t reach the server.");
    await enterReason("Too dear, and too late");
    mockRequests(buildAnsweredRequest("rejected", { reason: "Too dear" }));
    server.use(http.post(REJECT_PATH, () => buildErrorResponse(409, "invalid_state")));

    await pressButton("Reject request");

    expect(await screen.findByText(/^Your first answer was already sent/)).toBeOnTheScreen();
    expect(await screen.findByText("“Too dear”")).toBeOnTheScreen();
  });

  it("ignores it in a full approval, even when it is too long", async () => {
    const bodies = mockAnswer(APPROVE_PATH, "accepted");
    await enterReason("x".repeat(501));
    await pressButton("Close");
    await pressButton("Accept all");

    await pressButton("Approve");

    await screen.findByText("Approved in full");
    expect(bodies[0]).not.toHaveProperty("reason");
  });

  it("confirms the rejection although its first response is lost", async () => {
    mockAnswer(REJECT_PATH, "rejected");
    server.use(
      http.post(REJECT_PATH, ({ response }) => response.untyped(HttpResponse.error()), {
        once: true,
      }),
    );

    await pressButton("Reject request");

    expect(await screen.findByText("Answer sent to Marco Ferri")).toBeOnTheScreen();
  });

  it("keeps it in view when the request turns out to be answered", async () => {
    mockRequests(buildAnsweredRequest("rejected", { reason: "No" }));

    await fireProjectChange(services, pendingRequest.projectId);

    expect(await screen.findByText(/^Your first answer had already arrived/)).toBeOnTheScreen();
    expect(screen.getByText("“Too dear”")).toBeOnTheScreen();
  });

  it("keeps it across a restart", async () => {
    await restartApp(services, `/billing-requests/${pendingRequest.id}`);

    await pressButton("Reject");

    expect(await screen.findByDisplayValue("Too dear")).toBeOnTheScreen();
  });
});

it("shows the earlier answer of another customer", async () => {
  const answeredBy = { id: "other-customer", displayName: "Paolo Conti" };
  await renderRequest(pendingRequest);
  mockRequests(buildAnsweredRequest("rejected", { answeredBy }));
  server.use(http.post(APPROVE_PATH, () => buildErrorResponse(409, "invalid_state")));
  await pressButton("Accept all");

  await pressButton("Approve");

  expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
  expect(await screen.findByText("Paolo Conti rejected the request")).toBeOnTheScreen();
});

it("returns to the lines when a job changed during the confirmation", async () => {
  server.use(http.post(APPROVE_PATH, () => buildErrorResponse(409, "version_conflict")));
  await renderRequest(pendingRequest);
  await pressButton("Accept all");

  await pressButton("Approve");

  expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
  expect(await screen.findAllByRole("checkbox")).toHaveLength(3);
});

it("offers no answer to a customer who cannot approve", async () => {
  await renderRequest({ ...pendingRequest, canApprove: false });

  expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Accept|Reject|Remind|Share/ }),
  ).not.toBeOnTheScreen();
});

it("disables both answers while offline", async () => {
  const services = await renderRequest(pendingRequest);

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Accept all" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reject" })).toBeDisabled();
});

it("tells a removed customer that they are no longer a member", async () => {
  server.use(
    http.get("/billing-requests/{request_id}", ({ response }) =>
      response.untyped(buildErrorResponse(403, "membership_removed")),
    ),
  );

  await renderApp({ path: `/billing-requests/${pendingRequest.id}`, user: buildUser(CUSTOMER) });

  expect(await screen.findByText("No longer a member")).toBeOnTheScreen();
});
