import { createChildFormSchema, type ChildFormOutput } from '@/domain/child/childForm';
import { getChildName, normalizeForSearch, type NamedChild } from '@/domain/child/childName';
import { isMonthFirstDate, isReversibleDate } from '@/domain/csv/cellValues';
import { createRowError, getCell, readCsv, type CsvRow, type CsvTable } from '@/domain/csv/readCsv';
import type { LocalDate } from '@/types/api';
import { CHILD_HEADINGS, type ChildColumns } from './childColumns';
import { ChildRowReader } from './ChildRowReader';

const MAX_CHILD_COUNT = 500;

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
  const monthFirstRow = rows.find((row) => isMonthFirstDate(getCell(row, columns.dob)));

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
    if (monthFirstRow && isReversibleDate(getCell(row, columns.dob))) {
      reader.addProblem(
        'dob',
        `Row ${monthFirstRow.rowNumber} has the month first, so this may too. Put the day first in every row.`,
      );
    }
    const result = schema.safeParse(values);
    result.error?.issues.forEach((issue) => reader.addFormIssue(issue));
    if (!result.success || reader.problems.length > 0) {
      return { ...summary, status: 'invalid', problems: [...new Set(reader.problems)] };
    }
    duplicateMessages.set(getChildKey(values), `The same child as row ${row.rowNumber}.`);
    return { ...summary, status: 'ready', child: result.data };
  }

  return rows.map(previewRow);
}
