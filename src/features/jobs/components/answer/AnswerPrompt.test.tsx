import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { HttpResponse } from "msw";

import { CUSTOMER } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { buildSnapshotEvent } from "@test/jobEvents";
import {
  buildCustomerJob,
  mockJob,
  mockJobEvents,
  mockJobWrites,
  publishJobChange,
  renderJobDetail,
} from "@test/jobs";
import { buildErrorResponse } from "@test/server";

jest.mock("expo-haptics");

const customerJob = buildCustomerJob({ version: 3, description: "Materials included" });
const editedJob = { ...customerJob, version: 4, description: "Materials NOT included" };
const answeredJob = { ...customerJob, version: 5, isAwaitingAnswer: false };
const jobPath = `/jobs/${customerJob.id}`;

it("accepts the version and VAT rate on screen", async () => {
  const requests = mockJobWrites({ ...answeredJob, acceptance: "accepted" });
  await renderJobDetail({ ...customerJob, vatRate: "22.00" });

  await pressButton("Accept");
  await pressButton("Accept job");

  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
  expect(requests).toEqual([
    { path: `${jobPath}/accept`, body: { version: 3, vatRate: "22.00", reason: "" } },
  ]);
});

it("confirms an acceptance with haptics", async () => {
  mockJobWrites({ ...answeredJob, acceptance: "accepted" });
  await renderJobDetail(customerJob);

  await pressButton("Accept");
  await pressButton("Accept job");

  await screen.findByText("Job accepted");
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("rejects with a reason", async () => {
  const requests = mockJobWrites({ ...answeredJob, acceptance: "rejected" });
  await renderJobDetail(customerJob);

  await pressButton("Reject");
  await fillField("Reason (optional)", " Not needed ");
  await pressButton("Reject job");

  expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  expect(requests).toEqual([
    { path: `${jobPath}/reject`, body: { version: 3, vatRate: null, reason: "Not needed" } },
  ]);
});

it("keeps the reason after a server error", async () => {
  mockJobWrites(buildErrorResponse(503, "database_unavailable"));
  await renderJobDetail(customerJob);
  await pressButton("Reject");
  await fillField("Reason (optional)", "Not needed");

  await pressButton("Reject job");

  await screen.findByText("Something went wrong on our side.");
  expect(screen.getByLabelText("Reason (optional)")).toHaveDisplayValue("Not needed");
});

it("shows the total with VAT in the question and in its confirmation", async () => {
  await renderJobDetail({ ...customerJob, amount: "85.00", vatRate: "22.00" });

  await pressButton("Accept");

  expect(screen.getAllByText("€103.70 with 22% VAT", { includeHiddenElements: true })).toHaveLength(
    2,
  );
});

it.each([
  ["that awaits an answer", {}],
  ["in a pending request", { billingStatus: "requested", isAwaitingAnswer: false }],
] as const)("shows old beside new for a changed job %s", async (_description, overrides) => {
  mockJobEvents(buildSnapshotEvent(customerJob, { kind: "accepted", actor: CUSTOMER }));

  await renderJobDetail({ ...editedJob, lastAnswer: "accepted", ...overrides });

  expect(await screen.findByText("Changed since you accepted it")).toBeOnTheScreen();
  expect(screen.getByHintText("Old value")).toHaveTextContent("Materials included");
  expect(screen.getByHintText("New value")).toHaveTextContent("Materials NOT included");
});

describe("change while the job is open", () => {
  it("replaces the answer buttons", async () => {
    const services = await renderJobDetail(customerJob);

    await publishJobChange(services, editedJob);

    expect(await screen.findByText("This job has just changed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Accept|Reject)$/ })).toBeNull();
  });

  it("disables the submit button of an open sheet", async () => {
    const services = await renderJobDetail(customerJob);
    await pressButton("Accept");

    await publishJobChange(services, editedJob);

    expect(await screen.findByText("This job has just changed")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Accept job" })).toBeDisabled();
  });

  it("can be accepted once it is reviewed", async () => {
    const requests = mockJobWrites({ ...answeredJob, acceptance: "accepted" });
    await publishJobChange(await renderJobDetail(customerJob), editedJob);

    await pressButton("I’ve read the changes");
    await pressButton("Accept");
    await pressButton("Accept job");

    await screen.findByText("Job accepted");
    expect(requests[0]?.body.version).toBe(editedJob.version);
  });

  it("is shown beside the entered note after a version conflict", async () => {
    mockJobWrites(buildErrorResponse(409, "version_conflict"));
    await renderJobDetail(customerJob);
    await pressButton("Accept");
    await fillField("Note (optional)", "Monday, please");
    mockJob(editedJob);

    await pressButton("Accept job");

    expect(await screen.findByText("This job has just changed")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Monday, please");
  });

  it("disables an open sheet when another customer has answered", async () => {
    const services = await renderJobDetail(customerJob);
    await pressButton("Reject");

    await publishJobChange(services, { ...answeredJob, acceptance: "accepted" });

    expect(await screen.findByText("This job no longer needs an answer.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reject job" })).toBeDisabled();
  });
});

describe("extended reason after a lost response", () => {
  const rejectedJob = { ...answeredJob, acceptance: "rejected" } as const;

  async function rejectTwice() {
    await renderJobDetail(customerJob);
    await pressButton("Reject");
    await fillField("Reason (optional)", "Too dear");
    await pressButton("Reject job");
    await screen.findByText("We couldn’t reach the server.");
    await fillField("Reason (optional)", "Too dear, and too late");
    await pressButton("Reject job");
  }

  it("says that the first answer was already sent", async () => {
    mockJobWrites(HttpResponse.error(), buildErrorResponse(409, "version_conflict"), rejectedJob);

    await rejectTwice();

    expect(await screen.findByText(/^Your first answer was already sent/)).toBeOnTheScreen();
  });

  it("keeps the unsent reason as a comment draft", async () => {
    mockJobWrites(HttpResponse.error(), buildErrorResponse(409, "version_conflict"), rejectedJob);

    await rejectTwice();

    expect(await screen.findByLabelText("Write a comment")).toHaveDisplayValue(
      "Too dear, and too late",
    );
  });

  it("is recorded if the first answer never arrived", async () => {
    const requests = mockJobWrites(HttpResponse.error(), rejectedJob);

    await rejectTwice();

    await screen.findByText("Job rejected");
    expect(requests.at(-1)?.body.reason).toBe("Too dear, and too late");
  });
});

it.each([
  ["without canApprove", { canApprove: false }],
  ["for a job in a pending request", { billingStatus: "requested", isAwaitingAnswer: false }],
] as const)("shows no answer buttons %s", async (_description, overrides) => {
  await renderJobDetail({ ...customerJob, ...overrides });

  expect(screen.queryByRole("button", { name: /^(Accept|Reject)$/ })).toBeNull();
});

it("does not reuse an abandoned rejection's reason as the note of an acceptance", async () => {
  await renderJobDetail(customerJob);
  await pressButton("Reject");
  await fillField("Reason (optional)", "Too expensive");
  await pressButton("Close");

  await pressButton("Accept");

  expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("");
});
