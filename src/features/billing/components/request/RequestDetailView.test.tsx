import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { mockRequests, renderRequest } from "@test/billing";
import { buildThreeJobRequest, JOB_IDS } from "@test/billingFactories";
import { pressButton } from "@test/interactions";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-clipboard");

it.each([
  ["pending", "Waiting for an answer", "Remind"],
  ["accepted", "Approved in full", "Link invoice"],
  ["modified", "Approved in part", "Link invoice"],
  ["rejected", "Request rejected", "Choose jobs to invoice"],
  ["cancelled", "Request cancelled", "Choose jobs to invoice"],
  ["invoiced", "Invoiced", "View invoice"],
] as const)(
  "shows the provider a %s request as %j with the action %j",
  async (state, expectedTitle, expectedAction) => {
    await renderRequest(buildThreeJobRequest(state));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedAction })).toBeEnabled();
  },
);

it.each(["accepted", "modified", "rejected", "cancelled"] as const)(
  "offers the customer no action on a %s request",
  async (state) => {
    await renderRequest(buildThreeJobRequest(state, { role: "customer" }));

    expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Link invoice|Choose jobs|Cancel/ }),
    ).not.toBeOnTheScreen();
  },
);

it("shows who answered, when and why", async () => {
  const answeredAt = new Date(2027, 0, 5, 14, 30).toISOString();

  await renderRequest(buildThreeJobRequest("modified", { answeredAt, reason: "In February" }));

  expect(screen.getByText("Giulia Conti approved 2 of 3")).toBeOnTheScreen();
  expect(screen.getByText("5 Jan 2027 · 14:30")).toBeOnTheScreen();
  expect(screen.getByText("“In February”")).toBeOnTheScreen();
});

it("offers Invite and Cancel, and no reminder, when nobody can answer", async () => {
  await renderRequest(buildThreeJobRequest("pending", { approverStatus: "none" }));

  expect(screen.getByText("Nobody can answer")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Invite" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Cancel request" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Remind" })).not.toBeOnTheScreen();
});

it("keeps the flag of a rejected job unless the answer approved it", async () => {
  const request = buildThreeJobRequest("modified");
  const lines = request.lines.map((line) => ({ ...line, lastAnswer: "rejected" as const }));

  await renderRequest({ ...request, lines });

  expect(screen.getByRole("button", { name: /This job was rejected/ })).toHaveTextContent(
    /Video intercom/,
  );
});

it("replaces Bill later with the number once the job is invoiced", async () => {
  const request = buildThreeJobRequest("modified", { role: "customer" });
  const lines = request.lines.map((line) =>
    line.title === "Video intercom" ? { ...line, invoiceNumber: "2027/009" } : line,
  );

  await renderRequest({ ...request, lines });

  expect(screen.getByText("Invoiced later · 2027/009")).toBeOnTheScreen();
  expect(screen.queryByText("Bill later")).not.toBeOnTheScreen();
});

it("says that a reminder for an invitee was the invite", async () => {
  const request = buildThreeJobRequest("pending", { approverStatus: "invited" });
  server.use(
    http.post("/billing-requests/{request_id}/remind", ({ response }) =>
      response(200).json(request),
    ),
  );
  await renderRequest(request);

  await pressButton("Remind");

  expect(await screen.findByText("Invite sent again")).toBeOnTheScreen();
});

it("still shows what was approved after a cancellation", async () => {
  await renderRequest(buildThreeJobRequest("modified", { state: "cancelled", heldJobIds: [] }));

  expect(screen.getByText("2 of 3 jobs")).toBeOnTheScreen();
  expect(screen.getByText("€500.00")).toBeOnTheScreen();
});

it("marks an approved job that the invoice left out", async () => {
  await renderRequest(buildThreeJobRequest("invoiced", { heldJobIds: JOB_IDS.slice(0, 2) }));

  expect(screen.getByRole("button", { name: /Video intercom/ })).toHaveTextContent(/Left out/);
});

it("copies only the approved lines", async () => {
  await renderRequest(buildThreeJobRequest("modified"));

  await pressButton("Copy lines");

  expect(await screen.findByText("2 lines copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(expect.not.stringContaining("Video intercom"));
});

it.each(["pending", "accepted"] as const)(
  "cancels a request in the state %s that it shows",
  async (state) => {
    const openRequest = buildThreeJobRequest(state);
    const cancelledRequest = buildThreeJobRequest("cancelled", { id: openRequest.id });
    const bodies: unknown[] = [];
    server.use(
      http.post("/billing-requests/{request_id}/cancel", async ({ request, response }) => {
        bodies.push(await request.json());
        mockRequests(cancelledRequest);
        return response(200).json(cancelledRequest);
      }),
    );
    await renderRequest(openRequest);

    await pressButton("Cancel request");
    await screen.findByText("Cancel this request?");
    await pressButton("Cancel request");

    expect(await screen.findByText("Request cancelled")).toBeOnTheScreen();
    expect(bodies).toEqual([{ expectedState: state }]);
  },
);

it("does not cancel an approval that arrived meanwhile", async () => {
  const pendingRequest = buildThreeJobRequest("pending");
  await renderRequest(pendingRequest);
  await pressButton("Cancel request");
  await screen.findByText("Cancel this request?");
  mockRequests(buildThreeJobRequest("accepted", { id: pendingRequest.id }));
  server.use(
    http.post("/billing-requests/{request_id}/cancel", () =>
      buildErrorResponse(409, "invalid_state"),
    ),
  );

  await pressButton("Cancel request");

  expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
});

it("says when the next reminder is possible", async () => {
  server.use(
    http.post("/billing-requests/{request_id}/remind", ({ response }) =>
      response.untyped(buildErrorResponse(429, "rate_limited", { "Retry-After": "18000" })),
    ),
  );
  await renderRequest(buildThreeJobRequest("pending"));

  await pressButton("Remind");

  expect(await screen.findByText(/You can send another in 5 hours/)).toBeOnTheScreen();
});
