import Papa from 'papaparse';
import { UserFacingError } from '@/domain/UserFacingError';
import { parseCsvDate } from './cellValues';
import { mapColumns, normalizeHeading, type HeadingAliases } from './headings';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;
const MAX_ROW_COUNT = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_KNOWN_HEADING_COUNT = 2;

export interface CsvRow {
  /** Counts from 1 and includes blank and title rows, as a spreadsheet does. */
  rowNumber: number;
  /** Trimmed, and without the blank cells at the end of the row. */
  cells: string[];
}

export interface CsvTable {
  /** Empty if no row has known headings. */
  headings: string[];
  /** The rows below the headings that are not blank. */
  rows: CsvRow[];
}

export function createRowError(rowNumber: number, cause: string): UserFacingError {
  return new UserFacingError(`Row ${rowNumber}: ${cause}`);
}

/** Call before loading the file, so that an oversized one never reaches memory. */
export function assertCsvSize(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new UserFacingError('This file is bigger than 5 MB. Split it, or download a shorter period.');
  }
}

/** Also removes the ="…" or leading apostrophe that makes a spreadsheet treat a value as text. */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200B\uFEFF]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '');
}

function toRows(records: string[][]): CsvRow[] {
  return records
    .map((record, index) => {
      const cells = record.map(cleanCell);
      while (cells[cells.length - 1] === '') {
        cells.pop();
      }
      return { rowNumber: index + 1, cells };
    })
    .filter(({ cells }) => cells.length > 0);
}

function countKnownHeadings(cells: string[], aliases: HeadingAliases<string>): number {
  const knownCount = Object.keys(mapColumns(cells, aliases)).length;
  return knownCount >= MIN_KNOWN_HEADING_COUNT && !cells.some(parseCsvDate) ? knownCount : 0;
}

/**
 * Finds the delimiter and row with the most known headings or, without any, the delimiter that gives the widest row.
 * Papa Parse's own guess expects rows of equal width, which title rows break.
 */
function findLayout(text: string, aliases: HeadingAliases<string>): { delimiter: string; header?: CsvRow } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    toRows(Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data).map(
      (row) => ({ delimiter, row, knownCount: countKnownHeadings(row.cells, aliases) }),
    ),
  );
  const [best] = candidates.sort(
    (first, second) => second.knownCount - first.knownCount || second.row.cells.length - first.row.cells.length,
  );
  return { delimiter: best?.delimiter ?? ',', header: best?.knownCount ? best.row : undefined };
}

function isRepeatedHeader({ cells }: CsvRow, headings: string[]): boolean {
  return (
    cells.length === headings.length &&
    cells.every((cell, index) => normalizeHeading(cell) === normalizeHeading(headings[index] ?? ''))
  );
}

/** Reads bytes as UTF-8; any other byte becomes U+FFFD. Throws a UserFacingError if they are not a table. */
export function readCsv(bytes: Uint8Array, aliases: HeadingAliases<string>): CsvTable {
  const text = new TextDecoder()
    .decode(bytes)
    .normalize()
    .replace(/\r+\n?/g, '\n');
  const nulIndex = text.indexOf('\0');
  if (nulIndex >= 0) {
    throw createRowError(
      text.slice(0, nulIndex).split('\n').length,
      'this isn’t CSV text. It may be an Excel workbook, a PDF or a UTF-16 file. Save it as “CSV UTF-8” and choose that.',
    );
  }

  const { delimiter, header } = findLayout(text, aliases);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) {
    throw createRowError((errors[0].row ?? 0) + 1, 'a quotation mark (") isn’t closed. Remove it or add its pair.');
  }

  const headings = header?.cells ?? [];
  const rows = toRows(data).filter(
    (row) => row.rowNumber > (header?.rowNumber ?? 0) && !isRepeatedHeader(row, headings),
  );
  const firstExcessRow = rows[MAX_ROW_COUNT];
  if (firstExcessRow) {
    throw createRowError(firstExcessRow.rowNumber, 'a file can have up to 20,000 rows. Split it into smaller files.');
  }
  if (rows.length === 0) {
    throw new UserFacingError(header ? 'This file has headings, but no rows under them.' : 'This file is empty.');
  }
  return { headings, rows };
}

/** Returns the cell on one line, or '' if the file has no such column. */
export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '').replace(/\s+/g, ' ');
}
