import { buildProject } from "@test/factories";

import { searchProjects } from "./searchProjects";

const project = buildProject({ name: "Caffè dell’Angolo – Łódź", customerCompany: "Forno Galli" });

it.each([
  "CAFFE",
  "caffe' angolo",
  "angolo  caffè",
  "dell'angolo",
  "dellangolo",
  "“angolo”, galli",
  "angolo - lodz",
])("finds a project by %j", (searchText) => {
  expect(searchProjects([buildProject(), project], searchText)).toEqual([project]);
});

it.each(["caffè roma", "", "?", "marco"])("finds no project of a provider by %j", (searchText) => {
  expect(searchProjects([project], searchText)).toEqual([]);
});

it.each(["forno", "ferri marco"])("finds a customer's project by %j", (searchText) => {
  expect(searchProjects([{ ...project, role: "customer" }], searchText)).toHaveLength(1);
});
