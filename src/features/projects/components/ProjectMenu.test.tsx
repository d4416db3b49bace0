import { screen, userEvent } from "@testing-library/react-native";

import type { ProjectRead, ProjectUpdate } from "@/shared/api/schema.generated";
import { buildProject } from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";
import { http, server } from "@test/server";

/** Opens the menu of `project`, and returns the list that records its PATCH bodies. */
async function renderMenu(project: ProjectRead) {
  const updateBodies: ProjectUpdate[] = [];
  mockProjects(project);
  server.use(
    http.patch("/projects/{project_id}", async ({ request, response }) => {
      updateBodies.push(await request.json());
      return response(200).json(project);
    }),
  );
  await renderApp({ path: `/projects/${project.id}` });
  await pressButton("Project options");
  return updateBodies;
}

it("clears the company with null", async () => {
  const updateBodies = await renderMenu(buildProject({ name: "Bakery", customerCompany: "Galli" }));
  await pressButton("Edit project");
  await userEvent.clear(screen.getByLabelText("Customer company (optional)"));

  await pressButton("Save");

  expect(await screen.findByText("Project saved")).toBeOnTheScreen();
  expect(updateBodies).toEqual([{ name: "Bakery", customerCompany: null }]);
});

it("archives a project after confirmation", async () => {
  const updateBodies = await renderMenu(buildProject());
  await pressButton("Archive project");

  await pressButton("Archive");

  expect(await screen.findByText("Project archived")).toBeOnTheScreen();
  expect(updateBodies).toEqual([{ archived: true }]);
});

it("warns of an uninvoiced amount before archiving", async () => {
  await renderMenu(buildProject({ uninvoicedCount: 3, uninvoicedAmount: "1040.00" }));

  await pressButton("Archive project");

  expect(screen.getByText("€1,040.00 of completed work isn’t invoiced yet.")).toBeOnTheScreen();
});

it("warns of an uninvoiced job without an amount before archiving", async () => {
  await renderMenu(buildProject({ uninvoicedCount: 1, uninvoicedAmount: "0.00" }));

  await pressButton("Archive project");

  expect(await screen.findByText("1 completed job isn’t invoiced yet.")).toBeOnTheScreen();
});

it("restores an archived project", async () => {
  const updateBodies = await renderMenu(buildProject({ archived: true }));

  await pressButton("Restore project");

  expect(await screen.findByText("Project restored")).toBeOnTheScreen();
  expect(updateBodies).toEqual([{ archived: false }]);
});

it("offers a customer no provider action", async () => {
  await renderMenu(buildProject({ role: "customer" }));

  expect(screen.getByText("Leave project")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Archive) project$/)).not.toBeOnTheScreen();
});

it("returns to Home after leaving", async () => {
  server.use(
    http.post("/projects/{project_id}/leave", ({ response }) => {
      mockProjects();
      return response(204).empty();
    }),
  );
  await renderMenu(buildProject({ role: "customer" }));
  await pressButton("Leave project");

  await pressButton("Leave");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
  expect(screen.getByText("You left the project")).toBeOnTheScreen();
});
