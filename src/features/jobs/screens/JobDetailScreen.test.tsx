import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { JobRead } from "@/shared/api/schema.generated";
import { mockRequests, mockUninvoicedJobs } from "@test/billing";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildBillingRequest, buildInvoice, buildJob, buildProject } from "@test/factories";
import { pressButton } from "@test/interactions";
import { buildCustomerJob, mockJobWrites, renderJobDetail } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { fireProjectChange } from "@test/notifications";
import { setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const request = buildBillingRequest();
const invoice = buildInvoice({ externalNumber: "2025/041" });
const todoJob = buildJob({ version: 2 });
const customerJob = buildCustomerJob();
const doneJob: JobRead = {
  ...todoJob,
  version: 3,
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

describe("provider's actions", () => {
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

  it.each([
    {
      isBillable: false,
      action: "Mark as no charge",
      confirmation: "No charge",
      toast: "Marked as no charge",
    },
    {
      isBillable: true,
      action: "Charge for this job",
      confirmation: "Charge",
      toast: "The job can be invoiced again",
    },
  ])(
    "sets isBillable=$isBillable with $action",
    async ({ isBillable, action, confirmation, toast }) => {
      const requests = mockJobWrites({ ...doneJob, isBillable, version: 4 });
      await renderJobDetail({ ...doneJob, isBillable: !isBillable });

      await pressButton("Job actions");
      await pressButton(action);
      await pressButton(confirmation);

      await screen.findByText(toast);
      expect(requests).toEqual([{ path: jobPath, body: { version: 3, isBillable } }]);
    },
  );

  it("offers no invoicing for a no-charge job", async () => {
    await renderJobDetail({ ...doneJob, isBillable: false, billingStatus: "no_charge" });

    expect(screen.getByRole("button", { name: "Reopen" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Go to invoicing" })).toBeNull();
  });

  it("opens the job's project", async () => {
    mockProjects(project);
    await renderJobDetail(todoJob);

    await pressButton("Open the project");

    expect(await screen.findByRole("heading", { name: project.name })).toBeOnTheScreen();
  });

  it("leaves the screen after a deletion whose first response is lost", async () => {
    server.use(
      http.delete("/jobs/{job_id}", ({ response }) => response.untyped(HttpResponse.error()), {
        once: true,
      }),
      http.delete("/jobs/{job_id}", ({ response }) =>
        response.untyped(buildErrorResponse(404, "not_found")),
      ),
    );
    await renderJobDetail(todoJob);

    await pressButton("Job actions");
    await pressButton("Delete job");
    await pressButton("Delete");

    await screen.findByText("Job deleted");
    expect(screen.queryByText(todoJob.title, { includeHiddenElements: true })).toBeNull();
  });

  it("confirms a deletion that is retried after the screen has reloaded", async () => {
    const services = await renderJobDetail(todoJob);
    server.use(http.untyped.delete("*/jobs/:jobId", () => HttpResponse.error()));
    await pressButton("Job actions");
    await pressButton("Delete job");
    await pressButton("Delete");
    await screen.findByText("We couldn’t reach the server.");
    server.use(http.untyped.all("*/jobs/:jobId", () => buildErrorResponse(404, "not_found")));
    await fireProjectChange(services, todoJob.projectId, todoJob.id);
    await screen.findByText("This job was deleted");

    await pressButton("Retry");

    expect(await screen.findByText("Job deleted")).toBeOnTheScreen();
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

  it("offers Invite and Cancel when nobody can answer its request", async () => {
    mockRequests({ ...request, approverStatus: "none" });

    await renderJobDetail({ ...requestedJob, isRequestUnanswerable: true });

    expect(await screen.findByRole("button", { name: /^Invite/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Cancel/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Your customer is being asked/)).toBeNull();
  });

  it("tells a customer that nobody can answer, without the provider's buttons", async () => {
    await renderJobDetail({ ...requestedJob, role: "customer", isRequestUnanswerable: true });

    expect(screen.getByText(/that no member can answer/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Invite|Cancel)/ })).toBeNull();
  });

  it("opens the request that holds it", async () => {
    mockRequests(request);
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

describe("post", () => {
  it("lists the price items", async () => {
    const priceItems = [
      { description: "Labour", quantity: "6.50", unitPrice: "45.00" },
      { description: "Discount", quantity: "1.00", unitPrice: "-22.50" },
    ];

    await renderJobDetail({ ...customerJob, amount: "270.00", priceItems });

    expect(screen.getByText("Labour · 6.5 × €45.00")).toBeOnTheScreen();
    expect(screen.getByText("€292.50")).toBeOnTheScreen();
    expect(screen.getByText(/^[-−]€22\.50$/)).toBeOnTheScreen();
  });

  it("hides the amount and price items of a no-charge job", async () => {
    const priceItems = [{ description: "Labour", quantity: "1.00", unitPrice: "680.00" }];

    await renderJobDetail({ ...customerJob, isBillable: false, priceItems });

    expect(screen.getAllByText("No charge")).not.toEqual([]);
    expect(screen.queryByText(/€680\.00/)).toBeNull();
  });

  it("dials the provider's phone number", async () => {
    const services = await renderJobDetail({
      ...customerJob,
      ownerPhoneNumber: "+39 333 123 4567",
    });

    await pressButton("Call Marco Ferri");

    expect(services.urlOpener.openUrl).toHaveBeenCalledWith("tel:+393331234567");
  });

  it("has no Call button without a phone number", async () => {
    await renderJobDetail({ ...customerJob, ownerPhoneNumber: null });

    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });
});

describe("unavailable job", () => {
  it.each([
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

    await fireProjectChange(services, customerJob.projectId, customerJob.id);

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText(customerJob.title)).toBeNull();
  });
});
