import { screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { ProjectCreate } from "@/shared/api/schema.generated";
import { buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { firePushMessage } from "@test/notifications";
import { renderApp, setOnline } from "@test/renderApp";
import { http, server } from "@test/server";

const storedProject = buildProject({ name: "Bakery refit", customerCompany: null });

function recordCreateRequests({ lostResponseCount = 0 } = {}) {
  const requestBodies: ProjectCreate[] = [];
  server.use(
    http.post("/projects", async ({ request, response }) => {
      requestBodies.push(await request.json());
      mockProjects(storedProject);
      const isResponseLost = requestBodies.length <= lostResponseCount;
      return isResponseLost
        ? response.untyped(HttpResponse.error())
        : response(201).json(storedProject);
    }),
  );
  return requestBodies;
}

async function renderEditor() {
  const services = await renderApp();
  await pressButton("New project");
  return services;
}

async function submitName(name: string) {
  await fillField("Project name", name);
  await pressButton("Create project");
}

it("saves the trimmed name and opens the feed", async () => {
  const requestBodies = recordCreateRequests();
  await renderEditor();

  await submitName(" Bakery refit ");

  expect(await screen.findByRole("heading", { name: "Bakery refit" })).toBeOnTheScreen();
  expect(requestBodies).toEqual([
    { id: expect.any(String), name: "Bakery refit", customerCompany: null, vatRate: null },
  ]);
});

it("shows a validation error below the name", async () => {
  await renderEditor();

  await submitName("   ");

  expect(await screen.findByRole("alert")).toHaveTextContent("Give the project a name.");
});

it("reuses the project id after a lost response", async () => {
  const requestBodies = recordCreateRequests({ lostResponseCount: 1 });
  await renderEditor();
  await submitName("Bakery refit");
  await screen.findByRole("button", { name: "Retry" });

  await pressButton("Create project");

  expect(await screen.findByText("Project created")).toBeOnTheScreen();
  expect(requestBodies[1]).toEqual(requestBodies[0]);
});

it("uses a new id once a project whose response was lost is listed", async () => {
  const requestBodies = recordCreateRequests({ lostResponseCount: 1 });
  const services = await renderEditor();
  await submitName("Bakery refit");
  await screen.findByRole("button", { name: "Retry" });
  await pressButton("Close");
  mockProjects(buildProject(requestBodies[0]));
  await firePushMessage(services, { type: "ready" });
  await screen.findByText("Bakery refit");
  await pressButton("New project");

  await submitName("Bakery refit");

  await screen.findByRole("heading", { name: "Bakery refit" });
  expect(new Set(requestBodies.map(({ id }) => id)).size).toBe(2);
});

it("saves the difference when the server returns an earlier attempt", async () => {
  recordCreateRequests();
  const updateBodies: unknown[] = [];
  server.use(
    http.patch("/projects/{project_id}", async ({ request, response }) => {
      updateBodies.push(await request.json());
      return response(200).json(storedProject);
    }),
  );
  await renderEditor();

  await submitName("Bakery rewiring");

  expect(await screen.findByText("Project created")).toBeOnTheScreen();
  expect(updateBodies).toEqual([{ name: "Bakery rewiring", customerCompany: null, vatRate: null }]);
});

it("keeps the typed name after closing", async () => {
  await renderEditor();
  await fillField("Project name", "Bakery");
  await pressButton("Close");

  await pressButton("New project");

  expect(screen.getByLabelText("Project name")).toHaveDisplayValue("Bakery");
});

it("needs a connection", async () => {
  const services = await renderEditor();

  await setOnline(services, false);

  expect(screen.getByRole("button", { name: "Create project" })).toBeDisabled();
  expect(screen.getByText("You need a connection to do this.")).toBeOnTheScreen();
});
