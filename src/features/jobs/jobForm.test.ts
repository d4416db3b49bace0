import { i18n } from "@/shared/i18n/i18n";

import {
  buildJobSchema,
  EMPTY_JOB_FORM_VALUES,
  type JobContent,
  type JobFormValues,
  rebaseFormValues,
  toFormValues,
  toJobContent,
} from "./jobForm";

const validValues: JobFormValues = { ...EMPTY_JOB_FORM_VALUES, title: "Oven line" };

describe("buildJobSchema", () => {
  const schema = buildJobSchema(i18n.getFixedT("en"), "en");

  it.each<[string, Partial<JobFormValues>]>([
    ["Enter a title.", { title: "  " }],
    ["Use at most 120 characters.", { title: "x".repeat(121) }],
    ["Use at most 4000 characters.", { description: "x".repeat(4001) }],
    ["The amount can’t be negative.", { amountText: "-5" }],
    ["Use at most two decimals.", { amountText: "1.250" }],
  ])("reports %j", (expectedMessage, overrides) => {
    const { error } = schema.safeParse({ ...validValues, ...overrides });

    expect(error?.issues).toMatchObject([
      { path: Object.keys(overrides), message: expectedMessage },
    ]);
  });
});

describe("toFormValues", () => {
  it.each(["en", "it"] as const)("is inverted by toJobContent in %s", (language) => {
    const content: JobContent = {
      title: "Oven line",
      description: "6 mm² cable",
      priority: "high",
      amount: "1250.00",
    };

    expect(toJobContent(toFormValues(content, language), language)).toEqual(content);
  });
});

describe("rebaseFormValues", () => {
  it("keeps the edited fields and updates the others", () => {
    const editedValues = { ...validValues, title: "Hob line" };
    const latestValues = { ...validValues, title: "Oven cable", amountText: "900.00" };

    expect(rebaseFormValues(editedValues, validValues, latestValues)).toMatchObject({
      title: "Hob line",
      amountText: "900.00",
    });
  });
});
