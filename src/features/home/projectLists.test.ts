import { buildProject } from "@test/factories";

import { countItemsToAnswer, searchProjects, sortWaitingFirst } from "./projectLists";

describe("countItemsToAnswer", () => {
  it.each([
    { role: "customer", archived: false, expectedCount: 3 },
    { role: "customer", archived: true, expectedCount: 1 },
    { role: "provider", archived: false, expectedCount: 0 },
  ] as const)(
    "returns $expectedCount for role=$role and archived=$archived",
    ({ role, archived, expectedCount }) => {
      const project = buildProject({ role, archived, pendingJobCount: 2, pendingRequestCount: 1 });

      expect(countItemsToAnswer(project)).toBe(expectedCount);
    },
  );
});

describe("sortWaitingFirst", () => {
  it("moves a project with a pending job to the front", () => {
    const answeredProject = buildProject({ role: "customer" });
    const waitingProject = buildProject({ role: "customer", pendingJobCount: 1 });

    expect(sortWaitingFirst([answeredProject, waitingProject])).toEqual([
      waitingProject,
      answeredProject,
    ]);
  });
});

describe("searchProjects", () => {
  it.each(["CAFFE", "dell'angolo", " galli "])("finds a project by %j", (searchText) => {
    const expectedProject = buildProject({
      name: "Caffè dell’Angolo",
      customerCompany: "Forno Galli",
    });

    expect(searchProjects([buildProject(), expectedProject], searchText)).toEqual([
      expectedProject,
    ]);
  });
});
