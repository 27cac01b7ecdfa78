import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { addDays } from '@/domain/time/localDate';
import { toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import type { Attendance } from '@/types/api';
import { buildManualLine } from '../../../dev/factories/invoices';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { getBilledMinutes } from './attendanceLines';
import { buildDraft, getDraftEdits, type DraftEdits } from './buildDraft';

const PROPERTY_OPTIONS = { seed: 20270104 };
const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const child = buildChild();

function buildVisit(end: string, overrides: Partial<Attendance> = {}, date = '2027-01-04'): Attendance {
  return buildAttendance(child, { date, start: '08:00', end }, overrides);
}

function buildFields(attendance: Attendance[], edits?: DraftEdits, period = JANUARY) {
  return buildDraft({ childId: child.id, period, attendance, edits }).fields;
}

function getEditsWithoutLateFee(visit: Attendance): DraftEdits {
  return getDraftEdits(buildFields([visit]).lines.filter((line) => line.category !== 'lateFee'));
}

test('lists records by check-in time, then manual lines', () => {
  const visits = [buildVisit('13:00', {}, '2027-01-05'), buildVisit('13:20')];

  const { lines } = buildFields(visits, { manualLines: [buildManualLine()], waivedLateFees: [] });

  expect(lines.map((line) => line.label)).toEqual([
    'Childcare, Mon 4 Jan',
    'Late pick-up, Mon 4 Jan',
    'Childcare, Tue 5 Jan',
    'Lunches',
  ]);
});

test('skips a stamped record', () => {
  expect(buildFields([buildVisit('13:00', { invoiceId: 'sent' })]).lines).toEqual([]);
});

test('skips a record of another child', () => {
  expect(buildFields([buildVisit('13:00', { childId: 'other' })]).lines).toEqual([]);
});

test('names the check-out date of an overnight stay', () => {
  const { lines } = buildFields([buildVisit('13:00', { checkOut: toTimestamp('2027-01-05', '07:00') })]);

  expect(lines[0]?.detail).toBe('08:00–07:00 on Tue 5 Jan');
});

test('keeps a removed late fee off a rebuilt draft', () => {
  const visit = buildVisit('13:20');

  expect(buildFields([visit], getEditsWithoutLateFee(visit)).totalPence).toBe(3300);
});

test('charges a removed late fee again once the times change', () => {
  const visit = buildVisit('13:20');
  const correctedVisit = { ...visit, checkOut: toTimestamp(visit.date, '13:30') };

  expect(buildFields([correctedVisit], getEditsWithoutLateFee(visit)).totalPence).toBe(3800);
});

describe('for any attendance', () => {
  const visitsArbitrary = fc.array(
    fc
      .record({ dayIndex: fc.nat(30), minuteCount: fc.nat(600), ratePence: fc.nat(10_000) })
      .map(({ dayIndex, minuteCount, ratePence }) => {
        const date = addDays(JANUARY.start, dayIndex);
        return buildVisit(toLocalTime(addMinutes(toTimestamp(date, '08:00'), minuteCount)), { ratePence }, date);
      }),
  );

  test('billed minutes are the smallest multiple of 15 that covers the visit', () => {
    const checkIn = toTimestamp('2027-03-27', '20:00');
    fc.assert(
      fc.property(fc.nat(2000), (minuteCount) => {
        const billedMinutes = getBilledMinutes(checkIn, addMinutes(checkIn, minuteCount).toISOString());

        return billedMinutes % 15 === 0 && billedMinutes >= minuteCount && billedMinutes < minuteCount + 15;
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('two consecutive periods bill the same lines as one', () => {
    fc.assert(
      fc.property(visitsArbitrary, fc.nat(29), (visits, dayIndex) => {
        const splitDate = addDays(JANUARY.start, dayIndex);

        const first = buildFields(visits, undefined, { ...JANUARY, end: splitDate });
        const second = buildFields(visits, undefined, { ...JANUARY, start: addDays(splitDate, 1) });

        expect([...first.lines, ...second.lines]).toEqual(buildFields(visits).lines);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reopening a saved draft changes nothing', () => {
    fc.assert(
      fc.property(visitsArbitrary, (visits) => {
        const saved = buildFields(visits, { manualLines: [buildManualLine()], waivedLateFees: [] });

        expect(buildFields(visits, getDraftEdits(saved.lines))).toEqual(saved);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
