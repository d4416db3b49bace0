import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { InvoiceRead, Role } from "@/shared/api/schema.generated";
import { buildUninvoicedJob } from "@test/billing";
import { buildInvoice, buildPage, buildProject } from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const CSV_BYTES = [...Buffer.from("\uFEFFInvoice number\r\n2027/001\r\n")];

function mockInvoices(invoices: InvoiceRead[]) {
  server.use(http.get("/invoices", ({ response }) => response(200).json(buildPage(invoices))));
}

/** Returns the query parameters of each export call. */
function mockExport() {
  const exportQueries: Record<string, string>[] = [];
  server.use(
    http.get("/invoices/export", ({ request, response }) => {
      exportQueries.push(Object.fromEntries(new URL(request.url).searchParams));
      return response.untyped(new HttpResponse(Buffer.from(CSV_BYTES)));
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

describe("list", () => {
  it("shows one heading per month", async () => {
    mockInvoices(
      ["2027-01-05", "2027-01-01", "2026-12-31"].map((invoiceDate) =>
        buildInvoice({ invoiceDate }),
      ),
    );

    await renderInvoices();

    const headings = await screen.findAllByRole("heading", { name: /\d{4}$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      "January 2027",
      "December 2026",
    ]);
  });

  it.each([
    ["10.00", "and 2 more jobs"],
    [null, "and 2 more jobs · 2 without an amount"],
  ])("shows three of five jobs with the amount %j, then %j", async (amount, expectedText) => {
    const jobs = [1, 2, 3, 4, 5].map((index) =>
      buildUninvoicedJob({ title: `Job ${index}`, amount }),
    );
    mockInvoices([buildInvoice({ jobs })]);

    await renderInvoices();

    expect(await screen.findAllByText(/^Job \d$/)).toHaveLength(3);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens a listed invoice while offline", async () => {
    mockInvoices([buildInvoice({ note: "Due in 30 days" })]);
    const { services } = await renderInvoices();
    const card = await screen.findByRole("button", { name: /^Invoice 2027\/001/ });
    await setOnline(services, false);

    fireEvent.press(card);

    expect(await screen.findByText("Due in 30 days")).toBeOnTheScreen();
  });

  it("offers a provider the checklist when there is no invoice", async () => {
    await renderInvoices("provider");

    expect(await screen.findByRole("button", { name: "Choose jobs to invoice" })).toBeOnTheScreen();
  });

  it("offers a customer neither the checklist nor the export", async () => {
    await renderInvoices("customer");

    await screen.findByText("No invoices yet");
    expect(screen.queryByRole("button", { name: /Choose jobs|Export/ })).not.toBeOnTheScreen();
  });

  it("loads the invoices on Retry after a server error", async () => {
    server.use(http.get("/invoices", () => buildErrorResponse(503, "database_unavailable")));
    await renderInvoices();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockInvoices([buildInvoice()]);

    fireEvent.press(retryButton);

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
        content: new Uint8Array(CSV_BYTES),
      }),
    );
  });

  it("requests the project and year in the device's time zone", async () => {
    const exportQueries = mockExport();
    const { project, services } = await renderInvoices();

    await exportInvoices(/Last year/);

    await waitFor(() => expect(services.fileSharer.shareFile).toHaveBeenCalled());
    const year = String(new Date().getFullYear() - 1);
    expect(exportQueries).toEqual([{ projectId: project.id, year, timeZone: "Europe/Rome" }]);
  });

  it("offers a retry and shares nothing after a server error", async () => {
    server.use(http.get("/invoices/export", () => buildErrorResponse(503, "database_unavailable")));
    const { services } = await renderInvoices();

    await exportInvoices(/This year/);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
  });
});
