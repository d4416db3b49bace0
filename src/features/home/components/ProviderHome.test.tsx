import { screen } from "@testing-library/react-native";

import { buildProject, buildTotals } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

describe("totals", () => {
  const tiles = [
    { title: "Done, not invoiced", value: "9 jobs, €3,465.00" },
    { title: "High priority", value: "2" },
    { title: "To do", value: "6" },
    { title: "Done today", value: "1" },
    { title: "Done this week", value: "3" },
    { title: "Done this month", value: "4" },
    { title: "Done this year", value: "5" },
  ];

  it.each(tiles)("opens the job list from the tile '$title: $value'", async ({ title, value }) => {
    const totals = buildTotals({
      uninvoicedCount: 9,
      uninvoicedAmount: "3465.00",
      highPriorityCount: 2,
      todoCount: 6,
      doneTodayCount: 1,
      doneWeekCount: 3,
      doneMonthCount: 4,
      doneYearCount: 5,
    });
    server.use(http.get("/totals", ({ response }) => response(200).json(totals)));
    await renderApp();

    await pressButton(`${title}: ${value}`);

    expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("are not shown as failed while another screen covers Home", async () => {
    await renderApp({ path: "/not-sent" });

    await screen.findByText("Create your first project", { includeHiddenElements: true });

    expect(screen.queryByText("We couldn’t load this", { includeHiddenElements: true })).toBeNull();
  });

  it("still lists the projects when the totals fail to load", async () => {
    mockProjects(buildProject({ name: "Bakery refit" }));
    server.use(
      http.get("/totals", ({ response }) =>
        response.untyped(buildErrorResponse(500, "internal_error")),
      ),
    );

    await renderApp();

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.getByText("Bakery refit")).toBeOnTheScreen();
  });
});

describe("projects", () => {
  it("asks a new account to create one", async () => {
    await renderApp();

    expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
  });

  it("tells a new account which address an invite must go to", async () => {
    await renderApp();

    expect(await screen.findByText(/Have it sent to user@example.com/)).toBeOnTheScreen();
  });

  it("shows the progress and the uninvoiced amount", async () => {
    mockProjects(
      buildProject({ jobCount: 12, doneCount: 9, uninvoicedCount: 4, uninvoicedAmount: "2005.00" }),
    );

    await renderApp();

    expect(await screen.findByText("9 of 12 done")).toBeOnTheScreen();
    expect(screen.getByText("€2,005.00")).toBeOnTheScreen();
  });

  it("counts the uninvoiced jobs when none has an amount", async () => {
    mockProjects(buildProject({ uninvoicedCount: 2, uninvoicedAmount: "0.00" }));

    await renderApp();

    expect(await screen.findByText("2 jobs")).toBeOnTheScreen();
  });

  it("sums the open requests of all projects", async () => {
    mockProjects(
      buildProject({ approvedRequestCount: 1, pendingRequestCount: 1 }),
      buildProject({ approvedRequestCount: 1 }),
    );

    await renderApp();

    expect(await screen.findByText("2 ready to invoice · 1 waiting")).toBeOnTheScreen();
  });

  it("tags only the projects with an open request", async () => {
    mockProjects(buildProject({ name: "Bakery", pendingRequestCount: 1 }), buildProject());

    await renderApp();

    expect(await screen.findByRole("button", { name: "Bakery" })).toContainElement(
      screen.getByText("Permission asked"),
    );
  });

  it("collapses archived projects", async () => {
    mockProjects(buildProject({ name: "Old warehouse", archived: true }));

    await renderApp();

    expect(await screen.findByRole("button", { name: "Archived" })).toBeCollapsed();
    expect(screen.queryByText("Old warehouse")).not.toBeOnTheScreen();
  });

  it("expands archived projects on a press", async () => {
    mockProjects(buildProject({ name: "Old warehouse", archived: true }));
    await renderApp();

    await pressButton("Archived");

    expect(await screen.findByText("Old warehouse")).toBeOnTheScreen();
  });
});

describe("New job", () => {
  it("opens the editor at once with one active project", async () => {
    mockProjects(
      buildProject({ name: "Old warehouse", archived: true }),
      buildProject({ name: "Bakery" }),
    );
    await renderApp();

    await pressButton("New job");

    await screen.findByLabelText("Title");
    expect(screen.getByText("Bakery")).toBeOnTheScreen();
  });

  it("offers a search among many projects", async () => {
    mockProjects(
      ...Array.from({ length: 8 }, (_, index) => buildProject({ name: `Site ${index}` })),
    );
    await renderApp();
    await pressButton("New job");

    await fillField("Search projects", "7");

    expect(screen.getByText(/^Site \d$/)).toHaveTextContent("Site 7");
  });

  it("asks for the project when there are several", async () => {
    mockProjects(buildProject({ name: "Bakery" }), buildProject({ name: "Hotel" }));
    await renderApp();
    await pressButton("New job");

    await pressButton("Hotel");

    await screen.findByLabelText("Title");
    expect(screen.getByText("Hotel")).toBeOnTheScreen();
  });
});
