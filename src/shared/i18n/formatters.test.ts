import { FORMATTERS } from "./formatters";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-15T12:00:00+01:00") }));
afterEach(() => jest.useRealTimers());

it.each([
  ["en", "1040.00", "€1,040.00"],
  ["it", "1040.00", "1.040,00\u00a0€"],
  ["it", "-22.50", "−22,50\u00a0€"],
  ["en", "0.07", "€0.07"],
  ["en", "49999999995.01", "€49,999,999,995.01"],
] as const)("formatAmount in %s writes %s as %s", (language, amount, expected) => {
  expect(FORMATTERS[language].formatAmount(amount)).toBe(expected);
});

it.each([
  ["2027-01-15T12:02:00+01:00", "Just now"],
  ["2027-01-15T11:40:00+01:00", "20 min ago"],
  ["2027-01-15T11:00:00+01:00", "1 hour ago"],
  ["2027-01-14T23:00:00+01:00", "Yesterday"],
  ["2026-12-29T10:00:00+01:00", "29 Dec"],
  ["2026-01-20T10:00:00+01:00", "20 Jan 2026"],
])("formatTimeAgo writes %s as %s", (timestamp, expected) => {
  expect(FORMATTERS.en.formatTimeAgo(timestamp)).toBe(expected);
});

it.each([
  ["2027-01-15", "oggi"],
  ["2027-01-09", "il 9 gen"],
  ["2027-01-08", "l’8 gen"],
])("formatDayPhrase in Italian writes %s as %s", (date, expected) => {
  expect(FORMATTERS.it.formatDayPhrase(date)).toBe(expected);
});

it("reads a calendar date as local midnight", () => {
  expect(FORMATTERS.en.formatTime("2027-01-01")).toBe("00:00");
});

it.each([
  ["formatWeekday", "2027-01-08", "Venerdì 8 gennaio"],
  ["formatWeekday", "2026-12-29", "Martedì 29 dicembre 2026"],
  ["formatShortWeekday", "2027-01-12", "mar 12 gen"],
  ["formatShortWeekday", "2028-01-12", "mer 12 gen 2028"],
  ["formatQuantity", "6.50", "6,5"],
] as const)("%s in Italian writes %s as %s", (formatterName, value, expected) => {
  expect(FORMATTERS.it[formatterName](value)).toBe(expected);
});
