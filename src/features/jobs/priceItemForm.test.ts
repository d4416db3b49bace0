import { i18n } from "@/shared/i18n/i18n";

import {
  buildPriceItemSchema,
  type PriceItemFormValues,
  toPriceItemFormValues,
} from "./priceItemForm";

const t = i18n.getFixedT("en");
const validValues: PriceItemFormValues = { description: "Labour", quantity: "1", unitPrice: "45" };

it("reads a quantity as it reads an amount", () => {
  const values = { description: " Labour ", quantity: "6,5", unitPrice: "€ 1.045" };

  expect(buildPriceItemSchema(t, "it", "charge").parse(values)).toEqual({
    description: "Labour",
    quantity: "6.50",
    unitPrice: "1045.00",
  });
});

it.each(["22.5", "-22.5"])("subtracts a discount entered as %s", (unitPrice) => {
  const item = buildPriceItemSchema(t, "en", "discount").parse({ ...validValues, unitPrice });

  expect(item.unitPrice).toBe("-22.50");
});

it.each<[string, Partial<PriceItemFormValues>]>([
  ["Say what this line is for.", { description: " " }],
  ["Enter a quantity.", { quantity: "" }],
  ["The quantity must be above 0.", { quantity: "0" }],
  ["The quantity must be above 0.", { quantity: "-1" }],
  ["Use at most two decimals.", { quantity: "0.125" }],
  ["Enter an amount.", { unitPrice: "" }],
  ["Enter only a number, such as 6.5.", { quantity: "6.5 h" }],
  ["Enter only a number, such as 120.50.", { unitPrice: "45/h" }],
])("reports %j for %j", (expectedMessage, overrides) => {
  const schema = buildPriceItemSchema(t, "en", "charge");

  const { error } = schema.safeParse({ ...validValues, ...overrides });

  expect(error?.issues).toMatchObject([{ path: Object.keys(overrides), message: expectedMessage }]);
});

describe.each(["en", "it"] as const)("toPriceItemFormValues in %s", (language) => {
  it.each([
    ["charge", "1250.00", "0.45"],
    ["charge", "1250.50", "-3.00"],
    ["discount", "1.00", "-22.50"],
  ] as const)("is inverted by the %s schema for %s × %s", (kind, quantity, unitPrice) => {
    const item = { description: "Cable", quantity, unitPrice };

    const values = toPriceItemFormValues(item, language, kind);

    expect(buildPriceItemSchema(t, language, kind).parse(values)).toEqual(item);
  });
});
