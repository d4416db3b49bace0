import { fireEventAsync, screen } from "@testing-library/react-native";

import type { JobEventRead, JobRead } from "@/shared/api/schema.generated";
import { buildUninvoicedJob, mockUninvoicedJobs } from "@test/billing";
import {
  buildBillingRequest,
  buildInvoice,
  buildJob,
  buildProject,
  CUSTOMER,
} from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockJob, mockJobEvent, mockJobWrites, renderJobDetail } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { firePushMessage } from "@test/notifications";
import { setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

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
const project = buildProject({ id: todoJob.projectId });
const changeMessage = { type: "change", projectId: todoJob.projectId, jobId: todoJob.id } as const;

describe("provider's actions", () => {
  it("marks the job as done", async () => {
    const requests = mockJobWrites(doneJob);
    await renderJobDetail(todoJob);

    await pressButton("Mark as done");

    expect(await screen.findByRole("button", { name: "Reopen" })).toBeEnabled();
    expect(requests).toEqual([{ path: `${jobPath}/complete`, body: { version: 3 } }]);
  });

  it("marks the job as done on an earlier day", async () => {
    const requests = mockJobWrites(doneJob);
    await renderJobDetail(todoJob);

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
    await renderJobDetail(doneJob);

    await pressButton("Reopen");

    expect(await screen.findByText("To do")).toBeOnTheScreen();
    expect(requests).toEqual([{ path: `${jobPath}/reopen`, body: { version: 3 } }]);
  });

  it("reloads the job after a version conflict", async () => {
    mockJobWrites(buildErrorResponse(409, "version_conflict"));
    await renderJobDetail(doneJob);
    mockJob({ ...doneJob, amount: "900.00", version: 4 });

    await pressButton("Reopen");

    expect(await screen.findByText("Updated by someone else")).toBeOnTheScreen();
    expect(await screen.findByText("€900.00")).toBeOnTheScreen();
  });

  it("opens the checklist with only this job checked", async () => {
    mockProjects(project);
    mockUninvoicedJobs([
      buildUninvoicedJob({ title: "Lights" }),
      buildUninvoicedJob({ id: doneJob.id, title: doneJob.title }),
    ]);
    await renderJobDetail(doneJob);

    await pressButton("Go to invoicing");

    expect(await screen.findByRole("checkbox", { checked: true })).toHaveTextContent(
      doneJob.title,
      { exact: false },
    );
  });

  it("opens the job's project", async () => {
    mockProjects(project);
    await renderJobDetail(todoJob);

    await pressButton("Open the project");

    expect(await screen.findByRole("heading", { name: project.name })).toBeOnTheScreen();
  });

  it("leaves the screen after a confirmed deletion", async () => {
    server.use(http.delete("/jobs/{job_id}", ({ response }) => response(204).empty()));
    await renderJobDetail(todoJob);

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
      await renderJobDetail(job);

      expect(screen.getByRole("button", { name: "Reopen" })).toBeDisabled();
      expect(screen.getByText(remedy)).toBeOnTheScreen();
    },
  );

  it("disables edit and delete", async () => {
    await renderJobDetail(requestedJob);

    await pressButton("Job actions");

    expect(await screen.findByRole("button", { name: /Edit job/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: /Delete job/ })).toBeDisabled();
  });

  it("opens the request that holds it", async () => {
    server.use(
      http.get("/billing-requests/{request_id}", ({ response }) => response(200).json(request)),
    );
    await renderJobDetail(requestedJob);

    await pressButton("View request");

    expect(await screen.findByText("Kitchen pendant lights")).toBeOnTheScreen();
  });

  it("opens its invoice, not its request, once invoiced", async () => {
    server.use(http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)));
    await renderJobDetail(invoicedJob);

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
    mockJobEvent(overrides);

    await renderJobDetail(todoJob);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("unavailable job", () => {
  it.each([
    ["Mark as done", todoJob],
    ["Reopen", doneJob],
    ["Accept", customerJob],
  ])("says that %s needs a connection", async (name, job) => {
    const services = await renderJobDetail(job);

    await setOnline(services, false);

    expect(screen.getByRole("button", { name })).toBeDisabled();
    expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
  });

  it.each([
    [403, "membership_removed", "No longer a member"],
    [404, "not_found", "This job was deleted"],
  ] as const)("replaces the open job after %i %s with %j", async (status, code, expectedTitle) => {
    const services = await renderJobDetail(customerJob);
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
