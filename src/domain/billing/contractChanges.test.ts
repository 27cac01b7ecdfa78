import { sumBy } from '@/domain/money/pence';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import { addMonths, getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { Contract } from '@/types/api';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { buildContract, buildFunding, buildSchedule, buildTerm } from '../../../dev/factories/schedule';
import { billPeriod, type BillingScenario } from '../../../dev/testing/billPeriod';
import type { DraftFields } from './buildDraft';

const FEBRUARY = getMonthRange('2027-02-01');
const MARCH = getMonthRange('2027-03-01');
const DAY_PENCE = 6175;
const child = buildChild();
const contract = buildContract(child, { startsOn: FEBRUARY.start });

function bill(period: DateRange, schedule: Partial<Schedule>, scenario: Partial<BillingScenario> = {}): DraftFields {
  return billPeriod({ childId: child.id, schedule: buildSchedule(schedule), ...scenario }, period);
}

function raiseRateMidWeek(previous: Contract): Contract[] {
  return [
    { ...previous, endsOn: '2027-02-16' },
    { ...previous, id: 'next', startsOn: '2027-02-17', ratePence: 700 },
  ];
}

function sumAdjustments({ lines }: DraftFields): number {
  return sumBy(lines, ({ source, amountPence }) => (source === 'adjustment' ? amountPence : 0));
}

test('a rate rise after invoicing adjusts only the four days from its start', () => {
  const invoices = [bill(FEBRUARY, { contracts: [contract] })];

  const march = bill(MARCH, { contracts: raiseRateMidWeek(contract) }, { invoices });

  expect(sumAdjustments(march)).toBe(4 * 475);
});

test('a term that is entered after invoicing credits its 30 funded hours', () => {
  const contracts = [{ ...contract, funding: buildFunding({ weeks: 'term', weeklyHoursHundredths: 1500 }) }];
  const invoices = [bill(FEBRUARY, { contracts })];

  const march = bill(
    MARCH,
    { contracts, terms: [buildTerm({ start: '2027-01-04', end: '2027-02-12' })] },
    { invoices },
  );

  expect(sumAdjustments(march)).toBe(-30 * 650);
});

test('a month leaves out a week that was billed on its own', () => {
  const invoices = [bill(getWeekRange('2027-02-08'), { contracts: [contract] })];

  expect(bill(FEBRUARY, { contracts: [contract] }, { invoices }).totalPence).toBe(9 * DAY_PENCE);
});

test('a visit after a contract is ended is billed from the register, in place of its booked day', () => {
  const invoices = [bill(FEBRUARY, { contracts: [contract] })];
  const attendance = [buildAttendance(child, { date: '2027-02-24', start: '08:00', end: '13:00' })];

  const { lines } = bill(FEBRUARY, { contracts: [{ ...contract, endsOn: '2027-02-23' }] }, { invoices, attendance });

  expect(lines).toMatchObject([
    { source: 'attendance', amountPence: 3000 },
    { source: 'adjustment', amountPence: -DAY_PENCE },
    { category: 'refund', amountPence: DAY_PENCE - 3000 },
  ]);
});

test('equal payments that change after invoicing add up to the care booked', () => {
  const equalContract = { ...contract, endsOn: '2027-12-31', equalPaymentsAnnualPence: 900000 };
  const contracts = raiseRateMidWeek(equalContract);
  const invoices = [bill(FEBRUARY, { contracts: [equalContract] })];

  for (let monthIndex = 0; monthIndex < 10; monthIndex++) {
    invoices.push(bill(getMonthRange(addMonths(MARCH.start, monthIndex)), { contracts }, { invoices }));
  }

  expect(sumBy(invoices, ({ totalPence }) => totalPence)).toBe(
    bill({ start: FEBRUARY.start, end: '2027-12-31' }, { contracts }).totalPence,
  );
});
