import Papa from 'papaparse';
import { formatHundredths, formatPenceAsDecimal } from '@/domain/money/pence';
import { describeEntry, type BookEntry } from './bookEntry';
import { EXPENSE_METHOD_LABELS, type Books } from './books';
import { describeFigure, FIGURE_LABELS } from './describeFigure';
import { getFigurePence, INCOME_FIGURES, listUsedDeductions, type Figure } from './figures';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Matches a cell that a spreadsheet would evaluate. A negative amount is a number, and stays one. */
const FORMULA_PATTERN = /^(?!-\d+\.\d{2}$)[=+\-@\t\r]/;

const COLUMNS = [
  'Date',
  'Category',
  'Description',
  'Money in',
  'Money out',
  'Business share %',
  'Miles',
  'Receipt',
  'Year total',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string>>;

function getAmountCells({ kind, record }: BookEntry): CsvRow {
  switch (kind) {
    case 'journey':
      return { Miles: formatHundredths(record.milesHundredths) };
    case 'expense':
      return {
        'Money out': formatPenceAsDecimal(record.amountPence),
        'Business share %': String(record.businessPercent),
        Receipt: record.photoId ? 'Yes' : 'No',
      };
    default:
      return { 'Money in': formatPenceAsDecimal(kind === 'refund' ? -record.amountPence : record.amountPence) };
  }
}

function buildEntryRow(entry: BookEntry): CsvRow {
  const { figure, title, details } = describeEntry(entry);
  return {
    Date: entry.record.date,
    Category: FIGURE_LABELS[figure],
    Description: entry.kind === 'expense' ? title : [title, ...details].join(', '),
    ...getAmountCells(entry),
  };
}

/** Returns a row for each entry, then the year's totals in a column of their own, so that no column sums twice. */
export function buildTaxYearCsv(books: Books, entries: readonly BookEntry[]): string {
  const figures: Figure[] = [...INCOME_FIGURES, 'income', ...listUsedDeductions(books), 'expenses', 'profit'];
  const rows: CsvRow[] = [
    ...entries.map(buildEntryRow),
    { Category: 'Expense method', Description: EXPENSE_METHOD_LABELS[books.method] },
    ...figures.map((figure) => ({
      Category: `Total: ${FIGURE_LABELS[figure]}`,
      Description: describeFigure(books, figure),
      'Year total': formatPenceAsDecimal(getFigurePence(books, figure)),
    })),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { columns: [...COLUMNS], escapeFormulae: FORMULA_PATTERN });
}
