import { screen, waitFor } from "@testing-library/react-native";

import { buildJob, buildProject, buildTotals } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockJob, mockJobList } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { http, server } from "@test/server";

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

describe("search", () => {
  it("requests the trimmed text across projects", async () => {
    const queries = mockJobList([buildJob()]);
    await renderApp({ path: "/job-list/search" });

    await fillField("Search projects and jobs", " 50% unità ");

    await waitFor(() => expect(queries).toContainEqual({ query: "50% unità" }));
  });

  it("stays within the project whose feed opened it", async () => {
    const project = buildProject();
    mockProjects(project);
    const queries = mockJobList([]);
    await renderApp({ path: `/projects/${project.id}` });
    await pressButton("Search jobs");

    await fillField("Search jobs", "fuse");

    await waitFor(() => expect(queries).toContainEqual({ projectId: project.id, query: "fuse" }));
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
