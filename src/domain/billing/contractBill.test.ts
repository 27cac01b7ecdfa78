import { getRefundPence, getTotalPence } from '@/domain/invoice/invoiceLines';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import { addMonths, getMonthRange, type DateRange } from '@/domain/time/localDate';
import type { Contract, InvoiceLine } from '@/types/api';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import {
  buildAbsence,
  buildClosure,
  buildContract,
  buildContractBookings,
  buildExtraBooking,
  buildFunding,
  buildSchedule,
} from '../../../dev/factories/schedule';
import { billPeriod, type BillingScenario } from '../../../dev/testing/billPeriod';
import { getDraftEdits, NO_EDITS, type DraftFields } from './buildDraft';
import { getEqualPaymentPence } from './equalPayments';

const [FEBRUARY, MARCH, APRIL] = ['2027-02-01', '2027-03-01', '2027-04-01'].map(getMonthRange) as [
  DateRange,
  DateRange,
  DateRange,
];
const SICK_DAYS = { start: '2027-02-01', end: '2027-02-03' };
const child = buildChild();
const contract = buildContract(child, { startsOn: '2027-02-01' });
const fundedContract = { ...contract, funding: buildFunding(), foodPencePerDay: 400, consumablesPencePerDay: 100 };

function billContract(
  period: DateRange,
  schedule: Partial<Schedule>,
  scenario: Partial<BillingScenario> = {},
): DraftFields {
  return billPeriod(
    { childId: child.id, schedule: buildSchedule({ contracts: [contract], ...schedule }), ...scenario },
    period,
  );
}

function listAdjustments({ lines }: DraftFields): InvoiceLine[] {
  return lines.filter(({ source }) => source === 'adjustment');
}

function findLine({ lines }: DraftFields, category: InvoiceLine['category']): InvoiceLine | undefined {
  return lines.find((line) => line.category === category);
}

const february = billContract(FEBRUARY, {});

describe('adjustments', () => {
  const fundedFebruary = billContract(FEBRUARY, { contracts: [fundedContract] });
  const sickSchedule = { contracts: [fundedContract], absences: [buildAbsence(child, SICK_DAYS)] };

  test('credits the extras of sick days on the next invoice, with the reason', () => {
    const march = billContract(MARCH, sickSchedule, { invoices: [fundedFebruary] });

    expect(listAdjustments(march)).toMatchObject([
      { label: 'Food, taken off', detail: 'Off sick: 1 Feb, 2 Feb and 3 Feb', amountPence: -1200 },
      { label: 'Consumables, taken off', amountPence: -300 },
    ]);
  });

  test('credits a date only once', () => {
    const march = billContract(MARCH, sickSchedule, { invoices: [fundedFebruary] });

    expect(listAdjustments(billContract(APRIL, sickSchedule, { invoices: [fundedFebruary, march] }))).toEqual([]);
  });

  test('has no lines for a period that is already billed', () => {
    expect(billContract(FEBRUARY, {}, { invoices: [february] }).lines).toEqual([]);
  });

  test('states the billed amount when only the price of a date changes', () => {
    const contracts = [{ ...contract, chargePercent: { ...contract.chargePercent, childSick: 50 } }];
    const absences = [buildAbsence(child, { start: '2027-02-01', end: '2027-02-01' })];

    const { entries } = billContract(MARCH, { contracts, absences }, { invoices: [february] });

    expect(entries.filter(({ date }) => date === '2027-02-01')).toMatchObject([
      { quantityHundredths: -950, unitPence: 650, billedQuantityHundredths: 950, billedPence: 6175 },
      { quantityHundredths: 950, unitPence: 325, billedQuantityHundredths: 950, billedPence: 6175 },
    ]);
  });

  test('charges an extra day that was booked after its month was billed', () => {
    const march = billContract(
      MARCH,
      { extraBookings: [buildExtraBooking(child, '2027-02-05')] },
      { invoices: [february] },
    );

    expect(listAdjustments(march)).toMatchObject([{ detail: 'Extra day: 5 Feb', amountPence: 1950 }]);
  });

  test('charges in full for a day that is marked missed but was attended', () => {
    const attendance = [buildAttendance(child, { date: '2027-02-01', start: '08:00', end: '17:30' })];

    const march = billContract(MARCH, sickSchedule, { invoices: [fundedFebruary], attendance });

    expect(getTotalPence(listAdjustments(march))).toBe(-1000);
  });
});

describe('credit', () => {
  const closures = [buildClosure({ start: '2027-02-22', end: '2027-03-31' })];
  const march = billContract(MARCH, { closures }, { invoices: [february] });

  test('carries forward a credit that is larger than the invoice', () => {
    expect([march.totalPence, findLine(march, 'credit')?.amountPence]).toEqual([0, 18525]);
  });

  test('takes a carried credit off the next invoice', () => {
    const april = billContract(APRIL, { closures }, { invoices: [february, march] });

    expect(april.totalPence).toBe(74100 - 18525);
  });

  test('makes no invoice from a carried credit alone', () => {
    expect(billContract(MARCH, { closures }, { invoices: [february, march] }).lines).toEqual([]);
  });

  test('keeps a carried credit for longer than dates are adjusted', () => {
    const nextYear = billContract(getMonthRange('2028-02-01'), { closures }, { invoices: [february, march] });

    expect(findLine(nextYear, 'credit')?.amountPence).toBe(-18525);
  });

  test('makes the last credit of a leaver a refund due', () => {
    const finalInvoice = billContract(
      MARCH,
      { contracts: [{ ...contract, endsOn: '2027-02-09' }] },
      { invoices: [february] },
    );

    expect([finalInvoice.totalPence, getRefundPence(finalInvoice.lines)]).toEqual([0, 74100 - 30875]);
  });
});

describe('visits under a contract', () => {
  function billVisit(start: string, end: string, scenario: Partial<BillingScenario> = {}, date = '2027-02-01') {
    return billContract(
      MARCH,
      {},
      { invoices: [february], attendance: [buildAttendance(child, { date, start, end })], ...scenario },
    );
  }

  test.each([
    ['08:00', '17:30', undefined],
    ['07:50', '17:40', undefined],
    ['07:49', '17:30', 25],
    ['08:00', '17:50', 50],
    ['07:40', '17:50', 75],
    ['18:00', '18:05', 25],
  ])('bills %s–%s as %s hundredths of extra hours', (start, end, expected) => {
    expect(findLine(billVisit(start, end), 'extraHours')?.quantityHundredths).toBe(expected);
  });

  test('bills the whole of a visit on an unbooked day', () => {
    expect(findLine(billVisit('09:00', '12:05', {}, '2027-02-05'), 'extraHours')?.quantityHundredths).toBe(325);
  });

  test('adds the late fee', () => {
    expect(findLine(billVisit('08:00', '17:41'), 'lateFee')?.amountPence).toBe(500);
  });

  describe('with a waived late fee', () => {
    const march = billVisit('08:00', '17:50', { edits: { ...NO_EDITS, waivedLateFeeDates: ['2027-02-01'] } });

    test('recovers the waiver from the saved lines', () => {
      expect(getDraftEdits(march.lines).waivedLateFeeDates).toEqual(['2027-02-01']);
    });

    test('does not bill it later', () => {
      expect(billVisit('08:00', '17:50', { invoices: [february, march] }).lines).toEqual([]);
    });
  });
});

describe('equal payments', () => {
  function billMonths(monthlyContract: Contract, monthCount: number): DraftFields[] {
    const invoices: DraftFields[] = [];
    for (let monthIndex = 0; monthIndex < monthCount; monthIndex++) {
      const period = getMonthRange(addMonths(monthlyContract.startsOn, monthIndex));
      invoices.push(billContract(period, { contracts: [monthlyContract] }, { invoices }));
    }
    return invoices;
  }

  // Every Thursday and Friday, 13 hours each: £169.00 a week.
  const equalContract = buildContract(child, {
    startsOn: '2027-02-01',
    bookings: buildContractBookings('06:00', '19:00', [4, 5]),
    equalPaymentsAnnualPence: 642200,
  });

  test('divides £6,422.00 into eleven of £535.17 and one of £535.13', () => {
    expect([getEqualPaymentPence(642200, 10), getEqualPaymentPence(642200, 11)]).toEqual([53517, 53513]);
  });

  test('bills one payment a month, and the remainder in the twelfth', () => {
    const year = { start: '2027-02-01', end: '2028-01-31' };
    const annualPence = billContract(year, {
      contracts: [{ ...equalContract, equalPaymentsAnnualPence: null }],
    }).totalPence;

    const invoices = billMonths({ ...equalContract, equalPaymentsAnnualPence: annualPence }, 12);

    expect(invoices.map(({ totalPence }) => totalPence)).toEqual(
      invoices.map((_, index) => getEqualPaymentPence(annualPence, index)),
    );
  });

  test('leaves £225.32 to pay after four payments and £2,366.00 of care', () => {
    const invoices = billMonths(equalContract, 4);
    // With Good Friday, 14 weeks end on Thursday 13 May.
    const contracts = [{ ...equalContract, endsOn: '2027-05-13' }];

    expect(billContract(getMonthRange('2027-06-01'), { contracts }, { invoices }).totalPence).toBe(22532);
  });
});
