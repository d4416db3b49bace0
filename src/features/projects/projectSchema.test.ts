import { i18n } from "@/shared/i18n/i18n";

import { buildProjectSchema } from "./projectSchema";

const VALID_VALUES = { name: "Bakery refit", customerCompany: "" };
const schema = buildProjectSchema(i18n.t);

it.each([
  [{ name: "   " }, "Give the project a name."],
  [{ name: "a".repeat(81) }, "Use at most 80 characters."],
  [{ customerCompany: "a".repeat(81) }, "Use at most 80 characters."],
])("refuses %j", (values, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, ...values });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});
