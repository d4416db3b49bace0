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

it.each([
  ["Rossi S.r.l.", "rossi srl"],
  ["Rossi Srl", "rossi s.r.l."],
  ["Rete Wi–Fi", "wifi"],
  ["Rete WiFi", "wi-fi"],
  ["Via Roma 12/A", "12a"],
  ["2° piano", "2º piano"],
  ["2º piano", "2° piano"],
  ["Cavo 3×2,5", "3x2,5"],
  ["Casa Kılıç", "kilic"],
  ["Pausa ☕", "☕"],
  ["Videocitofono", "cito\u00adfono\u200b"],
])("finds %j by %j, as the server's job search does", (name, searchText) => {
  expect(searchProjects([buildProject({ name })], searchText)).toHaveLength(1);
});
