import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import {
  buildThreeJobRequest,
  JOB_IDS,
  mockRequests,
  renderRequest,
  toggleJob,
} from "@test/billing";
import { buildProject, buildUser, CUSTOMER } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-haptics");

const ANSWER_SENT = "Answer sent to Marco Ferri";

const pendingRequest = buildThreeJobRequest("pending", { role: "customer" });

/** Returns the bodies that the server receives. The request then reads as `state`. */
function mockAnswer(action: "approve" | "reject", state: "accepted" | "modified" | "rejected") {
  const bodies: unknown[] = [];
  const answeredRequest = buildThreeJobRequest(state, { id: pendingRequest.id, role: "customer" });
  server.use(
    http.post(`/billing-requests/{request_id}/${action}`, async ({ request, response }) => {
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

it("accepts all jobs", async () => {
  const bodies = mockAnswer("approve", "accepted");
  await renderRequest(pendingRequest);

  await pressButton("Accept all");
  await pressButton("Approve");

  expect(await screen.findByText("Approved in full")).toBeOnTheScreen();
  expect(bodies).toEqual([{ jobIds: JOB_IDS, reason: "" }]);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("splits the sum when a job is unchecked", async () => {
  await renderRequest(pendingRequest);

  await toggleJob("Video intercom");

  expect(screen.getByText("2 of 3 jobs")).toBeOnTheScreen();
  expect(screen.getByText("€500.00")).toBeOnTheScreen();
  expect(screen.getByText("Before VAT · €540.00 later")).toBeOnTheScreen();
});

it("sends a reduced list with its reason", async () => {
  const bodies = mockAnswer("approve", "modified");
  await renderRequest(pendingRequest);
  await toggleJob("Video intercom");
  await enterReason(" In February ");

  await pressButton("Send reduced list");
  await pressButton("Send");

  expect(await screen.findByText(ANSWER_SENT)).toBeOnTheScreen();
  expect(bodies).toEqual([{ jobIds: JOB_IDS.slice(0, 2), reason: "In February" }]);
});

it("disables the main button when no job is checked", async () => {
  await renderRequest(pendingRequest);

  for (const line of pendingRequest.lines) await toggleJob(line.title);

  expect(screen.getByRole("button", { name: "Send reduced list" })).toBeDisabled();
  expect(screen.getByText("Check at least one job, or reject the request.")).toBeOnTheScreen();
});

it("rejects the request with its reason", async () => {
  const bodies = mockAnswer("reject", "rejected");
  await renderRequest(pendingRequest);
  await enterReason("Too early");

  await pressButton("Reject");
  await pressButton("Reject request");

  expect(await screen.findByText("Request rejected")).toBeOnTheScreen();
  expect(bodies).toEqual([{ reason: "Too early" }]);
});

it("refuses a reason over 500 characters", async () => {
  await renderRequest(pendingRequest);
  await enterReason("x".repeat(501));

  await pressButton("Reject");

  expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
  expect(screen.queryByText("Reject this request?")).not.toBeOnTheScreen();
});

it("shows the answer of another customer who was faster", async () => {
  const answeredBy = { id: "other-customer", displayName: "Paolo Conti" };
  await renderRequest(pendingRequest);
  mockRequests(
    buildThreeJobRequest("rejected", { id: pendingRequest.id, role: "customer", answeredBy }),
  );
  server.use(
    http.post("/billing-requests/{request_id}/approve", () =>
      buildErrorResponse(409, "invalid_state"),
    ),
  );
  await pressButton("Accept all");

  await pressButton("Approve");

  expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
  expect(await screen.findByText("Paolo Conti rejected the request")).toBeOnTheScreen();
});

it("keeps the unsent answer when the screen is opened again", async () => {
  mockProjects(buildProject({ role: "customer", pendingRequestCount: 1 }));
  await renderRequest(pendingRequest);
  await toggleJob("Video intercom");
  await enterReason("In February");

  await pressButton("Back");
  await pressButton("Review request");

  expect(await screen.findByDisplayValue("In February")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /Video intercom/ })).not.toBeChecked();
});

it("disables both answers while offline", async () => {
  const services = await renderRequest(pendingRequest);

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Accept all" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reject" })).toBeDisabled();
});

it("tells a removed member that they are no longer a member", async () => {
  server.use(
    http.get("/billing-requests/{request_id}", ({ response }) =>
      response.untyped(buildErrorResponse(403, "membership_removed")),
    ),
  );

  await renderApp({ path: `/billing-requests/${pendingRequest.id}`, user: buildUser(CUSTOMER) });

  expect(await screen.findByText("No longer a member")).toBeOnTheScreen();
});
