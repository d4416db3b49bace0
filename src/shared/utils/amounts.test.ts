import { sumAmounts } from "./amounts";

it("sums in integer cents", () => {
  expect(sumAmounts([{ amount: "0.10" }, { amount: "0.20" }]).totalCents).toBe(30);
});

it("counts a missing amount, but not a zero amount, as missing", () => {
  expect(sumAmounts([{ amount: null }, { amount: "0.00" }]).missingAmountCount).toBe(1);
});
