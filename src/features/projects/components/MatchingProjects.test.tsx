import { screen } from "@testing-library/react-native";

import { buildProject } from "@test/factories";
import { fillField, pressButton } from "@test/interactions";
import { mockProjects } from "@test/mockProjects";
import { renderApp } from "@test/renderApp";

async function renderSearchResults(searchText: string) {
  mockProjects(
    ...Array.from({ length: 50 }, (_, index) => buildProject({ name: `Site ${index}` })),
  );
  await renderApp({ path: "/job-list/search" });
  await fillField("Search projects and jobs", searchText);
}

it("lists only the matching projects", async () => {
  await renderSearchResults("49");

  expect(await screen.findByText(/^Site \d+$/)).toHaveTextContent("Site 49");
});

it("opens the feed of a matching project", async () => {
  await renderSearchResults("49");

  await pressButton("Site 49");

  expect(await screen.findByRole("heading", { name: "Site 49" })).toBeOnTheScreen();
});

it("lists the remaining matches on request", async () => {
  await renderSearchResults("9");

  await pressButton("Show all 5 projects");

  expect(screen.getAllByText(/^Site \d+$/)).toHaveLength(5);
});
