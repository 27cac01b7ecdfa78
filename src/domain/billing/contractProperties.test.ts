import fc from 'fast-check';
import { groupBy } from '@/domain/groupBy';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import { sumBy } from '@/domain/money/pence';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import { addDays, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { InvoiceEntry } from '@/types/api';
import {
  buildAbsence,
  buildClosure,
  buildContract,
  buildContractBookings,
  buildFunding,
  buildSchedule,
  buildTerm,
} from '../../../dev/factories/schedule';
import { billPeriod } from '../../../dev/testing/billPeriod';
import type { DraftFields } from './buildDraft';
import { sumQuantities } from './charges';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 40 };
const ALLOWANCE_HUNDREDTHS = 2375;
const WHOLE_PERIOD = { start: '2027-03-01', end: '2027-04-11' };
const child = { id: 'child' };

const dateArbitrary = fc.integer({ min: 0, max: 41 }).map((dayCount) => addDays(WHOLE_PERIOD.start, dayCount));
const rangeArbitrary = fc
  .tuple(dateArbitrary, dateArbitrary)
  .map(([first, second]): DateRange =>
    first < second ? { start: first, end: second } : { start: second, end: first },
  );

// Whole hours at even prices keep every amount a whole number of pence, so totals compare exactly.
const termsArbitrary = fc.record({
  ratePence: fc.constantFrom(600, 800),
  bookings: fc
    .tuple(fc.constantFrom('05:00', '08:00'), fc.constantFrom('13:00', '21:00'), fc.subarray([1, 2, 3, 4, 5, 6, 7]))
    .map((values) => buildContractBookings(...values)),
  funding: fc.constantFrom('all', 'term').map((weeks) => buildFunding({ weeks })),
  foodPencePerDay: fc.constantFrom(0, 400),
  chargePercent: fc.constant({ childSick: 50, familyHoliday: 100, settingClosed: 0, bankHoliday: 0 }),
  equalPaymentsAnnualPence: fc.constantFrom(null, 642200),
});

/** Two contracts that may meet in the middle of a week, and that end with WHOLE_PERIOD. */
const scheduleArbitrary = fc
  .tuple(termsArbitrary, termsArbitrary, dateArbitrary, rangeArbitrary, rangeArbitrary, rangeArbitrary)
  .map(([firstTerms, secondTerms, changeDate, term, closure, absence]) =>
    buildSchedule({
      contracts: [
        buildContract(child, { ...firstTerms, startsOn: WHOLE_PERIOD.start, endsOn: addDays(changeDate, -1) }),
        buildContract(child, { ...secondTerms, startsOn: changeDate, endsOn: WHOLE_PERIOD.end }),
      ],
      terms: [buildTerm(term)],
      closures: [buildClosure(closure)],
      absences: [buildAbsence(child, absence)],
    }),
  );

function billInTurn(steps: readonly [Schedule, DateRange][]): DraftFields[] {
  const invoices: DraftFields[] = [];
  for (const [schedule, period] of steps) {
    const draft = billPeriod({ childId: child.id, schedule, invoices }, period);
    if (draft.entries.length > 0) {
      invoices.push(draft);
    }
  }
  return invoices;
}

function listNetQuantities(invoices: readonly DraftFields[]): string[] {
  const entries = invoices.flatMap((invoice) => invoice.entries).filter(({ category }) => category !== 'refund');
  const getKey = ({ date, category, unitPence }: InvoiceEntry) => `${date} ${category} ${unitPence}`;
  return [...groupBy(entries, getKey)]
    .filter(([, group]) => sumQuantities(group) !== 0)
    .map(([key, group]) => `${key} ${sumQuantities(group)}`)
    .sort();
}

/** Periods that overlap or leave gaps, each billed with another schedule, and then the whole period with the last one. */
const stepsArbitrary = fc.array(fc.tuple(scheduleArbitrary, rangeArbitrary), { maxLength: 5 });

test('never funds a week beyond its allowance, however the periods are cut', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.array(rangeArbitrary, { maxLength: 6 }), (schedule, periods) => {
      const entries = billInTurn(periods.map((period) => [schedule, period])).flatMap((invoice) => invoice.entries);

      const weeks = groupBy(
        entries.filter(({ category }) => category === 'fundedHours'),
        ({ date }) => getWeekRange(date).start,
      );
      expect(Math.max(0, ...[...weeks.values()].map(sumQuantities))).toBeLessThanOrEqual(ALLOWANCE_HUNDREDTHS);
    }),
    PROPERTY_OPTIONS,
  );
});

test('bills each date once in all, whatever was billed and changed before', () => {
  fc.assert(
    fc.property(stepsArbitrary, scheduleArbitrary, (steps, schedule) => {
      const invoices = billInTurn([...steps, [schedule, WHOLE_PERIOD]]);

      expect(listNetQuantities(invoices)).toEqual(listNetQuantities(billInTurn([[schedule, WHOLE_PERIOD]])));
    }),
    PROPERTY_OPTIONS,
  );
});

test('charges a family the price of one invoice for the whole period, after refunds', () => {
  fc.assert(
    fc.property(stepsArbitrary, scheduleArbitrary, (steps, schedule) => {
      const invoices = billInTurn([...steps, [schedule, WHOLE_PERIOD]]);

      const chargedPence = sumBy(invoices, ({ totalPence, lines }) => totalPence - getRefundPence(lines));
      expect(chargedPence).toBe(billPeriod({ childId: child.id, schedule }, WHOLE_PERIOD).totalPence);
    }),
    PROPERTY_OPTIONS,
  );
});
