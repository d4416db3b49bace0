import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import type { ProjectRead } from "@/shared/api/schema.generated";
import {
  buildBillingRequest,
  buildJob,
  buildMember,
  buildPage,
  buildProject,
} from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockJobList } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

async function renderFeed(overrides: Partial<ProjectRead> = {}) {
  const project = buildProject(overrides);
  mockProjects(project);
  await renderApp({ path: `/projects/${project.id}` });
  await screen.findByRole("heading", { name: project.name });
  return project;
}

describe("posts", () => {
  it("shows each job's amount, or that it has none", async () => {
    mockJobList([buildJob({ amount: "0.00" }), buildJob({ amount: null })]);

    await renderFeed({ uninvoicedAmount: "90.00" });

    expect(await screen.findByText("€0.00")).toBeOnTheScreen();
    expect(screen.getByText("No amount")).toBeOnTheScreen();
  });

  it("marks a high-priority job", async () => {
    mockJobList([buildJob({ priority: "high" })]);

    await renderFeed();

    expect(await screen.findByText("High")).toBeOnTheScreen();
  });

  it("loads the next page near the end", async () => {
    const firstPage = buildPage([buildJob()], "next");
    const secondPage = buildPage([buildJob({ title: "Older job" })]);
    server.use(
      http.get("/jobs", ({ query, response }) =>
        response(200).json(query.get("cursor") === "next" ? secondPage : firstPage),
      ),
    );

    await renderFeed();

    expect(await screen.findByText("Older job")).toBeOnTheScreen();
  });
});

it("shows the figure of each shortcut", async () => {
  await renderFeed({ uninvoicedAmount: "2005.00", invoiceCount: 4, memberCount: 3 });

  expect(screen.getByRole("button", { name: "To invoice" })).toHaveTextContent(/^€2,005\.00/);
  expect(screen.getByRole("button", { name: "Invoices" })).toHaveTextContent(/^4/);
  expect(screen.getByRole("button", { name: "Members" })).toHaveTextContent(/^3/);
});

describe("filters", () => {
  it.each([
    ["To do", { status: "todo" }],
    ["Done", { status: "done" }],
    ["Awaiting answer", { awaitingAnswer: "true" }],
  ])("%s requests %j", async (name, expectedQuery) => {
    const queries = mockJobList([buildJob()]);
    const project = await renderFeed();

    await fireEventAsync.press(screen.getByRole("radio", { name }));

    await waitFor(() =>
      expect(queries).toContainEqual({ projectId: project.id, ...expectedQuery }),
    );
  });

  it("leads from a filter without results back to all jobs", async () => {
    await renderFeed();
    await fireEventAsync.press(screen.getByRole("radio", { name: "Done" }));

    await pressButton("Show all jobs");

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });
});

describe("empty feed", () => {
  it.each([
    ["Invite a customer", "Members"],
    ["Post the first job", "New job"],
  ])("%s opens %s", async (buttonName, screenTitle) => {
    await renderFeed();

    await pressButton(buttonName);

    expect(await screen.findByRole("heading", { name: screenTitle })).toBeOnTheScreen();
  });

  it("stops asking for an invite once the project has a member", async () => {
    server.use(
      http.get("/projects/{project_id}/members", ({ response }) =>
        response(200).json([buildMember()]),
      ),
    );

    await renderFeed();

    await screen.findByRole("button", { name: "Post the first job" });
    expect(screen.queryByRole("button", { name: "Invite a customer" })).toBeNull();
  });
});

describe("customer", () => {
  it("has none of the provider's controls", async () => {
    await renderFeed({ role: "customer" });

    await screen.findByText("Each job that Marco Ferri posts will appear here.");
    expect(screen.queryByRole("button", { name: /^(New job|To invoice|Members)$/ })).toBeNull();
  });

  it("sees several waiting requests as one summary", async () => {
    await renderFeed({ role: "customer", canApprove: true, pendingRequestCount: 22 });

    expect(screen.getByRole("button", { name: /22 invoicing requests/ })).toBeOnTheScreen();
  });

  it("sees a request that waits for an answer", async () => {
    const page = buildPage([buildBillingRequest({ role: "customer" })]);
    server.use(http.get("/billing-requests", ({ response }) => response(200).json(page)));

    await renderFeed({ role: "customer", canApprove: true });

    expect(await screen.findByRole("button", { name: /Review request/ })).toBeOnTheScreen();
  });
});

describe("unavailable feed", () => {
  it("shows the prefetched to-do jobs of an unvisited project offline", async () => {
    const project = buildProject();
    mockProjects(project);
    const queries = mockJobList([
      buildJob({ projectId: project.id, title: "Oven line" }),
      buildJob({ title: "Job of another project" }),
    ]);
    const services = await renderApp();
    await screen.findByText(project.name);
    await waitFor(() => expect(queries).not.toEqual([]));
    await setOnline(services, false);

    await pressButton(new RegExp(project.name));

    expect(await screen.findByText("Oven line")).toBeOnTheScreen();
    expect(screen.queryByText("Job of another project")).toBeNull();
  });

  it("offers Restore instead of a new job when the project is archived", async () => {
    await renderFeed({ archived: true });

    await screen.findByText("No jobs yet");
    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(New job|Post the first job)$/ })).toBeNull();
  });

  it("loads on Retry after a server error", async () => {
    server.use(
      http.get("/jobs", ({ response }) =>
        response.untyped(buildErrorResponse(503, "database_unavailable")),
      ),
    );
    await renderFeed();
    await screen.findByText("Something went wrong on our side.");
    mockJobList([buildJob({ title: "Oven supply line" })]);

    await pressButton("Retry");

    expect(await screen.findByText("Oven supply line")).toBeOnTheScreen();
  });

  it.each([
    [403, "membership_removed", "No longer a member"],
    [404, "not_found", "This project was deleted"],
  ] as const)("answers %i %s with %j", async (status, code, expectedTitle) => {
    server.use(
      http.get("/projects/{project_id}", ({ response }) =>
        response.untyped(buildErrorResponse(status, code)),
      ),
    );

    await renderApp({ path: `/projects/${buildProject().id}` });

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });
});
