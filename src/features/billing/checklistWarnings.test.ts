import { i18n } from "@/shared/i18n/i18n";
import { buildUninvoicedJob } from "@test/billingFactories";

import { listInvoiceWarnings, listRequestWarnings } from "./checklistWarnings";

const t = i18n.getFixedT("en");

function buildApprovedJob() {
  return buildUninvoicedJob({ billingStatus: "approved", billingRequestId: "request-1" });
}

it.each([
  [{}, []],
  [{ acceptance: "rejected" }, ["Includes 1 job that the customer rejected."]],
  [
    { lastBillingAnswer: "deferred" },
    ["Includes 1 job that the customer asked you to bill later."],
  ],
  [
    { lastBillingAnswer: "rejected" },
    ["Includes 1 job from a request that the customer rejected."],
  ],
] as const)("warns before invoicing a job with %j: %j", (fields, expectedWarnings) => {
  const jobs = [buildUninvoicedJob(fields)];

  expect(listInvoiceWarnings(t, jobs, jobs)).toEqual(expectedWarnings);
});

it("warns that an omitted job loses its approval", () => {
  const jobs = [buildApprovedJob(), buildApprovedJob()];

  expect(listInvoiceWarnings(t, jobs, jobs.slice(0, 1))).toEqual([
    expect.stringMatching(/^1 approved job is left out/),
  ]);
});

it("does not warn about a request that the invoice does not cover", () => {
  const eligibleJob = buildUninvoicedJob();

  expect(listInvoiceWarnings(t, [eligibleJob, buildApprovedJob()], [eligibleJob])).toEqual([]);
});

it("does not warn before requesting a deferred job again", () => {
  expect(listRequestWarnings(t, [buildUninvoicedJob({ lastBillingAnswer: "deferred" })])).toEqual(
    [],
  );
});
