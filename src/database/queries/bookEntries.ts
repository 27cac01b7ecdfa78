import type { BookEntry, FamilyTransfer } from '@/domain/bookkeeping/bookEntry';
import type { IncomeSource } from '@/domain/bookkeeping/books';
import { INCOME_SOURCES, type Figure } from '@/domain/bookkeeping/figures';
import type { DateRange } from '@/domain/time/localDate';
import type { Expense, ExpenseCategory, Id, LocalDate, RegularJourney } from '@/types/api';
import type { ListOptions, RecordReader } from '../RecordReader';
import { getRangeFilter, getReceiptFilter, getRefundedExcessFilter } from './payments';

const NEWEST_FIRST = 'date DESC, rowid DESC';

export interface EntryFilter {
  figure: Figure;
  range: DateRange;
}

export interface RegularJourneyStatus extends RegularJourney {
  /** The number of today's journeys with the same name. */
  todayCount: number;
}

type UnnamedTransfer = Omit<FamilyTransfer, 'invoiceNumber' | 'childName'>;

function getListOptions(range: DateRange, limit?: number): ListOptions {
  return { ...getRangeFilter(range), orderBy: NEWEST_FIRST, limit };
}

function getCategoryOptions(category: ExpenseCategory): ListOptions {
  return { index: 'expenses_by_category', where: `data ->> 'category' = ?`, parameters: [category] };
}

async function listFamilyEntries(reader: RecordReader, range: DateRange, limit?: number): Promise<BookEntry[]> {
  const payments = await reader.list('payment', { ...getReceiptFilter(range), orderBy: NEWEST_FIRST, limit });
  const refundedPayments = await reader.list('payment', getRefundedExcessFilter(range));
  const refunds: UnnamedTransfer[] = [
    ...(await reader.list('refund', getListOptions(range, limit))),
    ...refundedPayments.map(({ id, invoiceId, refundedOn, refundDuePence = 0 }) => ({
      id,
      invoiceId,
      date: refundedOn as LocalDate,
      amountPence: refundDuePence,
    })),
  ];

  const invoiceIds = [...payments, ...refunds].map((transfer) => transfer.invoiceId);
  const invoicesById = new Map((await reader.listByIds('invoice', invoiceIds)).map((invoice) => [invoice.id, invoice]));
  function addNames(transfer: UnnamedTransfer): FamilyTransfer {
    const invoice = invoicesById.get(transfer.invoiceId);
    return { ...transfer, invoiceNumber: invoice?.number ?? '', childName: invoice?.childName ?? '' };
  }

  return [
    ...refunds.map((refund): BookEntry => ({ kind: 'refund', record: addNames(refund) })),
    ...payments.map((payment): BookEntry => ({ kind: 'payment', record: addNames(payment) })),
  ];
}

async function listIncomeEntries(
  reader: RecordReader,
  sources: readonly IncomeSource[],
  range: DateRange,
  limit?: number,
): Promise<BookEntry[]> {
  const options = getListOptions(range, limit);
  const otherOptions = sources.includes('other') ? options : { ...options, where: `data ->> 'isForChildcare'` };
  const councilPayments = sources.includes('council') ? await reader.list('councilPayment', options) : [];
  const otherIncome = sources.includes('otherChildcare') ? await reader.list('otherIncome', otherOptions) : [];
  return [
    ...otherIncome.map((record): BookEntry => ({ kind: 'otherIncome', record })),
    ...councilPayments.map((record): BookEntry => ({ kind: 'councilPayment', record })),
    ...(sources.includes('families') ? await listFamilyEntries(reader, range, limit) : []),
  ];
}

async function listUnsortedEntries(reader: RecordReader, filter: EntryFilter, limit?: number): Promise<BookEntry[]> {
  const { figure, range } = filter;
  const options = getListOptions(range, limit);
  const listPart = (part: Figure) => listUnsortedEntries(reader, { figure: part, range }, limit);
  const listExpenses = async (expenseOptions: ListOptions) =>
    (await reader.list('expense', expenseOptions)).map((record): BookEntry => ({ kind: 'expense', record }));

  switch (figure) {
    case 'profit':
      return [...(await listPart('expenses')), ...(await listPart('income'))];
    case 'expenses':
      return [...(await listExpenses(options)), ...(await listPart('mileage'))];
    case 'mileage':
      return (await reader.list('journey', options)).map((record) => ({ kind: 'journey', record }));
    case 'income':
    case 'families':
    case 'council':
    case 'otherIncome':
    case 'wearAndTear':
      return listIncomeEntries(reader, INCOME_SOURCES[figure], range, limit);
    default:
      return listExpenses({ ...options, ...getCategoryOptions(figure) });
  }
}

/** Returns the records behind a figure, newest first. Without limit it returns all of them. */
export async function listBookEntries(reader: RecordReader, filter: EntryFilter, limit?: number): Promise<BookEntry[]> {
  const entries = await listUnsortedEntries(reader, filter, limit);
  return entries
    .sort((first, second) => Date.parse(second.record.date) - Date.parse(first.record.date))
    .slice(0, limit);
}

export async function findExpense(reader: RecordReader, expenseId: Id | null): Promise<Expense | null> {
  return expenseId === null ? null : reader.find('expense', expenseId);
}

export function findLatestExpense(reader: RecordReader, category: ExpenseCategory): Promise<Expense | null> {
  return reader.findFirst('expense', { ...getCategoryOptions(category), orderBy: NEWEST_FIRST });
}

export async function listRegularJourneys(reader: RecordReader, today: LocalDate): Promise<RegularJourneyStatus[]> {
  const regularJourneys = await reader.list('regularJourney', { orderBy: `data ->> 'name' COLLATE NOCASE` });
  const journeys = await reader.list('journey', { fromDate: today, toDate: today });
  return regularJourneys.map((regularJourney) => ({
    ...regularJourney,
    todayCount: journeys.filter((journey) => journey.name === regularJourney.name).length,
  }));
}
