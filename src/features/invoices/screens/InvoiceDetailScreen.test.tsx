import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { setStringAsync } from "expo-clipboard";
import { HttpResponse } from "msw";

import type { InvoiceRead, InvoiceUpdate } from "@/shared/api/schema.generated";
import { toCalendarDate } from "@/shared/utils/dates";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildInvoice, buildNotification, buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import {
  fireProjectChange,
  mockNotifications,
  recordReadCalls,
  renderRegisteredApp,
} from "@test/notifications";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-clipboard");

async function renderInvoice(fields: Partial<InvoiceRead> = {}) {
  const invoice = buildInvoice(fields);
  const updates: InvoiceUpdate[] = [];
  server.use(
    http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)),
    http.patch("/invoices/{invoice_id}", async ({ request, response }) => {
      const update = await request.json();
      updates.push(update);
      return response(200).json(Object.assign(invoice, update));
    }),
  );
  const services = await renderRegisteredApp({ path: `/invoices/${invoice.id}` });
  await screen.findByText(invoice.externalNumber);
  return { invoice, updates, services };
}

async function correctField(label: string, text: string) {
  await pressButton("Correct");
  await fillField(label, text);
  await pressButton("Save changes");
}

it("shows the date, note and jobs", async () => {
  await renderInvoice({ invoiceDate: "2027-01-01", note: "Due in 30 days" });

  expect(screen.getByText("1 Jan 2027")).toBeOnTheScreen();
  expect(screen.getByText("Due in 30 days")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Balcony lighting/ })).toBeOnTheScreen();
});

it("says how many jobs in the total have no amount", async () => {
  await renderInvoice({ jobs: [buildUninvoicedJob({ amount: null })], totalAmount: "0.00" });

  expect(screen.getByText("Before VAT · 1 without an amount")).toBeOnTheScreen();
});

it("marks a rejected job", async () => {
  await renderInvoice({ jobs: [buildUninvoicedJob({ acceptance: "rejected" })] });

  expect(screen.getByText("Rejected")).toBeOnTheScreen();
});

it("offers a customer none of the provider's actions", async () => {
  await renderInvoice({ role: "customer" });

  expect(screen.queryByRole("button", { name: /Correct|Unlink|Copy lines/ })).not.toBeOnTheScreen();
});

it("copies the lines to the clipboard", async () => {
  await renderInvoice();

  await pressButton("Copy lines");

  await screen.findByText("1 line copied");
  expect(setStringAsync).toHaveBeenCalledWith(
    "Balcony lighting - 04/01/2027 - 210.00 EUR\nTotal before VAT - 210.00 EUR",
  );
});

it("corrects the number and keeps the calendar date", async () => {
  const { updates } = await renderInvoice({ invoiceDate: "2027-01-01" });

  await correctField("Invoice number", "2027/010");

  await screen.findByText("Invoice corrected");
  expect(updates).toEqual([{ externalNumber: "2027/010", invoiceDate: "2027-01-01", note: null }]);
  expect(await screen.findByText("2027/010")).toBeOnTheScreen();
});

it("discards an abandoned correction", async () => {
  const { updates } = await renderInvoice({ externalNumber: "2027/003" });
  await pressButton("Correct");
  await fillField("Invoice number", "2027/00");
  await pressButton("Close");

  await correctField("Note, only for you (optional)", "Paid");

  await screen.findByText("Invoice corrected");
  expect(updates).toMatchObject([{ externalNumber: "2027/003", note: "Paid" }]);
});

it("warns about a future date", async () => {
  await renderInvoice({ invoiceDate: toCalendarDate(addDays(new Date(), 1)) });

  await pressButton("Correct");

  expect(await screen.findByText("This date is in the future.")).toBeOnTheScreen();
});

it("marks the invoice's notification read", async () => {
  const invoiceId = buildInvoice().id;
  mockNotifications([buildNotification({ invoiceId })]);
  const readCalls = recordReadCalls();

  await renderInvoice({ id: invoiceId, role: "customer" });

  await waitFor(() => expect(readCalls).toMatchObject([{ invoiceId }]));
});

it("names the provider to a customer", async () => {
  await renderInvoice({ role: "customer" });

  expect(screen.getByText("Marco Ferri · 4 Jan 2027")).toBeOnTheScreen();
});

it("confirms an unlinking whose response was lost", async () => {
  server.use(
    http.delete(
      "/invoices/{invoice_id}",
      ({ response }) => response.untyped(HttpResponse.error()),
      { once: true },
    ),
    http.delete("/invoices/{invoice_id}", () => buildErrorResponse(404, "not_found")),
  );
  await renderInvoice();
  await pressButton("Unlink");

  await pressButton("Unlink invoice");

  expect(await screen.findByText("Invoice 2027/001 unlinked")).toBeOnTheScreen();
});

describe("when an open invoice disappears", () => {
  const project = buildProject({ role: "customer" });

  it.each([
    ["This invoice was unlinked", [project]],
    ["This invoice’s project was deleted", []],
  ])("says %j", async (expectedTitle, remainingProjects) => {
    mockProjects(project);
    const { services } = await renderInvoice({ role: "customer", projectId: project.id });
    mockProjects(...remainingProjects);
    server.use(http.get("/invoices/{invoice_id}", () => buildErrorResponse(404, "not_found")));

    await fireProjectChange(services, project.id);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

it("clears an emptied note with null", async () => {
  const { updates } = await renderInvoice({ note: "Due in 30 days" });

  await correctField("Note, only for you (optional)", " ");

  await screen.findByText("Invoice corrected");
  expect(updates).toMatchObject([{ note: null }]);
});

it("unlinks after a confirmation and leaves the screen", async () => {
  const unlinkedIds: string[] = [];
  server.use(
    http.delete("/invoices/{invoice_id}", ({ params, response }) => {
      unlinkedIds.push(params.invoice_id);
      return response(204).empty();
    }),
  );
  const { invoice } = await renderInvoice();
  await pressButton("Unlink");

  await pressButton("Unlink invoice");

  await screen.findByText("Invoice 2027/001 unlinked");
  expect(unlinkedIds).toEqual([invoice.id]);
  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

it("needs a connection to correct or unlink", async () => {
  const { services } = await renderInvoice();

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Correct" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Unlink" })).toBeDisabled();
  expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
});

it.each([
  [404, "not_found", "This invoice is no longer available"],
  [403, "membership_removed", "No longer a member"],
] as const)("explains a %i %s", async (status, code, expectedTitle) => {
  server.use(http.get("/invoices/{invoice_id}", () => buildErrorResponse(status, code)));

  await renderApp({ path: `/invoices/${buildInvoice().id}` });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
