import { buildProject } from "@test/factories";

import { searchProjects } from "./searchProjects";

it.each(["CAFFE", "dell'angolo", " galli "])("finds a project by %j", (searchText) => {
  const expectedProject = buildProject({
    name: "Caffè dell’Angolo",
    customerCompany: "Forno Galli",
  });

  expect(searchProjects([buildProject(), expectedProject], searchText)).toEqual([expectedProject]);
});
