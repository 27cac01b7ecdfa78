import { subDays } from 'date-fns/subDays';
import { getBirthday } from '@/domain/ratio/ageGroups';
import { addDays, addMonths, getWeekRange } from '@/domain/time/localDate';
import { buildOwnChild } from '../factories/ownChildren';
import { buildBookings } from '../factories/records';
import { buildAbsence, buildClosure, buildExtraBooking } from '../factories/schedule';
import type { Demo } from './Demo';

/** Next week has a holiday, a closure, and an extra day that exceeds the limit on young children. */
export async function seedPlanner({ childminder: { api }, children, parents, today, now }: Demo): Promise<void> {
  const nextMonday = addDays(getWeekRange(today).end, 1);
  const getRange = (startOffset: number, endOffset = startOffset) => ({
    start: addDays(nextMonday, startOffset),
    end: addDays(nextMonday, endOffset),
  });

  await api.update('child', children.noah.id, { schoolStartDate: addMonths(today, -4) });
  await api.update('child', children.freya.id, { schoolStartDate: getBirthday(children.freya.dob, 5) });
  await api.create(
    'ownChild',
    buildOwnChild({
      id: '5b0c1a52-7e0d-4c53-9a55-3f6f1f0b7d21',
      dob: addMonths(today, -110),
      isAlwaysPresent: false,
      bookings: buildBookings('15:30', '18:00'),
      isPresentInHolidays: true,
    }),
  );
  await api.create('extraBooking', buildExtraBooking(children.zara, getRange(1).start, '09:00', '15:00'));
  await api.create(
    'absence',
    buildAbsence(children.freya, getRange(2, 3), { kind: 'familyHoliday', note: 'At her grandparents’' }),
  );
  await api.createAll('closure', [
    buildClosure(getRange(4), 'First aid training'),
    buildClosure(getRange(77, 81), 'Family holiday'),
  ]);
  await parents.ngozi.api
    .withTime(subDays(now, 5))
    .create(
      'absence',
      buildAbsence(children.amara, getRange(49, 52), { kind: 'familyHoliday', note: 'Visiting family in Leeds' }),
    );
}
