import { screen, waitFor } from "@testing-library/react-native";

import { mockRequests } from "@test/billing";
import { buildEligibleProject, buildThreeJobRequest } from "@test/billingFactories";
import { buildInvoice, buildPage, buildProject } from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { buildFileResponse, buildInvoiceMonth, CSV_CONTENT } from "@test/invoices";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

jest.mock("expo-clipboard");

const flatProject = buildProject({ name: "Via Roma flat" });
const bakeryProject = buildProject({ name: "Bakery refit" });
const sharedProject = buildProject({ name: "Office garden", role: "customer" });

function renderBillingTab() {
  return renderApp({ path: "/invoicing" });
}

async function selectOption(name: string | RegExp) {
  await pressElement(await screen.findByRole("radio", { name }));
}

function getHeadings() {
  return screen.getAllByRole("heading").map((heading) => heading.props.children);
}

it("groups a provider's requests by what comes next", async () => {
  mockRequests(
    buildThreeJobRequest("invoiced"),
    buildThreeJobRequest("pending"),
    buildThreeJobRequest("modified"),
  );

  await renderBillingTab();

  await screen.findByText("Earlier");
  expect(getHeadings()).toEqual([
    "Invoicing",
    "Ready to invoice",
    "Waiting for an answer",
    "Earlier",
  ]);
});

it("groups a customer's requests as waiting and earlier", async () => {
  mockProjects(sharedProject);
  mockRequests(
    buildThreeJobRequest("accepted", { role: "customer" }),
    buildThreeJobRequest("pending", { role: "customer" }),
  );

  await renderBillingTab();

  await screen.findByText("Earlier");
  expect(getHeadings()).toEqual(["Invoicing", "Waiting for you", "Earlier"]);
});

it("lists several waiting requests as rows, oldest first", async () => {
  mockProjects(sharedProject);
  mockRequests(
    buildThreeJobRequest("pending", { role: "customer", projectName: "Newer project" }),
    buildThreeJobRequest("pending", { role: "customer", projectName: "Older project" }),
  );

  await renderBillingTab();

  const [firstRow] = await screen.findAllByRole("button", { name: /Marco Ferri/ });
  expect(firstRow).toHaveTextContent(/Older project/);
});

it("lists nothing as waiting for a customer who cannot approve", async () => {
  mockProjects(sharedProject);
  mockRequests(buildThreeJobRequest("pending", { role: "customer", canApprove: false }));

  await renderBillingTab();

  expect(await screen.findByText("Waiting for an answer")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Review request|Remind/ })).not.toBeOnTheScreen();
});

it("names the provider and amount of a customer's earlier request", async () => {
  mockProjects(sharedProject);
  mockRequests(buildThreeJobRequest("modified", { role: "customer" }));

  await renderBillingTab();

  expect(await screen.findByText(/^Marco Ferri · 2 jobs/)).toBeOnTheScreen();
  expect(screen.getByText("€500.00")).toBeOnTheScreen();
});

it("lists requests without their lines", async () => {
  const includeLinesValues = new Set<string | null>();
  server.use(
    http.get("/billing-requests", ({ query, response }) => {
      includeLinesValues.add(query.get("includeLines"));
      return response(200).json(buildPage([]));
    }),
  );

  await renderBillingTab();

  await screen.findByText("No requests yet");
  expect([...includeLinesValues]).toEqual(["false"]);
});

it("fetches a listed request's lines to copy them", async () => {
  mockRequests(buildThreeJobRequest("modified"));
  await renderBillingTab();

  await pressButton("Copy lines");

  expect(await screen.findByText("2 lines copied")).toBeOnTheScreen();
});

it("exports what is ready to invoice", async () => {
  mockRequests(buildThreeJobRequest("accepted"));
  server.use(
    http.get("/billing-requests/export", ({ response }) =>
      response.untyped(buildFileResponse(CSV_CONTENT)),
    ),
  );
  const { fileSharer } = await renderBillingTab();

  await pressButton("Export CSV");

  await waitFor(() =>
    expect(fileSharer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "ready-to-invoice.csv" }),
    ),
  );
});

it("compares the approved amount of a reduced request with the requested one", async () => {
  mockRequests(buildThreeJobRequest("modified"));

  await renderBillingTab();

  expect(await screen.findByText("€500.00")).toBeOnTheScreen();
  expect(screen.getByText("of €1,040.00 requested")).toBeOnTheScreen();
});

it("shows an approved request from a later page without scrolling", async () => {
  server.use(
    http.get("/billing-requests", ({ query, response }) => {
      if (!query.getAll("state").includes("pending")) return response(200).json(buildPage([]));
      if (query.has("cursor"))
        return response(200).json(buildPage([buildThreeJobRequest("accepted")]));
      return response(200).json(buildPage([buildThreeJobRequest("pending")], "second-page"));
    }),
  );

  await renderBillingTab();

  expect(await screen.findByText("Ready to invoice")).toBeOnTheScreen();
});

it("switches to the requests of the other role", async () => {
  mockProjects(flatProject, sharedProject);
  mockRequests(buildThreeJobRequest("pending", { role: "customer" }));
  await renderBillingTab();
  await screen.findByText("No requests yet");

  await selectOption(/Shared with me/);

  expect(await screen.findByRole("button", { name: "Review request" })).toBeOnTheScreen();
});

it("filters the requests by project", async () => {
  mockProjects(flatProject, bakeryProject);
  mockRequests(buildThreeJobRequest("pending", { projectId: flatProject.id }));
  await renderBillingTab();

  await pressButton("Filter by project");
  await selectOption(/Bakery refit/);

  expect(await screen.findByText("No requests in this project")).toBeOnTheScreen();
});

it("shows the invoices in their own section", async () => {
  server.use(
    http.get("/invoices/monthly-totals", ({ response }) =>
      response(200).json([buildInvoiceMonth()]),
    ),
    http.get("/invoices", ({ response }) =>
      response(200).json(buildPage([buildInvoice({ externalNumber: "2025/041" })])),
    ),
  );
  await renderBillingTab();

  await selectOption("Invoices");

  expect(await screen.findByText("2025/041")).toBeOnTheScreen();
});

it("reminds the customer from a pending request's card", async () => {
  const request = buildThreeJobRequest("pending");
  const remindedRequest = { ...request, remindedAt: new Date().toISOString() };
  mockRequests(request);
  server.use(
    http.post("/billing-requests/{request_id}/remind", ({ response }) => {
      mockRequests(remindedRequest);
      return response(200).json(remindedRequest);
    }),
  );
  await renderBillingTab();

  await pressButton("Remind");

  expect(await screen.findByText(/reminded today/)).toBeOnTheScreen();
});

it("opens the checklist directly when one project has uninvoiced work", async () => {
  mockProjects(flatProject, { ...bakeryProject, uninvoicedCount: 1 });
  server.use(
    http.get("/projects/{project_id}/uninvoiced-jobs", ({ response }) => response(200).json([])),
  );
  await renderBillingTab();

  await pressButton("Choose jobs to invoice");

  expect(await screen.findByText("Jobs to invoice")).toBeOnTheScreen();
  expect(screen.getByText("Bakery refit")).toBeOnTheScreen();
});

it("asks for the project when several of the user's own have uninvoiced work", async () => {
  mockProjects(
    ...[flatProject, bakeryProject, sharedProject].map((project) => ({
      ...project,
      uninvoicedCount: 2,
    })),
  );
  await renderBillingTab();

  await pressButton("Choose jobs to invoice");

  expect(await screen.findByRole("button", { name: /Bakery refit/ })).toBeOnTheScreen();
  expect(screen.queryByText("Office garden")).not.toBeOnTheScreen();
});

it("does not offer to ask all customers when only one project has a job to request", async () => {
  mockProjects({ ...flatProject, uninvoicedCount: 2 }, { ...bakeryProject, uninvoicedCount: 1 });
  server.use(
    http.get("/eligible-projects", ({ response }) => response(200).json([buildEligibleProject()])),
  );

  await renderBillingTab();

  await screen.findByRole("button", { name: "Choose jobs to invoice" });
  await waitFor(() => expect(screen.queryByText("Ask all customers")).not.toBeOnTheScreen());
});

it("shows no sum in the project picker for jobs without an amount", async () => {
  mockProjects(
    { ...flatProject, uninvoicedCount: 2 },
    { ...bakeryProject, uninvoicedCount: 1, uninvoicedAmount: "760.00" },
  );
  await renderBillingTab();

  await pressButton("Choose jobs to invoice");

  expect(await screen.findByText("2 jobs")).toBeOnTheScreen();
  expect(screen.getByText("1 job · €760.00")).toBeOnTheScreen();
});

it("counts the requests that wait for the user on the tab", async () => {
  mockProjects(
    { ...flatProject, approvedRequestCount: 1, pendingRequestCount: 4 },
    { ...sharedProject, pendingRequestCount: 2 },
  );

  await renderBillingTab();

  expect(await screen.findByRole("tab", { name: "Invoicing, 3" })).toBeOnTheScreen();
});

it("loads the requests on Retry after a server error", async () => {
  server.use(
    http.get("/billing-requests", ({ response }) =>
      response.untyped(buildErrorResponse(503, "database_unavailable")),
    ),
  );
  await renderBillingTab();
  await screen.findByRole("button", { name: "Retry" });
  mockRequests(buildThreeJobRequest("pending"));

  await pressButton("Retry");

  expect(await screen.findByText("Waiting for an answer")).toBeOnTheScreen();
});
