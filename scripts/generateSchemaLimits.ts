/** Writes the bounds of the OpenAPI file's scalar schemas to src/types/schemaLimits.ts, for the app's forms. */
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems'];

interface Schema {
  properties?: Record<string, Schema>;
}

function collectLimits(schema: Schema): [string, unknown][] {
  const ownLimits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  const propertyLimits = Object.entries(schema.properties ?? {})
    .map(([name, property]) => [name, collectLimits(property)] as const)
    .filter(([, limits]) => limits.length > 0)
    .map(([name, limits]): [string, unknown] => [name, Object.fromEntries(limits)]);
  return [...ownLimits, ...propertyLimits];
}

const document = parse(readFileSync('server/openapi.yaml', 'utf8')) as {
  components: { schemas: Record<string, Schema> };
};
const limits = Object.fromEntries(collectLimits({ properties: document.components.schemas }));

writeFileSync(
  'src/types/schemaLimits.ts',
  `// Generated from server/openapi.yaml by \`npm run generate\`. Do not edit.\n\n` +
    `export const SCHEMA_LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
