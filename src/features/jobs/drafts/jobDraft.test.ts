import { jobDraftSchema, migrateVersion0Drafts } from "./jobDraft";

const version0Values = {
  title: "Oven line",
  description: "",
  priority: "normal",
  amountText: "60",
  isAlreadyDone: false,
  files: [],
};

function buildVersion0Draft(version: number) {
  return { base: { jobId: "job-id", version, values: version0Values }, values: version0Values };
}

it("keeps a new job's draft in its project, with defaults for the newer fields", () => {
  const drafts = migrateVersion0Drafts({ "project-id": buildVersion0Draft(0) });

  expect(jobDraftSchema.parse(Object.values(drafts)[0])).toMatchObject({
    projectId: "project-id",
    values: { ...version0Values, plannedDate: null, priceItems: [], isBillable: true },
  });
});

it("keeps the version that an edit started from", () => {
  const drafts = migrateVersion0Drafts({ "job-id": buildVersion0Draft(3) });

  expect(jobDraftSchema.parse(drafts["job-id"]).base.version).toBe(3);
});

it("drops only an unreadable draft", () => {
  const drafts = migrateVersion0Drafts({ "job-id": buildVersion0Draft(3), "other-id": 42 });

  expect(Object.keys(drafts)).toEqual(["job-id"]);
});
