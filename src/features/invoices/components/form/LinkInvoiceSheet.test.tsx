import { screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { InvoiceCreate } from "@/shared/api/schema.generated";
import { toCalendarDate } from "@/shared/utils/dates";
import { renderChecklist, toggleRow } from "@test/billing";
import { buildUninvoicedJob } from "@test/billingFactories";
import { buildInvoice, buildPage } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const LINK_PATH = "/projects/{project_id}/invoices";
const DUPLICATE_MESSAGE = "This project already has an invoice with this number in that year.";

const intercomJob = buildUninvoicedJob({ title: "Video intercom", amount: "540.00" });
const jobWithoutAmount = buildUninvoicedJob({ title: "Earth wiring check", amount: null });

/** Returns the body of each call. The first `lostResponseCount` calls get no response. */
function mockLinking({ lostResponseCount = 0 } = {}) {
  const bodies: InvoiceCreate[] = [];
  server.use(
    http.post(LINK_PATH, async ({ request, response }) => {
      const body = await request.json();
      bodies.push(body);
      if (bodies.length <= lostResponseCount) return response.untyped(HttpResponse.error());
      return response(201).json(buildInvoice(bodies.find(({ id }) => id === body.id)));
    }),
    http.get("/invoices/{invoice_id}", ({ params, response }) => {
      const body = bodies.find(({ id }) => id === params.invoice_id);
      return body && response(200).json(buildInvoice(body));
    }),
  );
  return bodies;
}

async function selectJobAndOpenSheet(title: string) {
  await toggleRow(title);
  await pressButton("Link invoice");
  await screen.findByLabelText("Invoice number");
}

async function renderSheet() {
  const checklist = await renderChecklist([intercomJob, jobWithoutAmount]);
  await selectJobAndOpenSheet(intercomJob.title);
  return checklist;
}

async function submitNumber(externalNumber: string) {
  await fillField("Invoice number", externalNumber);
  await pressButton(/as invoiced$/);
}

async function addJobWithoutAmount() {
  await pressButton("Close");
  await selectJobAndOpenSheet(jobWithoutAmount.title);
}

it("links the selected jobs with the trimmed number and today's date", async () => {
  const bodies = mockLinking();
  await renderSheet();

  await submitNumber(" 2025/041 ");

  await screen.findByText("Invoice 2025/041 linked");
  expect(bodies).toEqual([
    {
      id: expect.any(String),
      jobIds: [intercomJob.id],
      jobVersions: { [intercomJob.id]: 1 },
      externalNumber: "2025/041",
      invoiceDate: toCalendarDate(new Date()),
      note: null,
    },
  ]);
});

describe("after an earlier invoice", () => {
  beforeEach(async () => {
    const lastInvoice = { externalNumber: "041/A", invoiceDate: "2027-01-04" };
    server.use(
      http.get("/invoices/last-linked", ({ response }) => response(200).json(lastInvoice)),
    );
    await renderSheet();
  });

  it("names its number and leaves the field empty", async () => {
    expect(await screen.findByText("Last linked: 041/A")).toBeOnTheScreen();
    expect(screen.getByLabelText("Invoice number")).toHaveDisplayValue("");
  });

  it("fills in the next number on one press", async () => {
    await pressButton("Use 042/A");

    expect(screen.getByLabelText("Invoice number")).toHaveDisplayValue("042/A");
  });
});

it("warns about a number that another project has in that year", async () => {
  const otherInvoice = buildInvoice({ externalNumber: "41", projectName: "Bakery refit" });
  const year = new Date().getFullYear();
  server.use(
    http.get("/invoices", ({ query, response }) => {
      const isMatch = query.get("externalNumber") === "41" && query.get("year") === String(year);
      return response(200).json(buildPage(isMatch ? [otherInvoice] : []));
    }),
  );
  await renderSheet();

  await fillField("Invoice number", " 41");

  expect(
    await screen.findByText(`You already used 41 in ${year}, for Bakery refit.`),
  ).toBeOnTheScreen();
});

it("says how many jobs in the sum have no amount", async () => {
  await renderSheet();

  await addJobWithoutAmount();

  expect(screen.getByText("2 jobs · €540.00 · 1 without an amount")).toBeOnTheScreen();
});

it("keeps the typed number when it is closed and reopened", async () => {
  await renderSheet();
  await fillField("Invoice number", "2025/041");

  await addJobWithoutAmount();

  expect(screen.getByLabelText("Invoice number")).toHaveDisplayValue("2025/041");
});

it("shows a validation error below the number", async () => {
  await renderSheet();

  await submitNumber(" ");

  expect(await screen.findByText("Enter the invoice number.")).toBeOnTheScreen();
});

it("needs a connection", async () => {
  const { services } = await renderSheet();

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Mark 1 job as invoiced" })).toBeDisabled();
  expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
});

it("blocks the link when an amount changes while it is open", async () => {
  const { fireLiveUpdate } = await renderSheet();

  await fireLiveUpdate([{ ...intercomJob, amount: "900.00", version: 2 }]);

  expect(await screen.findByText(/A job has just changed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Mark 1 job as invoiced" })).toBeDisabled();
});

it("does not offer to copy lines with an outdated amount", async () => {
  const { fireLiveUpdate } = await renderSheet();

  await fireLiveUpdate([{ ...intercomJob, amount: "900.00", version: 2 }]);

  await screen.findByText(/A job has just changed/);
  expect(screen.queryByRole("button", { name: "Copy lines" })).not.toBeOnTheScreen();
});

it("returns to the checklist when the server refuses a job", async () => {
  server.use(http.post(LINK_PATH, () => buildErrorResponse(409, "job_not_eligible")));
  await renderSheet();

  await submitNumber("2025/041");

  expect(await screen.findByRole("checkbox", { name: /Video intercom/ })).toBeOnTheScreen();
});

describe("with a duplicate number", () => {
  beforeEach(async () => {
    server.use(http.post(LINK_PATH, () => buildErrorResponse(409, "duplicate_invoice_number")));
    await renderSheet();
    await submitNumber("2027/001");
  });

  it("shows the refusal and keeps the input", async () => {
    expect(await screen.findByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Invoice number")).toHaveDisplayValue("2027/001");
  });

  it("removes the refusal when the number changes", async () => {
    await screen.findByText(DUPLICATE_MESSAGE);

    await fillField("Invoice number", "2027/002");

    await waitFor(() => expect(screen.queryByText(DUPLICATE_MESSAGE)).not.toBeOnTheScreen());
  });
});

describe("after a lost response", () => {
  let bodies: InvoiceCreate[];

  function countDistinctIds() {
    return new Set(bodies.map(({ id }) => id)).size;
  }

  beforeEach(async () => {
    bodies = mockLinking({ lostResponseCount: 1 });
    await renderSheet();
    await submitNumber("2025/041");
    await screen.findByText("We couldn’t reach the server.");
  });

  it("retries with the same id", async () => {
    await submitNumber("2025/041");

    await screen.findByText("Invoice 2025/041 linked");
    expect(countDistinctIds()).toBe(1);
  });

  it("saves a changed number as a correction of the stored invoice", async () => {
    server.use(
      http.patch("/invoices/{invoice_id}", async ({ params, request, response }) =>
        response(200).json(buildInvoice({ ...(await request.json()), id: params.invoice_id })),
      ),
    );

    await submitNumber("2025/042");

    expect(await screen.findByText("Invoice 2025/042 linked")).toBeOnTheScreen();
    expect(countDistinctIds()).toBe(1);
  });

  it("uses a new id for a different selection", async () => {
    await addJobWithoutAmount();

    await submitNumber("2025/042");

    await screen.findByText("Invoice 2025/042 linked");
    expect(countDistinctIds()).toBe(2);
  });
});
