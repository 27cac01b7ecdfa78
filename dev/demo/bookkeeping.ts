import { randomUUID } from 'node:crypto';
import { getTaxYear, getTaxYearRange } from '@/domain/tax/taxYear';
import { addDays, addMonths, getWeekday, listDates } from '@/domain/time/localDate';
import type { Expense, LocalDate, OtherIncome } from '@/types/api';
import { buildExpense, buildJourney, buildOtherIncome, buildRegularJourney } from '../factories/bookkeeping';
import { uploadPicture } from '../factories/observations';
import type { Demo } from './Demo';

/** Indexed by calendar month, from January. */
const ENERGY_BILLS_PENCE = [
  23_840, 22_610, 19_480, 15_220, 12_760, 10_940, 10_310, 10_580, 12_190, 16_350, 20_470, 23_120,
];
const EARLIER_FEES_PENCE = [
  248_000, 231_500, 262_000, 214_000, 257_500, 271_000, 236_500, 158_000, 266_000, 279_500, 254_000, 198_000,
];

const MONTHLY_EXPENSES: (Partial<Expense> & { dayOfMonth: string })[] = [
  {
    dayOfMonth: '07',
    category: 'housing',
    description: 'Council tax and water',
    amountPence: 22_500,
    businessPercent: 10,
  },
  { dayOfMonth: '09', category: 'food', description: 'Lunches and snacks', amountPence: 16_485 },
  { dayOfMonth: '16', category: 'outings', description: 'Toddler group', amountPence: 2400 },
  { dayOfMonth: '21', category: 'administration', description: 'Mobile phone', amountPence: 1800, businessPercent: 50 },
];

const SINGLE_EXPENSES: (Partial<Expense> & { ageInDays: number })[] = [
  { ageInDays: 215, category: 'insurance', description: 'Public liability insurance', amountPence: 8900 },
  { ageInDays: 122, category: 'equipment', description: 'Double buggy', amountPence: 34_900 },
  { ageInDays: 80, category: 'training', description: 'Paediatric first aid', amountPence: 12_000 },
];

function getMonthlyPence(amountsPence: number[], date: LocalDate): number | undefined {
  return amountsPence[Number(date.slice(5, 7)) - 1];
}

/** Returns that day of each month of the current tax year, up to lastDate. */
function listMonthlyDates(today: LocalDate, dayOfMonth: string, lastDate = today): LocalDate[] {
  const { start } = getTaxYearRange(getTaxYear(today));
  return listDates({ start, end: lastDate }).filter((date) => date.endsWith(`-${dayOfMonth}`));
}

function buildExpenses(today: LocalDate): Expense[] {
  const energyBill = { category: 'heating', description: 'Gas and electricity', businessPercent: 25 } as const;
  return [
    ...listMonthlyDates(today, '08').map((date) =>
      buildExpense({ ...energyBill, date, amountPence: getMonthlyPence(ENERGY_BILLS_PENCE, date) }),
    ),
    ...MONTHLY_EXPENSES.flatMap(({ dayOfMonth, ...fields }) =>
      listMonthlyDates(today, dayOfMonth).map((date) => buildExpense({ ...fields, date })),
    ),
    ...SINGLE_EXPENSES.map(({ ageInDays, ...fields }) => buildExpense({ ...fields, date: addDays(today, -ageInDays) })),
  ];
}

/** The demo's invoices cover only its last weeks, so the fees of the months before them are other income. */
function buildEarlierFees(today: LocalDate): OtherIncome[] {
  return listMonthlyDates(today, '28', addMonths(today, -1)).map((date) =>
    buildOtherIncome({
      date,
      description: 'Fees from before Wellies',
      amountPence: getMonthlyPence(EARLIER_FEES_PENCE, date),
      isForChildcare: true,
    }),
  );
}

export async function seedBookkeeping({ childminder: { api }, today }: Demo): Promise<void> {
  const schoolRun = buildRegularJourney();
  const toddlerGroup = buildRegularJourney({ name: 'Toddler group', milesHundredths: 560 });
  const journeys = listDates({ start: addDays(today, -21), end: addDays(today, -1) })
    .filter((date) => getWeekday(date) <= 4)
    .map((date) => buildJourney({ ...(getWeekday(date) === 3 ? toddlerGroup : schoolRun), id: randomUUID(), date }));
  const photoId = randomUUID();
  const paints = buildExpense({
    date: today,
    category: 'toys',
    description: 'Poster paints',
    amountPence: 1849,
    photoId,
  });

  await api.createAll('regularJourney', [schoolRun, toddlerGroup]);
  await api.createAll('journey', journeys);
  await api.createAll('otherIncome', buildEarlierFees(today));
  await api.createAll('expense', [...buildExpenses(today), paints]);
  await uploadPicture(api, 'expense', paints.id, photoId, 'receipt');
}
