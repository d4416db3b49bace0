import { screen, waitFor } from "@testing-library/react-native";

import type { InvoiceMonthRead, InvoiceRead, Role } from "@/shared/api/schema.generated";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildInvoice, buildPage, buildProject } from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { buildFileResponse, buildInvoiceMonth, CSV_CONTENT, CSV_HEADER } from "@test/invoices";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

function mockInvoices(invoices: InvoiceRead[], months: InvoiceMonthRead[] = [buildInvoiceMonth()]) {
  server.use(
    http.get("/invoices/monthly-totals", ({ response }) => response(200).json(months)),
    http.get("/invoices", ({ query, response }) =>
      response(200).json(
        buildPage(
          invoices.filter(({ invoiceDate }) => invoiceDate.startsWith(`${query.get("year")}-`)),
        ),
      ),
    ),
  );
}

/** Returns the query parameters of each export call. */
function mockExport(content = CSV_CONTENT, { missingByteCount = 0 } = {}) {
  const exportQueries: Record<string, string>[] = [];
  server.use(
    http.get("/invoices/export", ({ request, response }) => {
      exportQueries.push(Object.fromEntries(new URL(request.url).searchParams));
      return response.untyped(buildFileResponse(content, { missingByteCount }));
    }),
  );
  return exportQueries;
}

async function renderInvoices(role: Role = "provider") {
  const project = buildProject({ role });
  mockProjects(project);
  const services = await renderApp({ path: `/projects/${project.id}/invoices` });
  return { project, services };
}

async function exportInvoices(period: RegExp) {
  await pressButton("Export invoices");
  await pressButton(period);
}

beforeEach(() => mockInvoices([], []));

describe("with invoices in two years", () => {
  beforeEach(async () => {
    mockInvoices(
      ["2027-02-05", "2027-02-01", "2027-01-31", "2026-12-31"].map((invoiceDate) =>
        buildInvoice({ invoiceDate }),
      ),
      [
        buildInvoiceMonth({ year: 2027, month: 2, amount: "420.10" }),
        buildInvoiceMonth({ year: 2027, month: 1, amount: "1000.20" }),
        buildInvoiceMonth({ year: 2026, month: 12, amount: "150.00" }),
      ],
    );
    await renderInvoices();
    await screen.findByRole("heading", { name: "January 2027" });
  });

  it("shows one heading per month of the latest year", () => {
    const headings = screen.getAllByRole("heading", { name: /\d{4}$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      "February 2027",
      "January 2027",
    ]);
  });

  it("sums the year", () => {
    expect(screen.getByText("€1,420.30")).toBeOnTheScreen();
  });

  it("gives the chart a text alternative", () => {
    const name = "Invoiced by month. January 2027: €1,000.20; February 2027: €420.10";

    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  });

  it("switches to another year", async () => {
    await pressButton("Year, 2027");

    await pressElement(await screen.findByRole("radio", { name: "2026" }));

    expect(await screen.findByRole("heading", { name: "December 2026" })).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "January 2027" })).not.toBeOnTheScreen();
  });
});

describe("list", () => {
  it("does not say before VAT when none is due", async () => {
    mockInvoices([buildInvoice({ vatRate: "0.00" })], [buildInvoiceMonth({ isVatExempt: true })]);

    await renderInvoices();

    await screen.findByText("2027/001");
    expect(screen.queryByText(/before VAT/i)).not.toBeOnTheScreen();
  });

  it("names the provider of a customer's invoice", async () => {
    mockInvoices([buildInvoice({ role: "customer" })]);

    await renderInvoices("customer");

    expect(await screen.findByText("2027/001 · Marco Ferri")).toBeOnTheScreen();
  });

  it("shows three of five jobs, and counts the rest", async () => {
    const jobs = [1, 2, 3, 4, 5].map((index) =>
      buildUninvoicedJob({ title: `Job ${index}`, amount: null }),
    );
    mockInvoices([buildInvoice({ jobs })]);

    await renderInvoices();

    expect(await screen.findAllByText(/^Job \d$/)).toHaveLength(3);
    expect(screen.getByText("and 2 more jobs · 2 without an amount")).toBeOnTheScreen();
  });

  it("opens a listed invoice while offline", async () => {
    mockInvoices([buildInvoice({ note: "Due in 30 days" })]);
    const { services } = await renderInvoices();
    const card = await screen.findByRole("button", { name: /^Invoice 2027\/001/ });
    await setOnline(services, false);

    await pressElement(card);

    expect(await screen.findByText("Due in 30 days")).toBeOnTheScreen();
  });

  it("offers a provider the checklist when there is no invoice", async () => {
    await renderInvoices("provider");

    expect(await screen.findByRole("button", { name: "Choose jobs to invoice" })).toBeOnTheScreen();
  });

  it("does not offer a customer the checklist", async () => {
    await renderInvoices("customer");

    await screen.findByText("No invoices yet");
    expect(screen.queryByRole("button", { name: /Choose jobs/ })).not.toBeOnTheScreen();
  });

  it("loads the invoices on Retry after a server error", async () => {
    server.use(
      http.get("/invoices/monthly-totals", () => buildErrorResponse(500, "internal_error")),
    );
    await renderInvoices();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockInvoices([buildInvoice()]);

    await pressElement(retryButton);

    expect(await screen.findByText("2027/001")).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("shares the CSV file with its byte order mark", async () => {
    mockExport();
    const { services } = await renderInvoices();

    await exportInvoices(/All years/);

    await waitFor(() =>
      expect(services.fileSharer.shareFile).toHaveBeenCalledWith({
        fileName: "invoices.csv",
        mimeType: "text/csv",
        content: new Uint8Array(Buffer.from(CSV_CONTENT)),
      }),
    );
  });

  it("requests a customer's project and year in the device's time zone", async () => {
    const exportQueries = mockExport();
    const { project, services } = await renderInvoices("customer");

    await exportInvoices(/Last year/);

    await waitFor(() => expect(services.fileSharer.shareFile).toHaveBeenCalled());
    const year = String(new Date().getFullYear() - 1);
    expect(exportQueries).toEqual([
      { projectId: project.id, role: "customer", year, timeZone: "Europe/Rome" },
    ]);
  });

  it("says that there is nothing to export instead of sharing a header row", async () => {
    mockExport(CSV_HEADER);
    const { services } = await renderInvoices();

    await exportInvoices(/All years/);

    expect(await screen.findByText("There are no invoices to export.")).toBeOnTheScreen();
    expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
  });

  it("offers a retry and shares nothing when the response is incomplete", async () => {
    mockExport(CSV_CONTENT, { missingByteCount: 4 });
    const { services } = await renderInvoices();

    await exportInvoices(/This year/);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
  });
});
