import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { buildProject, buildUser } from "@test/factories";
import { pressElement } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { firePushMessage } from "@test/notifications";
import { renderApp, restartApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

it("greets a firm by its whole name", async () => {
  await renderApp({ user: buildUser({ displayName: "Studio Tecnico Bianchi" }) });

  expect(await screen.findByText("Hello, Studio Tecnico Bianchi")).toBeOnTheScreen();
});

describe("role switch", () => {
  const ownProject = buildProject({ name: "Bakery refit" });
  const sharedProject = buildProject({
    name: "Office garden",
    role: "customer",
    pendingJobCount: 1,
    pendingRequestCount: 2,
  });

  it.each([ownProject, sharedProject])("is absent with only the role $role", async (project) => {
    mockProjects(project);

    await renderApp();

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
  });

  it("counts the jobs and requests that wait in the inactive role", async () => {
    mockProjects(ownProject, sharedProject);

    await renderApp();

    expect(await screen.findByRole("radio", { name: "Shared with me" })).toHaveTextContent(/3$/);
  });

  it("lists only the projects of the selected role", async () => {
    mockProjects(ownProject, sharedProject);
    await renderApp();

    await pressElement(await screen.findByRole("radio", { name: "Shared with me" }));

    expect(await screen.findByText("Office garden")).toBeOnTheScreen();
    expect(screen.queryByText("Bakery refit")).not.toBeOnTheScreen();
  });

  it("keeps the selected role across a restart", async () => {
    mockProjects(ownProject, sharedProject);
    const services = await renderApp();
    await pressElement(await screen.findByRole("radio", { name: "Shared with me" }));

    await restartApp(services);

    expect(await screen.findByRole("radio", { name: "Shared with me" })).toBeChecked();
  });
});

describe("states", () => {
  it("loads the projects on Retry after a server error", async () => {
    server.use(
      http.get("/projects", ({ response }) =>
        response.untyped(buildErrorResponse(500, "internal_error")),
      ),
    );
    await renderApp();
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockProjects(buildProject({ name: "Bakery refit" }));

    await pressElement(retryButton);

    expect(await screen.findByText("Bakery refit")).toBeOnTheScreen();
  });

  it("shows the cached totals with their fetch time while offline", async () => {
    const services = await renderApp();
    await screen.findByLabelText("To do: 0");

    await setOnline(services, false);

    expect(screen.getByText(/^Offline · last updated \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("To do: 0")).toBeOnTheScreen();
  });

  it("marks the totals as old when the server cannot be reached", async () => {
    const services = await renderApp();
    await screen.findByLabelText("To do: 0");
    server.use(http.untyped.all("*", () => HttpResponse.error()));

    await firePushMessage(services, { type: "ready" });

    expect(await screen.findByText(/^Can’t reach the server · last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText("To do: 0")).toBeOnTheScreen();
  });

  it("explains an empty cache while offline", async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
  });
});
