import { buildProject } from "@test/factories";

import { countDeletedData } from "./deletionCounts";

it("counts the jobs of active and archived projects", () => {
  const projects = [buildProject({ jobCount: 12 }), buildProject({ jobCount: 5, archived: true })];

  expect(countDeletedData(projects)).toEqual({ projectCount: 2, jobCount: 17, membershipCount: 0 });
});

it("counts another provider's project as a membership, without its jobs", () => {
  const projects = [buildProject({ role: "customer", jobCount: 9 })];

  expect(countDeletedData(projects)).toEqual({ projectCount: 0, jobCount: 0, membershipCount: 1 });
});
