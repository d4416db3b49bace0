import { randomUUID } from "node:crypto";

import { fireEventAsync, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import {
  buildBillingRequest,
  buildInvoice,
  buildJob,
  buildUser,
  CUSTOMER,
  PROVIDER,
} from "@test/factories";
import { fillField, mockJob, mockJobWrites, pressButton } from "@test/jobs";
import { firePushMessage, renderRegisteredApp } from "@test/notifications";
import { setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-haptics");

const request = buildBillingRequest();
const invoice = buildInvoice({ externalNumber: "2025/041" });
const todoJob = buildJob({ version: 3 });
const customerJob: JobRead = { ...todoJob, role: "customer" };
const doneJob: JobRead = {
  ...todoJob,
  status: "done",
  doneAt: todoJob.createdAt,
  billingStatus: "eligible",
};
const requestedJob: JobRead = {
  ...doneJob,
  billingStatus: "requested",
  billingRequestId: request.id,
};
const approvedJob: JobRead = { ...requestedJob, billingStatus: "approved" };
const invoicedJob: JobRead = {
  ...approvedJob,
  billingStatus: "invoiced",
  invoiceId: invoice.id,
  invoiceNumber: invoice.externalNumber,
};
const jobPath = `/jobs/${todoJob.id}`;
const changeMessage = { type: "change", projectId: todoJob.projectId, jobId: todoJob.id } as const;

async function renderDetail(job: JobRead) {
  mockJob(job);
  const user = buildUser(job.role === "customer" ? CUSTOMER : PROVIDER);
  const services = await renderRegisteredApp({ path: jobPath, user });
  await screen.findByRole("heading", { name: job.title });
  return services;
}

describe("customer's answer", () => {
  it("accepts the version on screen", async () => {
    const requests = mockJobWrites({ ...customerJob, acceptance: "accepted" });
    await renderDetail(customerJob);

    await pressButton("Accept");
    await pressButton("Accept job");

    expect(await screen.findByText("Accepted")).toBeOnTheScreen();
    expect(requests).toEqual([{ path: `${jobPath}/accept`, body: { version: 3, reason: "" } }]);
  });

  it("confirms an acceptance with haptics", async () => {
    mockJobWrites({ ...customerJob, acceptance: "accepted" });
    await renderDetail(customerJob);

    await pressButton("Accept");
    await pressButton("Accept job");

    await screen.findByText("Job accepted");
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it("rejects with a reason", async () => {
    const requests = mockJobWrites({ ...customerJob, acceptance: "rejected" });
    await renderDetail(customerJob);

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
    await renderDetail(customerJob);
    await pressButton("Reject");
    await fillField("Reason (optional)", "Not needed");

    await pressButton("Reject job");

    await screen.findByText("Something went wrong on our side.");
    expect(screen.getByLabelText("Reason (optional)")).toHaveDisplayValue("Not needed");
  });

  it("does not accept a version that arrived while the sheet was open", async () => {
    const requests = mockJobWrites(buildErrorResponse(409, "version_conflict"));
    const services = await renderDetail(customerJob);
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
    await renderDetail(customerJob);
    mockJob({ ...customerJob, version: 4, amount: "900.00" });

    await pressButton("Accept");
    await pressButton("Accept job");

    expect(await screen.findByText("€900.00 before VAT")).toBeOnTheScreen();
  });

  it("is not awaited for an invoiced job", async () => {
    await renderDetail({ ...invoicedJob, role: "customer" });

    expect(screen.queryByText("Awaiting answer")).toBeNull();
    expect(screen.queryByText("Do you accept this job?")).toBeNull();
  });
});

describe("provider's actions", () => {
  it("marks the job as done", async () => {
    const requests = mockJobWrites(doneJob);
    await renderDetail(todoJob);

    await pressButton("Mark as done");

    expect(await screen.findByRole("button", { name: "Reopen" })).toBeEnabled();
    expect(requests).toEqual([{ path: `${jobPath}/complete`, body: { version: 3 } }]);
  });

  it("marks the job as done on an earlier day", async () => {
    const requests = mockJobWrites(doneJob);
    await renderDetail(todoJob);

    await pressButton("Done on an earlier day");
    // The calendar draws no days without a measured layout.
    await fireEventAsync(screen.UNSAFE_getByProps({ mode: "single" }), "change", {
      date: new Date("2025-07-01T00:00"),
    });

    await screen.findByText("Marked as done");
    expect(requests[0]?.body).toEqual({ version: 3, doneAt: "2025-07-01T10:00:00.000Z" });
  });

  it("reopens the job", async () => {
    const requests = mockJobWrites(todoJob);
    await renderDetail(doneJob);

    await pressButton("Reopen");

    expect(await screen.findByText("To do")).toBeOnTheScreen();
    expect(requests).toEqual([{ path: `${jobPath}/reopen`, body: { version: 3 } }]);
  });

  it("leaves the screen after a confirmed deletion", async () => {
    server.use(http.delete("/jobs/{job_id}", ({ response }) => response(204).empty()));
    await renderDetail(todoJob);

    await pressButton("Job actions");
    await pressButton("Delete job");
    await pressButton("Delete");

    await screen.findByText("Job deleted");
    expect(screen.queryByText(todoJob.title, { includeHiddenElements: true })).toBeNull();
  });
});

describe("locked job", () => {
  const lockedJobs = [
    { job: requestedJob, remedy: /Cancel the request to edit, reopen or delete it/ },
    { job: approvedJob, remedy: /Cancel the request to edit, reopen or delete it/ },
    { job: invoicedJob, remedy: /on invoice 2025\/041\. Unlink the invoice/ },
  ];

  it.each(lockedJobs)(
    "says why Reopen is disabled when $job.billingStatus",
    async ({ job, remedy }) => {
      await renderDetail(job);

      expect(screen.getByRole("button", { name: "Reopen" })).toBeDisabled();
      expect(screen.getByText(remedy)).toBeOnTheScreen();
    },
  );

  it.each(lockedJobs)("disables edit and delete when $job.billingStatus", async ({ job }) => {
    await renderDetail(job);

    await pressButton("Job actions");

    expect(await screen.findByRole("button", { name: /Edit job/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: /Delete job/ })).toBeDisabled();
  });

  it("opens the request that holds it", async () => {
    server.use(
      http.get("/billing-requests/{request_id}", ({ response }) => response(200).json(request)),
    );
    await renderDetail(requestedJob);

    await pressButton("View request");

    expect(await screen.findByText("Kitchen pendant lights")).toBeOnTheScreen();
  });

  it("opens its invoice, not its request, once invoiced", async () => {
    server.use(http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)));
    await renderDetail(invoicedJob);

    await pressButton("View invoice");

    expect(await screen.findByText("Balcony lighting")).toBeOnTheScreen();
  });
});

describe("history", () => {
  it.each<[string, Partial<JobEventRead>]>([
    ["Posted by you", { kind: "created" }],
    ["Accepted by Giulia Conti", { kind: "accepted", actor: CUSTOMER }],
    ["Rejected by Deleted user", { kind: "rejected", actor: null }],
    ["“Not needed”", { kind: "rejected", reason: "Not needed" }],
    ["€450.00", { kind: "edited", amount: "450.00" }],
    ["Invoice 2025/041 unlinked by you", { kind: "invoice_unlinked", invoiceNumber: "2025/041" }],
  ])("shows %s", async (expectedText, overrides) => {
    const event: JobEventRead = {
      id: randomUUID(),
      kind: "created",
      actor: PROVIDER,
      at: todoJob.createdAt,
      reason: null,
      amount: null,
      invoiceNumber: null,
      ...overrides,
    };
    server.use(http.get("/jobs/{job_id}/events", ({ response }) => response(200).json([event])));

    await renderDetail(todoJob);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("unavailable job", () => {
  it.each([
    ["Mark as done", todoJob],
    ["Reopen", doneJob],
    ["Accept", customerJob],
  ])("says that %s needs a connection", async (name, job) => {
    const services = await renderDetail(job);

    await setOnline(services, false);

    expect(screen.getByRole("button", { name })).toBeDisabled();
    expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
  });

  it.each([
    [403, "membership_removed", "No longer a member"],
    [404, "not_found", "This job was deleted"],
  ] as const)("replaces the open job after %i %s with %j", async (status, code, expectedTitle) => {
    const services = await renderDetail(customerJob);
    server.use(
      http.get("/jobs/{job_id}", ({ response }) =>
        response.untyped(buildErrorResponse(status, code)),
      ),
    );

    await firePushMessage(services, changeMessage);

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText(customerJob.title)).toBeNull();
  });
});
