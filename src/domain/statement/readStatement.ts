import { isBlankCell, parseCsvDate, parseCsvPence, quoteCell } from '@/domain/csv/cellValues';
import { createRowError, getCell, readCsv, type CsvRow } from '@/domain/csv/readCsv';
import { deriveId } from '@/domain/deriveId';
import { formatPence } from '@/domain/money/pence';
import type { Id, LocalDate, Pence } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { parseDescription, type DescriptionTokens } from './parseDescription';
import { findStatementLayout, STATEMENT_HEADINGS, type StatementLayout } from './statementColumns';

const BATCH_ROW_COUNT = 500;
const SUMMARY_PATTERN = /total|balance|overdraft|\bsum\b/i;
const DEBIT_DIRECTION_PATTERN = /^(?:d|dr|debit|out)$/i;

/** A statement row with money in. */
export interface Credit {
  /** The same for this transaction in every statement that contains it. */
  id: Id;
  date: LocalDate;
  amountPence: Pence;
  description: string;
  tokens: DescriptionTokens;
}

export interface Statement {
  /** Oldest first. */
  credits: Credit[];
  /** The transactions with money out, or with none. */
  debitCount: number;
}

type Transaction = Pick<Credit, 'date' | 'amountPence' | 'description'>;

function readPence(row: CsvRow, columnIndex: number | undefined): Pence | null {
  const text = getCell(row, columnIndex);
  if (isBlankCell(text)) {
    return null;
  }
  const pence = parseCsvPence(text);
  if (pence === null) {
    throw createRowError(row.rowNumber, `${quoteCell(text)} isn’t an amount in pounds, such as 1,234.50.`);
  }
  return pence;
}

/** Returns a negative amount for money out, and null for a row without an amount. */
function readSignedPence(row: CsvRow, { columns }: StatementLayout): Pence | null {
  if (columns.amount !== undefined) {
    const pence = readPence(row, columns.amount);
    return pence !== null && DEBIT_DIRECTION_PATTERN.test(getCell(row, columns.direction)) ? -Math.abs(pence) : pence;
  }
  const inPence = readPence(row, columns.moneyIn);
  const outPence = readPence(row, columns.moneyOut);
  if (inPence && outPence) {
    throw createRowError(row.rowNumber, 'it has both money in and money out. Keep one of them.');
  }
  return outPence ? -Math.abs(outPence) : inPence;
}

function readDescription(row: CsvRow, { columns, columnCount }: StatementLayout): string {
  // Barclays does not quote a comma in its last column, the description.
  const extraColumns = row.cells.map((_, index) => index).slice(columnCount);
  if (extraColumns.length > 0 && columns.description !== columnCount - 1) {
    throw createRowError(row.rowNumber, 'it has more columns than the others. Look for a stray comma.');
  }
  const parts = [columns.payer, columns.description, columns.reference, ...extraColumns].map((columnIndex) =>
    getCell(row, columnIndex),
  );
  return [...new Set(parts)].filter(Boolean).join(' ');
}

/** Returns null for a note, a total or a balance. */
function readTransaction(row: CsvRow, layout: StatementLayout): Transaction | null {
  const { columns } = layout;
  const dateText = getCell(row, columns.date);
  const date = parseCsvDate(dateText);
  const hasAmount = [columns.amount, columns.moneyIn, columns.moneyOut].some((index) => /\d/.test(getCell(row, index)));
  const isSummary = () => SUMMARY_PATTERN.test(row.cells.join(' '));
  if (date === null) {
    if (!hasAmount || (!/\d/.test(dateText) && isSummary())) {
      return null;
    }
    const cause = dateText ? `${quoteCell(dateText)} isn’t a date` : 'the date is missing';
    throw createRowError(row.rowNumber, `${cause}. Put the day first, such as 04/01/2027.`);
  }

  const description = readDescription(row, layout);
  const amountPence = readSignedPence(row, layout);
  if (amountPence === null && !isSummary()) {
    throw createRowError(row.rowNumber, 'the amount is missing.');
  }
  const { maximum } = SCHEMA_LIMITS.Payment.amountPence;
  if (amountPence !== null && amountPence > maximum) {
    throw createRowError(row.rowNumber, `the amount is more than ${formatPence(maximum)}.`);
  }
  return amountPence === null ? null : { date, amountPence, description };
}

/** occurrenceCounts holds how often each transaction has appeared, which tells two identical payments apart. */
function createCredit(transaction: Transaction, occurrenceCounts: Map<string, number>): Credit {
  // Stored payments depend on this key, so it must never change.
  const text = transaction.description.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const key = `${transaction.date} ${transaction.amountPence} ${text}`;
  const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
  occurrenceCounts.set(key, occurrenceIndex + 1);
  return {
    ...transaction,
    id: deriveId('statementRow', key, occurrenceIndex),
    tokens: parseDescription(transaction.description),
  };
}

/**
 * Validates every row, and throws a UserFacingError for the first that cannot be read. Awaits onProgress, with a
 * fraction from 0 to 1, before each batch of rows.
 */
export async function readStatement(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<Statement> {
  const layout = findStatementLayout(readCsv(bytes, STATEMENT_HEADINGS));
  const occurrenceCounts = new Map<string, number>();
  const credits: Credit[] = [];
  let debitCount = 0;

  for (const [index, row] of layout.rows.entries()) {
    if (index % BATCH_ROW_COUNT === 0) {
      await onProgress?.(index / layout.rows.length);
    }
    const transaction = readTransaction(row, layout);
    if (transaction && transaction.amountPence > 0) {
      credits.push(createCredit(transaction, occurrenceCounts));
    } else if (transaction) {
      debitCount += 1;
    }
  }
  // Dates are ASCII, and localeCompare is slow on Hermes.
  credits.sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
  return { credits, debitCount };
}
