import { formatInvoiceLines } from "./invoiceLines";

const PANEL = {
  title: "Quadro dell’unità",
  amount: "1234.50",
  doneAt: "2027-01-04T09:00:00Z",
  priceItems: [],
};
const DIMMER = {
  title: "Hallway dimmer",
  amount: "0.55",
  doneAt: "2027-01-05T09:00:00Z",
  priceItems: [],
};

it("writes one line per job and the total in English", () => {
  expect(formatInvoiceLines([PANEL, DIMMER], null, "en").split("\n")).toEqual([
    "Quadro dell'unità - 04/01/2027 - 1234.50 EUR",
    "Hallway dimmer - 05/01/2027 - 0.55 EUR",
    "Total before VAT - 1235.05 EUR",
  ]);
});

it("uses a decimal comma in Italian", () => {
  expect(formatInvoiceLines([PANEL], null, "it").split("\n")).toEqual([
    "Quadro dell'unità - 04/01/2027 - 1234,50 EUR",
    "Totale IVA esclusa - 1234,50 EUR",
  ]);
});

it("says how many jobs have no amount", () => {
  expect(formatInvoiceLines([{ ...DIMMER, amount: null }], null, "en").split("\n")).toEqual([
    "Hallway dimmer - 05/01/2027 - No amount",
    "Total before VAT - 0.00 EUR - 1 without an amount",
  ]);
});

it("dates a job in the device's time zone, Europe/Rome", () => {
  const text = formatInvoiceLines([{ ...DIMMER, doneAt: "2026-12-31T23:30:00Z" }], null, "en");

  expect(text).toContain("01/01/2027");
});

it("writes a job's price items below it", () => {
  const priceItems = [
    { description: "Manodopera", quantity: "6.50", unitPrice: "45.00" },
    { description: "Sconto", quantity: "1.00", unitPrice: "-0.50" },
  ];

  const text = formatInvoiceLines([{ ...PANEL, amount: "292.00", priceItems }], null, "it");

  expect(text.split("\n")).toEqual([
    "Quadro dell'unità - 04/01/2027 - 292,00 EUR",
    "  Manodopera: 6,5 x 45,00 EUR = 292,50 EUR",
    "  Sconto: 1 x -0,50 EUR = -0,50 EUR",
    "Totale IVA esclusa - 292,00 EUR",
  ]);
});

it("does not mention VAT when none is due", () => {
  expect(formatInvoiceLines([DIMMER], "0.00", "en")).toMatch(/\nTotal - 0.55 EUR$/);
});
