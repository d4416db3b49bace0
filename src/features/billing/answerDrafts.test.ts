import { buildThreeJobRequest, JOB_IDS } from "@test/billingFactories";

import { hasUnrecordedChanges } from "./answerDrafts";

const request = buildThreeJobRequest("modified", { reason: "Too dear" });
const recordedDraft = { uncheckedJobIds: JOB_IDS.slice(2), reason: "Too dear " };

it.each([
  ["no input", { uncheckedJobIds: [], reason: "" }, false],
  ["the recorded answer", recordedDraft, false],
  ["a longer reason", { ...recordedDraft, reason: "Too dear, and too late" }, true],
  ["another unchecked job", { ...recordedDraft, uncheckedJobIds: JOB_IDS.slice(1) }, true],
])("compares a draft that has %s with the recorded answer", (_description, draft, expected) => {
  expect(hasUnrecordedChanges(draft, request)).toBe(expected);
});
