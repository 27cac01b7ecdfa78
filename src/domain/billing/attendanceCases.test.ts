import { buildCheckInFields, buildCheckOutFields } from '@/domain/attendance/attendanceFields';
import { getCareTerms } from '@/domain/attendance/careTerms';
import { sumBy } from '@/domain/money/pence';
import { MINUTES_PER_HOUR, toLocalDate } from '@/domain/time/londonTime';
import type { Attendance } from '@/types/api';
import cases from './__fixtures__/attendance.json';
import { buildChild } from '../../../dev/factories/records';
import { buildSchedule } from '../../../dev/factories/schedule';
import { buildDraft } from './buildDraft';

const CHILD_ID = 'child';

/** Checks the child in and out as the register does. */
function recordVisits({ attendance, bookings, ratePenceOverride, ...setting }: (typeof cases)[number]): Attendance[] {
  return attendance.map(({ checkIn, checkOut }, index) => {
    const terms = getCareTerms(
      { child: buildChild({ bookings, ratePenceOverride }), setting, schedule: buildSchedule() },
      toLocalDate(checkIn),
    );
    const openRecord = buildCheckInFields(CHILD_ID, checkIn, terms);
    return { id: `record-${index}`, ...openRecord, ...buildCheckOutFields(openRecord, checkOut) };
  });
}

test.each(cases)('$name', (billingCase) => {
  const period = { start: billingCase.periodStart, end: billingCase.periodEnd };

  const { lines, totalPence } = buildDraft({ childId: CHILD_ID, period, attendance: recordVisits(billingCase) }).fields;

  const hoursLines = lines.filter((line) => line.category === 'paidHours');
  expect({
    billedMinutes: (sumBy(hoursLines, (line) => line.quantityHundredths) * MINUTES_PER_HOUR) / 100,
    lateFeeCount: lines.filter((line) => line.category === 'lateFee').length,
    totalPence,
  }).toEqual(billingCase.expected);
});
