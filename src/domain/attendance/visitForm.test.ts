import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { buildVisitFormValues, createVisitFormSchema } from './visitForm';

const TODAY = '2027-01-12';
const NOW = `${TODAY}T09:00:00.000Z`;
const missingCheckOut = buildAttendance(buildChild(), { date: '2027-01-11', start: '08:05' });

test('opens a missing check-out at its own date and booked end', () => {
  expect(buildVisitFormValues(NOW, missingCheckOut)).toMatchObject({ date: '2027-01-11', checkOut: '13:00' });
});

test('moves the check-out of an overnight stay to its own date', () => {
  const values = {
    ...buildVisitFormValues(NOW, missingCheckOut),
    isOvernight: true,
    checkOutDate: TODAY,
    checkOut: '7.30',
  };

  expect(createVisitFormSchema(TODAY).parse(values).checkOut).toBe(`${TODAY}T07:30:00.000Z`);
});

test('requires a check-out on an earlier date', () => {
  const values = { ...buildVisitFormValues(NOW, missingCheckOut), checkOut: '' };

  expect(createVisitFormSchema(TODAY).safeParse(values).error?.issues).toMatchObject([{ path: ['checkOut'] }]);
});

test('keeps an unchanged time in the second occurrence of the autumn hour', () => {
  const checkOut = '2026-10-25T01:30:00.000Z';
  const record = buildAttendance(buildChild(), { date: '2026-10-24', start: '19:00' }, { checkOut });

  expect(createVisitFormSchema(TODAY, record).parse(buildVisitFormValues(NOW, record)).checkOut).toBe(checkOut);
});
