import { buildRequestLine } from "@test/billingFactories";

import { getCombinedVatDisplay, getLineFlag } from "./requestRules";

it.each([
  [null, "pending", null],
  ["accepted", "accepted", null],
  ["accepted", "pending", "changed"],
  ["rejected", "rejected", "rejected"],
  ["rejected", "pending", "rejected"],
] as const)(
  "flags lastAnswer=%s with acceptance=%s as %s",
  (lastAnswer, acceptance, expectedFlag) => {
    expect(getLineFlag(buildRequestLine({ lastAnswer, acceptance }))).toBe(expectedFlag);
  },
);

it.each([
  [["0.00", "0.00"], "0.00"],
  [["0.00", "22.00"], null],
  [["22.00", "22.00"], null],
  [[], null],
])("combines the rates %j to %j", (vatRates, expectedRate) => {
  expect(getCombinedVatDisplay(vatRates.map((vatRate) => ({ vatRate })))).toEqual({
    vatRate: expectedRate,
  });
});
