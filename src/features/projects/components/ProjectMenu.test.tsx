import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { ProjectRead, ProjectUpdate } from "@/shared/api/schema.generated";
import { buildProject } from "@test/factories";
import { fillField, pressButton, pressElement } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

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
  await fillField("Customer company (optional)", "");

  await pressButton("Save");

  expect(await screen.findByText("Project saved")).toBeOnTheScreen();
  expect(updateBodies).toEqual([{ name: "Bakery", customerCompany: null, vatRate: null }]);
});

it("saves a VAT rate that is not a preset", async () => {
  const updateBodies = await renderMenu(buildProject({ vatRate: "22.00" }));
  await pressButton("Edit project");
  await pressElement(screen.getByRole("radio", { name: "Other" }));
  await fillField("VAT rate (%)", "5,5");

  await pressButton("Save");

  await screen.findByText("Project saved");
  expect(updateBodies).toMatchObject([{ vatRate: "5.50" }]);
});

it("reopens the editor with the stored values", async () => {
  await renderMenu(buildProject({ name: "Bakery" }));
  await pressButton("Edit project");
  await fillField("Project name", "Bak");
  await pressButton("Close");
  await pressButton("Project options");

  await pressButton("Edit project");

  expect(screen.getByLabelText("Project name")).toHaveDisplayValue("Bakery");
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

it("returns to Home when the response to leaving was lost", async () => {
  server.use(
    http.untyped.post("*/leave", () => HttpResponse.error(), { once: true }),
    http.untyped.post("*/leave", () => buildErrorResponse(403, "membership_removed")),
  );
  await renderMenu(buildProject({ role: "customer" }));
  await pressButton("Leave project");

  await pressButton("Leave");

  expect(await screen.findByText("You left the project")).toBeOnTheScreen();
  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});
