import { i18n } from "@/shared/i18n/i18n";

import { buildEmailSchema, buildRequiredTextSchema } from "./validation";

const t = i18n.getFixedT("en");

it.each([
  ["😀😀😀", true],
  ["  abc  ", true],
  ["abcd", false],
  ["   ", false],
])("a required text of at most 3 code points: %j is valid=%s", (text, isValid) => {
  expect(buildRequiredTextSchema(t, 3, "Required").safeParse(text).success).toBe(isValid);
});

it.each([
  ["d'angelo+work@example.co.uk", true],
  ["info@caffè.it", true],
  ["mario@example", false],
  ["Anna <anna@example.com>, Luca <luca@example.com>", false],
  ["anna@example.com, Luca <luca@example.com>", false],
  ["mario@example,com", false],
  ["mario rossi@example.com", false],
])("the email address %j is valid=%s", (email, isValid) => {
  expect(buildEmailSchema(t).safeParse(email).success).toBe(isValid);
});

it.each([
  " Anna@Example.com ",
  "Anna Neri <anna@example.com>",
  '"Neri, Anna" <anna@example.com>;',
  '"anna@example.com" <anna@example.com>',
  "<anna@example.com>",
  "'anna@example.com' <anna@example.com>",
  "anna@example.com<mailto:anna@example.com>",
  "Anna Neri [mailto:anna@example.com]",
  "anna@example.com (Anna Neri)",
  "Email: anna@example.com",
  "mailto:anna%40example.com",
  "anna@example.com\u200b",
  "\u202aanna@example.com\u202c\u00a0",
  "mailto:anna@example.com?subject=Hello",
  "(anna@example.com).",
])("the pasted text %j gives its address", (text) => {
  expect(buildEmailSchema(t).parse(text)).toBe("anna@example.com");
});
