import { i18n } from "@/shared/i18n/i18n";

import { buildProjectFormValues, buildProjectSchema } from "./projectSchema";

const VALID_VALUES = {
  name: "Bakery refit",
  customerCompany: "",
  vatOption: "unset",
  vatRateText: "",
};
const schema = buildProjectSchema(i18n.t);

it.each([
  [{ name: "   " }, "Give the project a name."],
  [{ name: "a".repeat(81) }, "Use at most 80 characters."],
  [{ customerCompany: "a".repeat(81) }, "Use at most 80 characters."],
])("refuses %j", (values, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, ...values });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});

it.each([
  ["5", "5.00"],
  ["5,5", "5.50"],
  [" 7.75 % ", "7.75"],
  [",5", "0.50"],
  ["0", "0.00"],
  ["100", "100.00"],
])("reads the VAT rate %j as %s", (vatRateText, expectedRate) => {
  expect(schema.parse({ ...VALID_VALUES, vatOption: "other", vatRateText }).vatRate).toBe(
    expectedRate,
  );
});

it.each(["", "100.01", "-4", "5.555", "1e1", "ten"])("refuses the VAT rate %j", (vatRateText) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, vatOption: "other", vatRateText });

  expect(error?.issues).toMatchObject([{ path: ["vatRateText"] }]);
});

it.each([null, "0.00", "22.00", "5.50"])("saves an unedited vatRate=%s unchanged", (vatRate) => {
  const fields = { name: "Bakery refit", customerCompany: null, vatRate };

  expect(schema.parse(buildProjectFormValues(fields, "it"))).toEqual(fields);
});
