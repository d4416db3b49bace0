import { screen } from "@testing-library/react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob } from "@test/factories";
import { pressButton } from "@test/interactions";
import {
  mockJob,
  mockJobWrites,
  publishJobChange,
  renderJobDetail,
  selectCalendarDate,
} from "@test/jobs";
import { setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const todoJob = buildJob({ version: 2 });
const doneJob: JobRead = { ...todoJob, version: 3, status: "done", doneAt: todoJob.createdAt };
const jobPath = `/jobs/${todoJob.id}`;

it("marks the job as done", async () => {
  const requests = mockJobWrites(doneJob);
  await renderJobDetail(todoJob);

  await pressButton("Mark as done");

  expect(await screen.findByRole("button", { name: "Reopen" })).toBeOnTheScreen();
  expect(requests).toEqual([{ path: `${jobPath}/complete`, body: { doneAt: expect.any(String) } }]);
});

it("disables Reopen for the second tap of a double tap on Mark as done", async () => {
  mockJobWrites(doneJob);
  await renderJobDetail(todoJob);

  await pressButton("Mark as done");

  expect(await screen.findByRole("button", { name: "Reopen", disabled: true })).toBeOnTheScreen();
});

it("sends an offline completion on reconnecting, with the time of the tap", async () => {
  const requests = mockJobWrites(doneJob);
  const services = await renderJobDetail(todoJob);
  await setOnline(services, false);
  await pressButton("Mark as done");
  await screen.findByText("Done, not sent yet");
  const reconnectionTime = Date.now();

  await setOnline(services, true);

  await screen.findByRole("button", { name: "Reopen" });
  expect(Date.parse(String(requests[0]?.body.doneAt))).toBeLessThan(reconnectionTime);
});

it("undoes an offline completion", async () => {
  await setOnline(await renderJobDetail(todoJob), false);
  await pressButton("Mark as done");

  await pressButton("Undo");

  expect(await screen.findByText("To do")).toBeOnTheScreen();
});

it("marks the job as done on an earlier day", async () => {
  const requests = mockJobWrites(doneJob);
  await renderJobDetail(todoJob);

  await pressButton("Done on an earlier day");
  await selectCalendarDate("2025-07-01");

  await screen.findByRole("button", { name: "Reopen" });
  expect(requests[0]?.body).toEqual({ doneAt: "2025-07-01T10:00:00.000Z" });
});

it("reopens the job", async () => {
  const requests = mockJobWrites({ ...todoJob, version: 4 });
  await renderJobDetail(doneJob);

  await pressButton("Reopen");

  expect(await screen.findByText("To do")).toBeOnTheScreen();
  expect(requests).toEqual([{ path: `${jobPath}/reopen`, body: { version: 3 } }]);
});

it("drops the retry of a completion when the job is reopened", async () => {
  mockJobWrites({ ...todoJob, version: 4 });
  server.use(
    http.post("/jobs/{job_id}/complete", ({ response }) =>
      response.untyped(buildErrorResponse(500, "internal_error")),
    ),
  );
  const services = await renderJobDetail(todoJob);
  await pressButton("Mark as done");
  await publishJobChange(services, doneJob);

  await pressButton("Reopen");

  expect(await screen.findByText("To do")).toBeOnTheScreen();
});

it("reloads the job after a version conflict", async () => {
  mockJobWrites(buildErrorResponse(409, "version_conflict"));
  await renderJobDetail(doneJob);
  mockJob({ ...doneJob, amount: "900.00", version: 4 });

  await pressButton("Reopen");

  expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
  expect(await screen.findByText("€900.00")).toBeOnTheScreen();
});
