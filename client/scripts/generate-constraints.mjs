// Copies the limits of every request field from the OpenAPI file, so that forms and server share one declaration.
import { readFileSync, writeFileSync } from 'node:fs';

const INPUT_URL = new URL('../../server/openapi.json', import.meta.url);
const OUTPUT_URL = new URL('../src/api/generated/constraints.json', import.meta.url);
const KEYWORDS = ['minLength', 'maxLength', 'pattern', 'minimum', 'maximum'];

function getFieldConstraints(property) {
  // An optional field is `anyOf: [type, null]`.
  const schema = { ...property, ...property.anyOf?.[0] };
  return Object.fromEntries(KEYWORDS.filter((key) => key in schema).map((key) => [key, schema[key]]));
}

function getSchemaConstraints(schema) {
  const fields = Object.entries(schema.properties).map(([name, field]) => [name, getFieldConstraints(field)]);
  return Object.fromEntries(fields.filter(([, constraints]) => Object.keys(constraints).length > 0));
}

const { paths, components } = JSON.parse(readFileSync(INPUT_URL, 'utf8'));
const requestSchemaNames = Object.values(paths)
  .flatMap(Object.values)
  .flatMap(
    ({ requestBody }) => requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1) ?? [],
  )
  .sort();
const constraints = Object.fromEntries(
  requestSchemaNames.map((name) => [name, getSchemaConstraints(components.schemas[name])]),
);
const output = `${JSON.stringify(constraints, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_URL, output);
} else if (readFileSync(OUTPUT_URL, 'utf8') !== output) {
  console.error('constraints.json differs from server/openapi.json; run `npm run generate:api`');
  process.exitCode = 1;
}
