import { screen } from "@testing-library/react-native";

import { toCalendarDate } from "@/shared/utils/dates";
import { renderChecklist, toggleRow } from "@test/billing";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildBillingRequest, buildInvoice } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { setOnline } from "@test/renderApp";
import { http, server } from "@test/server";

const request = buildBillingRequest();
const lightingJob = buildUninvoicedJob({ title: "Lighting", amount: "320.10" });
const outletJob = buildUninvoicedJob({ title: "Outlets", amount: "180.20" });
const rejectedJob = buildUninvoicedJob({ title: "Dimmer", acceptance: "rejected" });
const requestedJob = buildUninvoicedJob({
  title: "Charger",
  billingStatus: "requested",
  billingRequestId: request.id,
});
const approvedJobs = ["Intercom", "Doorbell"].map((title) =>
  buildUninvoicedJob({ title, billingStatus: "approved", billingRequestId: request.id }),
);

it("disables both actions while no job is checked", async () => {
  await renderChecklist([lightingJob]);

  expect(screen.getByRole("button", { name: "Link invoice" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Ask permission" })).toBeDisabled();
});

it("sums the checked jobs", async () => {
  await renderChecklist([lightingJob, outletJob, rejectedJob]);

  await toggleRow("Lighting");
  await toggleRow("Outlets");

  expect(screen.getByText("2 jobs selected")).toBeOnTheScreen();
  expect(screen.getByText("€500.30")).toBeOnTheScreen();
});

it("says how many checked jobs have no amount", async () => {
  await renderChecklist([
    buildUninvoicedJob({ amount: "0.00" }),
    buildUninvoicedJob({ amount: null }),
  ]);

  await pressButton("Select all");

  expect(screen.getByText("Before VAT · 1 without an amount")).toBeOnTheScreen();
});

it("skips rejected and requested jobs in Select all", async () => {
  await renderChecklist([lightingJob, rejectedJob, requestedJob]);

  await pressButton("Select all");

  expect(screen.getByText("1 job selected")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /Rejected by the customer/ })).not.toBeChecked();
});

it("keeps a manually checked rejected job in Select all", async () => {
  await renderChecklist([lightingJob, rejectedJob]);
  await toggleRow("Dimmer");

  await pressButton("Select all");

  expect(screen.getByText("2 jobs selected")).toBeOnTheScreen();
});

it("clears a full selection", async () => {
  await renderChecklist([lightingJob, outletJob]);
  await pressButton("Select all");

  await pressButton("Clear");

  expect(screen.getByText("No jobs selected")).toBeOnTheScreen();
});

it("stops Select all at 500 jobs and says so", async () => {
  await renderChecklist(Array.from({ length: 501 }, () => buildUninvoicedJob()));

  await pressButton("Select all");

  expect(screen.getByText("500 jobs selected")).toBeOnTheScreen();
  expect(await screen.findByText(/at most 500 jobs/)).toBeOnTheScreen();
});

it("mounts only the visible rows of a long list", async () => {
  await renderChecklist(Array.from({ length: 600 }, () => buildUninvoicedJob()));

  expect((await screen.findAllByRole("checkbox")).length).toBeLessThan(30);
});

it("leads from a requested job to the cancellation of its request", async () => {
  server.use(
    http.get("/billing-requests/{request_id}", ({ response }) => response(200).json(request)),
  );
  await renderChecklist([requestedJob]);

  await pressButton(/Charger/);
  await pressButton("View request");

  expect(await screen.findByRole("button", { name: "Cancel request" })).toBeOnTheScreen();
});

it("says that nobody can answer a requested job", async () => {
  await renderChecklist([requestedJob], { members: [] });

  expect(await screen.findByText("Nobody can answer")).toBeOnTheScreen();
});

it("explains why permission cannot be asked for approved jobs", async () => {
  await renderChecklist(approvedJobs);

  await toggleRow("Intercom");

  expect(screen.getByRole("button", { name: "Ask permission" })).toBeDisabled();
  expect(screen.getByText(/^Already approved/)).toBeOnTheScreen();
});

it("drops a checked job from the selection when another device requests it", async () => {
  const { fireLiveUpdate } = await renderChecklist([lightingJob, outletJob]);
  await pressButton("Select all");

  await fireLiveUpdate([{ ...requestedJob, id: lightingJob.id }, outletJob]);

  expect(await screen.findByText("1 job selected")).toBeOnTheScreen();
});

it("opens the link form with the jobs that a request holds", async () => {
  await renderChecklist([lightingJob, ...approvedJobs], { billingRequestId: request.id });

  expect(await screen.findByRole("button", { name: "Mark 2 jobs as invoiced" })).toBeOnTheScreen();
  expect(screen.queryByText(/left out/)).not.toBeOnTheScreen();
});

it("shows no link form for a request that holds no approved job", async () => {
  await renderChecklist([lightingJob], { billingRequestId: request.id });

  await toggleRow("Lighting");

  expect(screen.queryByLabelText("Invoice number")).not.toBeOnTheScreen();
});

it("opens the link form once an outdated list has the request's approval", async () => {
  const { fireLiveUpdate } = await renderChecklist([requestedJob], {
    billingRequestId: request.id,
  });

  await fireLiveUpdate([{ ...requestedJob, billingStatus: "approved" }]);

  expect(await screen.findByRole("button", { name: "Mark 1 job as invoiced" })).toBeEnabled();
});

it("tags the jobs that an earlier answer did not approve", async () => {
  await renderChecklist([
    { ...lightingJob, lastBillingAnswer: "deferred" },
    { ...outletJob, lastBillingAnswer: "rejected" },
  ]);

  expect(screen.getByRole("checkbox", { name: /Lighting/ })).toHaveTextContent(
    /Customer asked to bill later/,
  );
  expect(screen.getByRole("checkbox", { name: /Outlets/ })).toHaveTextContent(
    /Was in a rejected request/,
  );
});

it("warns in the link form before billing a deferred job", async () => {
  await renderChecklist([{ ...lightingJob, lastBillingAnswer: "deferred" }]);
  await toggleRow("Lighting");

  await pressButton("Link invoice");

  expect(await screen.findByText(/asked you to bill later/)).toBeOnTheScreen();
});

it("shows the invoice after linking it", async () => {
  const invoice = buildInvoice({ invoiceDate: toCalendarDate(new Date()) });
  server.use(
    http.post("/projects/{project_id}/invoices", ({ response }) => response(201).json(invoice)),
    http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)),
  );
  await renderChecklist(approvedJobs, { billingRequestId: request.id });

  await fillField("Invoice number", invoice.externalNumber);
  await pressButton("Mark 2 jobs as invoiced");

  expect(await screen.findByRole("button", { name: "Unlink" })).toBeOnTheScreen();
});

it("disables both actions while offline", async () => {
  const { services } = await renderChecklist([lightingJob]);
  await toggleRow("Lighting");

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Link invoice" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Ask permission" })).toBeDisabled();
});

it("leads to the project when no job is done", async () => {
  await renderChecklist([]);

  expect(screen.getByRole("button", { name: "Open the project" })).toBeOnTheScreen();
});
