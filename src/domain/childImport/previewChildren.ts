import { createChildFormSchema, type ChildFormOutput } from '@/domain/child/childForm';
import { getChildName, normalizeForSearch, type NamedChild } from '@/domain/child/childName';
import { createRowError, readCsv, type CsvRow, type CsvTable } from '@/domain/csv/readCsv';
import type { LocalDate } from '@/types/api';
import { CHILD_HEADINGS, type ChildColumns, type ChildField } from './childColumns';
import { ChildRowReader } from './ChildRowReader';

const MAX_CHILD_COUNT = 500;

/** Maps the path of a form value to the field that supplies it. */
const FIELDS_BY_PATH: Record<string, ChildField> = {
  firstName: 'firstName',
  lastName: 'lastName',
  dob: 'dob',
  allergies: 'allergies',
  medicalNotes: 'medicalNotes',
  ratePenceOverride: 'rate',
  'family.0.name': 'guardianName',
  'family.0.email': 'guardianEmail',
  'family.0.phone': 'guardianPhone',
  'family.0.relationship': 'guardianRelationship',
  'family.0.paymentReference': 'paymentReference',
  'family.1.name': 'secondGuardianName',
  'family.1.email': 'secondGuardianEmail',
  'family.1.phone': 'secondGuardianPhone',
  'family.1.relationship': 'secondGuardianRelationship',
};

type IdentifiedChild = NamedChild & { dob: LocalDate };

export type PreviewRow = { rowNumber: number; name: string } & (
  { status: 'ready'; child: ChildFormOutput } | { status: 'duplicate' | 'invalid'; problems: string[] }
);

/** Two children with one key are the same child. */
export function getChildKey(child: IdentifiedChild): string {
  return `${normalizeForSearch(getChildName(child)).replace(/[\s-]/g, '')} ${child.dob}`;
}

export function readChildTable(bytes: Uint8Array): CsvTable {
  const table = readCsv(bytes, CHILD_HEADINGS);
  const firstExcessRow = table.rows[MAX_CHILD_COUNT];
  if (firstExcessRow) {
    throw createRowError(firstExcessRow.rowNumber, `you can add up to ${MAX_CHILD_COUNT} children at a time.`);
  }
  return table;
}

/** Validates each row as the child form does, and flags a child who is stored or on an earlier row. */
export function previewChildren(
  { headings, rows }: CsvTable,
  columns: ChildColumns,
  storedChildren: readonly IdentifiedChild[],
  today: LocalDate,
): PreviewRow[] {
  const schema = createChildFormSchema(today);
  const duplicateMessages = new Map(storedChildren.map((child) => [getChildKey(child), 'Already in Wellies.']));

  function previewRow(row: CsvRow): PreviewRow {
    const reader = new ChildRowReader(row, columns);
    const values = reader.readValues();
    const summary = { rowNumber: row.rowNumber, name: getChildName(values).trim() };
    const duplicateMessage = duplicateMessages.get(getChildKey(values));
    if (duplicateMessage) {
      return { ...summary, status: 'duplicate', problems: [duplicateMessage] };
    }

    if (headings.length > 0 && row.cells.length > headings.length) {
      reader.problems.push(
        'This row has more columns than there are headings. Look for a stray comma or a missing heading.',
      );
    }
    const result = schema.safeParse(values);
    for (const { path, message } of result.error?.issues ?? []) {
      const field = FIELDS_BY_PATH[path.join('.')];
      if (field) {
        reader.addProblem(field, message);
      } else {
        reader.problems.push(`Times: ${message}`);
      }
    }
    if (!result.success || reader.problems.length > 0) {
      return { ...summary, status: 'invalid', problems: [...new Set(reader.problems)] };
    }
    duplicateMessages.set(getChildKey(values), `The same child as row ${row.rowNumber}.`);
    return { ...summary, status: 'ready', child: result.data };
  }

  return rows.map(previewRow);
}
