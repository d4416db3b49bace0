import { i18n } from "@/shared/i18n/i18n";

import { buildInvoiceSchema } from "./invoiceSchema";

const VALID_VALUES = { externalNumber: "2027/041", invoiceDate: "2027-01-04", note: "" };
const YEAR_MESSAGE = `Choose a date from 2000 to ${new Date().getFullYear() + 1}.`;

const schema = buildInvoiceSchema(i18n.getFixedT("en"));

it.each([
  ["a blank number", { externalNumber: " " }, "Enter the invoice number."],
  ["a long number", { externalNumber: "9".repeat(41) }, "Use at most 40 characters."],
  ["a long note", { note: "x".repeat(501) }, "Use at most 500 characters."],
  ["a year long past", { invoiceDate: "1927-01-04" }, YEAR_MESSAGE],
  ["a year far ahead", { invoiceDate: "2207-01-04" }, YEAR_MESSAGE],
])("refuses %s", (_description, values, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, ...values });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});
