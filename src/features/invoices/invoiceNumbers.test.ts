import { getNextInvoiceNumber } from "./invoiceNumbers";

it.each([
  ["2027/041", "2027/042"],
  ["41/2027", "42/2027"],
  ["41", "42"],
  ["2027", "2028"],
  ["2027/099", "2027/100"],
  ["999/2027", "1000/2027"],
  ["FPR 41/27", "FPR 42/27"],
  ["27-0041", "27-0042"],
  ["27/2027", "28/2027"],
  ["2041/2027", "2042/2027"],
  ["41/A/2027", "42/A/2027"],
  ["FT-2027-01-009", "FT-2027-01-010"],
  ["41/2026", "42/2026"],
  ["FPR 18/26", "FPR 19/26"],
  ["5/2027/V1", "6/2027/V1"],
  ["V1/2027/041", "V1/2027/042"],
  ["12345678901234567899", "12345678901234567900"],
  ["PROFORMA", null],
])("follows %j with %j in the same year", (externalNumber, expectedNumber) => {
  const lastInvoice = { externalNumber, invoiceDate: "2027-01-04" };

  expect(getNextInvoiceNumber(lastInvoice, "2027-02-01")).toBe(expectedNumber);
});

it.each([
  ["2026/118", "2027/001"],
  ["2026/41", "2027/1"],
  ["118/2026", "1/2027"],
  ["041/26", "001/27"],
  ["118", "119"],
])("follows %j with %j in the next year", (externalNumber, expectedNumber) => {
  const lastInvoice = { externalNumber, invoiceDate: "2026-12-30" };

  expect(getNextInvoiceNumber(lastInvoice, "2027-01-04")).toBe(expectedNumber);
});
