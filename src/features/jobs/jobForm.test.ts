import { i18n } from "@/shared/i18n/i18n";

import type { JobContent } from "./jobContent";
import {
  buildJobSchema,
  EMPTY_JOB_FORM_VALUES,
  type JobFormValues,
  rebaseFormValues,
  toFormValues,
} from "./jobForm";

const validValues: JobFormValues = { ...EMPTY_JOB_FORM_VALUES, title: "Oven line" };
const labour = { description: "Labour", quantity: "6.50", unitPrice: "45.00" };

describe("buildJobSchema", () => {
  const schema = buildJobSchema(i18n.getFixedT("en"), "en");

  it.each<[string, Partial<JobFormValues>]>([
    ["Enter a title.", { title: "  " }],
    ["Use at most 120 characters.", { title: "x".repeat(121) }],
    ["Use at most 4000 characters.", { description: "x".repeat(4001) }],
    ["The amount can’t be negative.", { amountText: "-5" }],
    ["A dot starts the decimals. For 1250, write it without the dot.", { amountText: "1.250" }],
    ["Use at most two decimals.", { amountText: "12.5055" }],
    [
      "The total can’t be negative. Lower the discount or add a line.",
      { priceItems: [{ ...labour, unitPrice: "-0.01" }] },
    ],
    [
      "The total can’t be above €99,999,999.99.",
      { priceItems: [{ ...labour, unitPrice: "99999999.99" }] },
    ],
  ])("reports %j", (expectedMessage, overrides) => {
    const { error } = schema.safeParse({ ...validValues, ...overrides });

    expect(error?.issues).toMatchObject([
      { path: Object.keys(overrides), message: expectedMessage },
    ]);
  });

  it("takes the amount from the price items", () => {
    expect(schema.parse({ ...validValues, priceItems: [labour] }).amount).toBe("292.50");
  });
});

describe.each(["en", "it"] as const)("toFormValues in %s", (language) => {
  it.each([
    { amount: "1250.00", priceItems: [] },
    { amount: null, priceItems: [] },
    { amount: "292.50", priceItems: [labour] },
  ])("is inverted by the schema for amount=$amount", (price) => {
    const schema = buildJobSchema(i18n.getFixedT(language), language);
    const content: JobContent = {
      title: "Oven line",
      description: "6 mm² cable",
      priority: "high",
      plannedDate: "2027-01-12",
      isBillable: false,
      ...price,
    };

    expect(schema.parse(toFormValues(content, language))).toEqual(content);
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

  it("does not replace an edited amount with newer price items", () => {
    const editedValues = { ...validValues, amountText: "300" };
    const latestValues = { ...validValues, priceItems: [labour] };

    expect(rebaseFormValues(editedValues, validValues, latestValues)).toEqual(editedValues);
  });
});
