import { buildProject } from "@test/factories";

import { formatLostProjects } from "./formatLostProjects";

it.each([
  [["A"], "“A”"],
  [["A", "B", "C"], "“A”, “B” and “C”"],
  [["A", "B", "C", "D", "E"], "“A”, “B”, “C” and 2 other projects"],
])("names the projects %j as %s", (names, expectedList) => {
  const projects = names.map((name) => buildProject({ name }));

  expect(formatLostProjects(projects)).toBe(`You’re no longer a member of ${expectedList}`);
});
