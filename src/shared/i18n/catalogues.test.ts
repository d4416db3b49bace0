import { en } from "./en";
import { it as italian } from "./it";

function listPlaceholders(catalogue: object, keyPrefix = ""): string[] {
  return Object.entries(catalogue).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${keyPrefix}${key}.`);
    // A singular form may spell out its count.
    const placeholders = value.match(/{{(?!count)\w+}}/g) ?? [];
    return placeholders.map((placeholder) => `${keyPrefix}${key} ${placeholder}`);
  });
}

it("uses the same placeholders in both languages", () => {
  expect(new Set(listPlaceholders(italian))).toEqual(new Set(listPlaceholders(en)));
});
