import { buildEligibleProject, buildUninvoicedJob } from "@test/billingFactories";

import { buildProjectSelection } from "./bulkSelection";

const pricedJob = buildUninvoicedJob();
const jobWithoutAmount = buildUninvoicedJob({ amount: null });
const rejectedJob = buildUninvoicedJob({ acceptance: "rejected" });

it.each([
  ["priced jobs", { jobs: [pricedJob] }, true],
  ["only an invitee", { approverStatus: "invited" as const }, true],
  ["nobody who can approve", { approverStatus: "none" as const }, false],
  ["a job without an amount", { jobs: [pricedJob, jobWithoutAmount] }, false],
  ["only rejected jobs", { jobs: [rejectedJob] }, false],
])(
  "decides whether a project with %s starts checked",
  (_description, fields, expectedIsChecked) => {
    expect(buildProjectSelection(buildEligibleProject(fields)).isChecked).toBe(expectedIsChecked);
  },
);

it("starts without rejected jobs", () => {
  const project = buildEligibleProject({ jobs: [pricedJob, rejectedJob] });

  expect(buildProjectSelection(project).jobs).toEqual([pricedJob]);
});

it("keeps a project with a job without an amount checked once the provider checks it", () => {
  const project = buildEligibleProject({ jobs: [jobWithoutAmount] });

  expect(buildProjectSelection(project, { isChecked: true }).isChecked).toBe(true);
});

it("unchecks a project once its chosen jobs are requested", () => {
  const project = buildEligibleProject({ jobs: [pricedJob] });

  const selection = buildProjectSelection(project, { isChecked: true, jobIds: ["requested-job"] });

  expect(selection.isChecked).toBe(false);
});

it("selects at most 500 jobs", () => {
  const jobs = Array.from({ length: 501 }, () => buildUninvoicedJob());

  expect(buildProjectSelection(buildEligibleProject({ jobs })).jobs).toHaveLength(500);
});
