import { extractCode } from "./signInCode";

it.each([
  ["a typed digit", "48", "482", "482"],
  ["a deleted digit", "482", "48", "48"],
  ["a typed letter", "48", "48a", "48"],
  ["a pasted code with a space", "", "482 913", "482913"],
  ["a pasted sentence", "", "Valid for 10 minutes: 482913", "482913"],
  ["a code pasted after some digits", "11", "11482913", "482913"],
  ["a digit typed after a complete code", "111111", "1111114", "4"],
])("extractCode handles %s", (_description, previousCode, text, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
