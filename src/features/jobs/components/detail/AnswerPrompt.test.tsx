import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { buildJob } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobWrites, renderJobDetail } from "@test/jobs";
import { firePushMessage } from "@test/notifications";
import { buildErrorResponse } from "@test/server";

jest.mock("expo-haptics");

const customerJob = buildJob({ role: "customer", version: 3 });
const jobPath = `/jobs/${customerJob.id}`;
const changeMessage = {
  type: "change",
  projectId: customerJob.projectId,
  jobId: customerJob.id,
} as const;

it("accepts the version on screen", async () => {
  const requests = mockJobWrites({ ...customerJob, acceptance: "accepted" });
  await renderJobDetail(customerJob);

  await pressButton("Accept");
  await pressButton("Accept job");

  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
  expect(requests).toEqual([{ path: `${jobPath}/accept`, body: { version: 3, reason: "" } }]);
});

it("confirms an acceptance with haptics", async () => {
  mockJobWrites({ ...customerJob, acceptance: "accepted" });
  await renderJobDetail(customerJob);

  await pressButton("Accept");
  await pressButton("Accept job");

  await screen.findByText("Job accepted");
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("rejects with a reason", async () => {
  const requests = mockJobWrites({ ...customerJob, acceptance: "rejected" });
  await renderJobDetail(customerJob);

  await pressButton("Reject");
  await fillField("Reason (optional)", " Not needed ");
  await pressButton("Reject job");

  expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  expect(requests).toEqual([
    { path: `${jobPath}/reject`, body: { version: 3, reason: "Not needed" } },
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

it("does not accept a version that arrived while the sheet was open", async () => {
  const requests = mockJobWrites(buildErrorResponse(409, "version_conflict"));
  const services = await renderJobDetail(customerJob);
  await pressButton("Accept");
  mockJob({ ...customerJob, version: 4, amount: "900.00" });
  await firePushMessage(services, changeMessage);
  await screen.findByText("€900.00", { includeHiddenElements: true });

  await pressButton("Accept job");

  await screen.findByText("Updated by someone else");
  expect(requests[0]?.body.version).toBe(3);
});

it("reloads the job after a conflict", async () => {
  mockJobWrites(buildErrorResponse(409, "version_conflict"));
  await renderJobDetail(customerJob);
  mockJob({ ...customerJob, version: 4, amount: "900.00" });

  await pressButton("Accept");
  await pressButton("Accept job");

  expect(await screen.findByText("€900.00 before VAT")).toBeOnTheScreen();
});

it("asks no answer for an invoiced job", async () => {
  await renderJobDetail({ ...customerJob, billingStatus: "invoiced" });

  expect(screen.queryByText("Awaiting answer")).toBeNull();
  expect(screen.queryByText("Do you accept this job?")).toBeNull();
});

it("does not reuse an abandoned rejection's reason as the note of an acceptance", async () => {
  await renderJobDetail(customerJob);
  await pressButton("Reject");
  await fillField("Reason (optional)", "Too expensive");
  await pressButton("Close");

  await pressButton("Accept");

  expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("");
});
