import { screen, waitFor } from "@testing-library/react-native";

import type { JobRead } from "@/shared/api/schema.generated";
import { buildJob, buildPage, buildProject, buildTotals } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { buildCustomerJob, mockJob, mockJobList } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

describe("list behind a tile", () => {
  it("requests the filters of its kind", async () => {
    const queries = mockJobList([]);

    await renderApp({ path: "/job-list/todo" });

    await waitFor(() => expect(queries).toEqual([{ role: "provider", status: "todo" }]));
  });

  it("shows the count and sum of its tile", async () => {
    const totals = buildTotals({ uninvoicedCount: 9, uninvoicedAmount: "3465.00" });
    server.use(http.get("/totals", ({ response }) => response(200).json(totals)));

    await renderApp({ path: "/job-list/uninvoiced" });

    expect(await screen.findByText("9 jobs · €3,465.00")).toBeOnTheScreen();
  });

  it("says how many jobs of its sum have no amount", async () => {
    const totals = buildTotals({ uninvoicedCount: 1, missingAmountCount: 1 });
    server.use(http.get("/totals", ({ response }) => response(200).json(totals)));
    mockJobList([buildJob({ amount: null })]);

    await renderApp({ path: "/job-list/uninvoiced" });

    expect(await screen.findByText("1 job has no amount")).toBeOnTheScreen();
  });

  it("leads from uninvoiced jobs to the checklist", async () => {
    mockJobList([buildJob()]);

    await renderApp({ path: "/job-list/uninvoiced" });

    expect(await screen.findByRole("button", { name: "Choose jobs to invoice" })).toBeOnTheScreen();
  });

  it("opens the job of a row", async () => {
    const job = buildJob();
    mockJobList([job]);
    mockJob(job);
    await renderApp({ path: "/job-list/todo" });

    await pressButton(new RegExp(job.title));

    expect(await screen.findByRole("heading", { name: job.title })).toBeOnTheScreen();
  });

  it("explains an empty list", async () => {
    await renderApp({ path: "/job-list/todo" });

    expect(await screen.findByText("Nothing left to do")).toBeOnTheScreen();
  });
});

describe("row", () => {
  const now = new Date().toISOString();

  it.each<[string | RegExp, Partial<JobRead>]>([
    ["Rejected", { acceptance: "rejected" }],
    ["Accepted", { acceptance: "accepted" }],
    ["Archived", { projectArchived: true }],
    ["No charge", { isBillable: false }],
    ["Posted today", { createdAt: now }],
    ["Done today", { status: "done", doneAt: now }],
    [/^Planned for Tue 12 Jan/, { plannedDate: "2027-01-12" }],
  ])("shows %s", async (expectedText, overrides) => {
    mockJobList([buildJob(overrides)]);

    await renderApp({ path: "/job-list/search" });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("names the provider and project of a job to accept", async () => {
    mockJobList([buildCustomerJob()]);

    await renderApp({ path: "/job-list/awaitingAnswer" });

    expect(await screen.findByText("Marco Ferri · Via Roma flat")).toBeOnTheScreen();
  });
});

it("loads a failed next page on Retry", async () => {
  server.use(
    http.get("/jobs", ({ query, response }) =>
      query.has("cursor")
        ? response.untyped(buildErrorResponse(503, "database_unavailable"))
        : response(200).json(buildPage([buildJob()], "next")),
    ),
  );
  await renderApp({ path: "/job-list/doneYear" });
  await screen.findByRole("button", { name: "Retry" });
  mockJobList([buildJob({ title: "Older job" })]);

  await pressButton("Retry");

  expect(await screen.findByText("Older job")).toBeOnTheScreen();
});

describe("search", () => {
  it("shows the figures of its results inside a totals list", async () => {
    const summary = { jobCount: 2, amount: "500.00", missingAmountCount: 0 };
    server.use(http.get("/jobs/summary", ({ response }) => response(200).json(summary)));
    await renderApp({ path: "/job-list/uninvoiced" });

    await fillField("Search jobs", "socket");

    expect(await screen.findByText("2 jobs · €500.00")).toBeOnTheScreen();
  });

  it("requests the trimmed text across projects", async () => {
    const queries = mockJobList([buildJob()]);
    await renderApp({ path: "/job-list/search" });

    await fillField("Search projects and jobs", " 50% unità ");

    await waitFor(() =>
      expect(queries).toContainEqual({ query: "50% unità", includeArchived: "true" }),
    );
  });

  it("stays within the project whose feed opened it", async () => {
    const project = buildProject();
    mockProjects(project);
    const queries = mockJobList([]);
    await renderApp({ path: `/projects/${project.id}` });
    await pressButton("Search jobs");

    await fillField("Search jobs", "fuse");

    await waitFor(() =>
      expect(queries.at(-1)).toMatchObject({ projectId: project.id, query: "fuse" }),
    );
  });

  it("names the text that matched nothing", async () => {
    await renderApp({ path: "/job-list/search" });

    await fillField("Search projects and jobs", "boiler");

    expect(await screen.findByText("No title or description contains “boiler”.")).toBeOnTheScreen();
  });

  it("does not show earlier results for a search made offline", async () => {
    const job = buildJob();
    mockJobList([job]);
    const services = await renderApp({ path: "/job-list/search" });
    await screen.findByText(job.title);
    await setOnline(services, false);

    await fillField("Search projects and jobs", "boiler");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.queryByText(job.title)).toBeNull();
  });
});
