// Prints the limits in server/openapi.json as a TypeScript module.
const openApiDocument = require("../server/openapi.json");

/** Returns the value of `keyword`, such as "maxLength", for a plain or a nullable field. */
function findConstraint(fieldSchema, keyword) {
  const variants = fieldSchema.anyOf ?? [fieldSchema];
  return variants.find((variant) => keyword in variant)?.[keyword];
}

/** Returns the values of `keyword` by schema name and field name. */
function collectConstraints(keyword) {
  const constraints = {};
  for (const [schemaName, schema] of Object.entries(openApiDocument.components.schemas)) {
    for (const [fieldName, fieldSchema] of Object.entries(schema.properties ?? {})) {
      const value = findConstraint(fieldSchema, keyword);
      if (value === undefined) continue;
      constraints[schemaName] = { ...constraints[schemaName], [fieldName]: value };
    }
  }
  return constraints;
}

const constants = {
  MAX_LENGTHS: collectConstraints("maxLength"),
  MAX_ITEM_COUNTS: collectConstraints("maxItems"),
  ...openApiDocument["x-limits"],
};

console.log("// Generated from server/openapi.json by `npm run generate:types`. Do not edit.");
for (const [name, value] of Object.entries(constants)) {
  console.log(`\nexport const ${name} = ${JSON.stringify(value, null, 2)};`);
}
