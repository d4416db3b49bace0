import { formatTotal } from "./totalText";

it.each([
  [null, "gross", "€85.00", "Before VAT"],
  ["0.00", "gross", "€85.00", "No VAT due"],
  ["0.00", "net", "€85.00", "No VAT due"],
  ["22.00", "gross", "€103.70", "€85.00 + 22% VAT"],
  ["22.00", "net", "€85.00", "Before VAT · €103.70\u00a0with\u00a0VAT"],
] as const)(
  "formats 85.00 with vatRate=%j and figure=%s",
  (vatRate, figure, figureText, vatCaption) => {
    expect(formatTotal("85.00", { vatRate, figure }, "en")).toEqual({ figureText, vatCaption });
  },
);
