import { parseCsvDate, parseCsvPence } from '@/domain/csv/cellValues';
import { mapColumns, type ColumnMap } from '@/domain/csv/headings';
import { createRowError, getCell, type CsvRow, type CsvTable } from '@/domain/csv/readCsv';

export const STATEMENT_HEADINGS = {
  date: ['date', 'transactiondate', 'postingdate', 'posteddate', 'completeddate', 'bookingdate', 'valuedate'],
  amount: ['amount', 'amountgbp', 'value', 'transactionamount', 'debitcredit', 'creditdebit'],
  moneyIn: ['paidin', 'moneyin', 'creditamount', 'credit', 'credits', 'in', 'amountin', 'deposits', 'receipts'],
  moneyOut: ['paidout', 'moneyout', 'debitamount', 'debit', 'debits', 'out', 'amountout', 'withdrawals', 'payments'],
  direction: ['debitcredit', 'creditdebit', 'drcr', 'crdr', 'inout', 'direction', 'type', 'transactiontype'],
  payer: ['counterparty', 'counterpartyname', 'name', 'payer', 'payee', 'from'],
  description: [
    'description',
    'transactiondescription',
    'merchantdescription',
    'memo',
    'details',
    'transactiondetails',
    'narrative',
    'transactions',
  ],
  reference: ['reference', 'paymentreference', 'ref'],
} as const;

export type StatementColumns = ColumnMap<keyof typeof STATEMENT_HEADINGS>;

export interface StatementLayout {
  columns: StatementColumns;
  columnCount: number;
  rows: CsvRow[];
}

/** HSBC's export has no headings. A fourth column, if there is one, is the balance. */
const HEADERLESS_COLUMNS = { date: 0, description: 1, amount: 2 };

function isHeaderlessTransaction(row: CsvRow): boolean {
  const { date, description, amount } = HEADERLESS_COLUMNS;
  return (
    parseCsvDate(getCell(row, date)) !== null &&
    parseCsvPence(getCell(row, description)) === null &&
    parseCsvPence(getCell(row, amount)) !== null
  );
}

function listMissingHeadings({ date, amount, moneyIn, payer, description, reference }: StatementColumns): string[] {
  const columnsByHeading = {
    '“Date”': date,
    '“Description”': description ?? payer ?? reference,
    '“Amount” or “Paid in”': amount ?? moneyIn,
  };
  return Object.entries(columnsByHeading).flatMap(([heading, column]) => (column === undefined ? [heading] : []));
}

/** Throws a UserFacingError that names a column which the statement lacks. */
export function findStatementLayout({ headings, rows }: CsvTable): StatementLayout {
  const firstTransaction = headings.length === 0 ? rows.find(isHeaderlessTransaction) : undefined;
  if (firstTransaction && firstTransaction.cells.length <= 4) {
    // A row above the first transaction is a title, unless it has an amount and so may be a faulty transaction.
    const isTransactionRow = (row: CsvRow) =>
      row.rowNumber >= firstTransaction.rowNumber || parseCsvPence(getCell(row, HEADERLESS_COLUMNS.amount)) !== null;
    return {
      columns: HEADERLESS_COLUMNS,
      columnCount: firstTransaction.cells.length,
      rows: rows.filter(isTransactionRow),
    };
  }

  const columns = mapColumns(headings, STATEMENT_HEADINGS);
  const [missingHeading] = listMissingHeadings(columns);
  if (missingHeading) {
    throw createRowError(
      rows[0]?.rowNumber ?? 1,
      `there is no ${missingHeading} heading above this row. Choose the CSV just as your bank made it.`,
    );
  }
  return { columns, columnCount: headings.length, rows };
}
