import {
  buildBooks,
  DEFAULT_CHOICES,
  type Books,
  type DailyExpense,
  type DailyIncome,
  type DailyMileage,
  type TaxYearChoices,
} from '@/domain/bookkeeping/books';
import { deriveId } from '@/domain/deriveId';
import { sumBy } from '@/domain/money/pence';
import type { IncomeThreshold } from '@/domain/tax/makingTaxDigital';
import { TAX_RULES } from '@/domain/tax/taxRules';
import { getTaxYearRange, type TaxYear } from '@/domain/tax/taxYear';
import type { WorkedDay } from '@/domain/tax/workedHours';
import type { DateRange } from '@/domain/time/localDate';
import type { Id, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { getRangeFilter, listDailyReceipts } from './payments';

const AMOUNT_SUM = `sum(data ->> 'amountPence') AS amountPence`;
/** Rounds each expense as getPercentOf does, so that a total is the sum of the shares that the editor shows. */
const BUSINESS_SUM = `sum(((data ->> 'amountPence') * (data ->> 'businessPercent') + 50) / 100) AS businessPence`;

/** Each visit adds only the time after the latest check-out of the visits that began before it. */
const WORKED_DAYS_SQL = `
  WITH visits AS MATERIALIZED (
    SELECT date, unixepoch(data ->> 'checkIn') AS check_in, unixepoch(data ->> 'checkOut') AS check_out
    FROM records INDEXED BY visit_times
    WHERE entity = 'attendance' AND date BETWEEN ? AND ? AND data ->> 'checkOut' IS NOT NULL
  ), ordered_visits AS (
    SELECT *, max(check_out) OVER (ORDER BY check_in ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS counted_until
    FROM visits
  )
  SELECT date, sum(max(0, check_out - max(check_in, coalesce(counted_until, check_in)))) / 60 AS minuteCount
  FROM ordered_visits GROUP BY date ORDER BY date`;

export function getTaxYearOptionsId(taxYear: TaxYear): Id {
  return deriveId('taxYearOptions', taxYear);
}

async function getTaxYearChoices(reader: RecordReader, taxYear: TaxYear): Promise<TaxYearChoices> {
  return (await reader.find('taxYearOptions', getTaxYearOptionsId(taxYear))) ?? DEFAULT_CHOICES;
}

async function listDailyIncome(reader: RecordReader, range: DateRange): Promise<DailyIncome[]> {
  const filter = getRangeFilter(range);
  const receipts = await listDailyReceipts(reader, range);
  const councilColumns = `date, 'council' AS source, ${AMOUNT_SUM}`;
  const otherColumns = `date, iif(data ->> 'isForChildcare', 'otherChildcare', 'other') AS source, ${AMOUNT_SUM}`;
  return [
    ...receipts.map((day): DailyIncome => ({ ...day, source: 'families' })),
    ...(await reader.selectColumns<DailyIncome>('councilPayment', councilColumns, filter, 'GROUP BY date')),
    ...(await reader.selectColumns<DailyIncome>('otherIncome', otherColumns, filter, 'GROUP BY date, source')),
  ];
}

function listDailyExpenses(reader: RecordReader, range: DateRange): Promise<DailyExpense[]> {
  const columns = `date, data ->> 'category' AS category, ${AMOUNT_SUM}, ${BUSINESS_SUM}`;
  return reader.selectColumns('expense', columns, getRangeFilter(range), 'GROUP BY date, category');
}

function listDailyMileage(reader: RecordReader, range: DateRange): Promise<DailyMileage[]> {
  const columns = `date, sum(data ->> 'milesHundredths') AS milesHundredths`;
  return reader.selectColumns('journey', columns, getRangeFilter(range), 'GROUP BY date');
}

async function listIncomeThresholds(reader: RecordReader): Promise<IncomeThreshold[]> {
  const thresholds: IncomeThreshold[] = [];
  for (const rule of TAX_RULES.makingTaxDigital) {
    const income = await listDailyIncome(reader, getTaxYearRange(rule.incomeTaxYear));
    const { outsideIncomePence } = await getTaxYearChoices(reader, rule.incomeTaxYear);
    thresholds.push({ ...rule, recordedIncomePence: sumBy(income, (day) => day.amountPence), outsideIncomePence });
  }
  return thresholds;
}

/** Loads sums by date, never records. The result is complete only once the device has the whole history. */
export async function loadBooks(reader: RecordReader, taxYear: TaxYear, today: LocalDate): Promise<Books> {
  const range = getTaxYearRange(taxYear);
  const totals = {
    taxYear,
    income: await listDailyIncome(reader, range),
    expenses: await listDailyExpenses(reader, range),
    mileage: await listDailyMileage(reader, range),
    workedDays: await reader.select<WorkedDay>(['attendance'], WORKED_DAYS_SQL, [range.start, range.end]),
    choices: await getTaxYearChoices(reader, taxYear),
    thresholds: await listIncomeThresholds(reader),
  };
  return buildBooks(totals, today);
}
