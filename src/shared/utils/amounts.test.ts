import { sumAmounts, sumJobs, toAmount } from "./amounts";

it.each([
  [68000, "680.00"],
  [5, "0.05"],
  [0, "0.00"],
  [-50, "-0.50"],
])("converts %i cents to %j", (cents, expectedAmount) => {
  expect(toAmount(cents)).toBe(expectedAmount);
});

it("sums in integer cents", () => {
  expect(sumAmounts(["0.10", "0.20"])).toBe("0.30");
});

it("counts a missing amount, but not a zero amount, as missing", () => {
  expect(sumJobs([{ amount: null }, { amount: "0.00" }]).missingAmountCount).toBe(1);
});
