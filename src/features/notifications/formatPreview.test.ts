import { buildNotification } from "@test/factories";

import { formatPreview } from "./formatPreview";

test.each([
  { name: "the project's name without a quote", quote: null, expected: "Via Roma flat" },
  { name: "a quote in quotation marks", quote: "Not needed", expected: "“Not needed”" },
  { name: "several lines as one", quote: "Monday?\n\nThanks", expected: "“Monday? Thanks”" },
  {
    name: "56 whole code points of a long quote",
    quote: "👍".repeat(57),
    expected: `“${"👍".repeat(56)}…”`,
  },
])("formatPreview returns $name", ({ quote, expected }) => {
  expect(formatPreview(buildNotification({ quote }))).toBe(expected);
});
