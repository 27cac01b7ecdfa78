/** Writes each entity's readOnly properties to src/types/readOnlyFields.ts, for uploading a record that the server sent. */
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

interface Schema {
  $ref?: string;
  readOnly?: boolean;
  properties?: Record<string, Schema>;
}

const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components as {
  schemas: Record<string, Schema>;
};

function listReadOnlyFields({ $ref = '' }: Schema): string[] {
  const properties = schemas[$ref.replace('#/components/schemas/', '')]?.properties ?? {};
  return Object.keys(properties).filter((name) => properties[name]?.readOnly);
}

const fieldsByEntity = Object.entries(schemas.RecordCatalog?.properties ?? {})
  .map(([entity, reference]) => [entity, listReadOnlyFields(reference)] as const)
  .filter(([, fields]) => fields.length > 0);

writeFileSync(
  'src/types/readOnlyFields.ts',
  `// Generated from server/openapi.yaml by \`npm run generate\`. Do not edit.\n\n` +
    `export const READ_ONLY_FIELDS: Record<string, string[]> = ${JSON.stringify(Object.fromEntries(fieldsByEntity), null, 2)};\n`,
);
