import { addDays, addMonths, getMonthRange } from '@/domain/time/localDate';
import { createFamily } from '../api/accounts';
import { createLeaver } from '../api/createLeaver';
import type { Demo } from './Demo';

const MONTHS_SINCE_LEAVING = 3;

/** Oscar left in the middle of a month that was paid in advance, before the demo's register starts. */
export async function seedLeaver({ childminder, today }: Demo): Promise<void> {
  const month = getMonthRange(addMonths(today, -MONTHS_SINCE_LEAVING));
  const { child } = await createFamily(
    childminder,
    { id: '5f0c7a52-6f0e-4a0b-9d52-0d3e8f1b7c44', firstName: 'Oscar', lastName: 'Reid', dob: addMonths(today, -52) },
    { name: 'Jo Reid', email: 'jo.reid@example.com', phone: '07700 900709' },
  );
  await createLeaver(childminder.api, child, month, addDays(month.start, 14));
}
