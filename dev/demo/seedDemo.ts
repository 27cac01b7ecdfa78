import { toLocalDate } from '@/domain/time/londonTime';
import { createChildminder } from '../api/accounts';
import type { ApiClient } from '../api/ApiClient';
import type { Inbox } from '../api/Inbox';
import { seedAttendance } from './attendance';
import { seedBookkeeping } from './bookkeeping';
import { seedCareRecords } from './careRecords';
import { seedContracts } from './contracts';
import type { Demo } from './Demo';
import { seedDiary, seedInspectionRecords } from './diary';
import { seedFamilies } from './families';
import { seedInvoices } from './invoices';
import { seedLeaver } from './leaver';
import { seedMessages } from './messages';
import { seedObservations } from './observations';
import { seedParents } from './parents';
import { seedPayments } from './payments';
import { seedPlanner } from './planner';

const SETTING_DETAILS = {
  address: '14 Orchard Close\nBristol\nBS7 8QT',
  phone: '07700 900123',
  bankAccountName: 'Maya Collins',
  bankSortCode: '200000',
  bankAccountNumber: '12345678',
};

/** Creates the demo setting through the API, relative to the time of api. Every login is at emailDomain. */
export async function seedDemo(api: ApiClient, inbox: Inbox, emailDomain: string): Promise<Demo> {
  const now = api.getNow();
  const today = toLocalDate(now);
  const childminder = await createChildminder(api, SETTING_DETAILS, `maya@${emailDomain}`);
  const { children, guardians } = await seedFamilies(childminder.api, today, emailDomain);
  const attendance = await seedAttendance(childminder.api, children, now);
  const parents = await seedParents(childminder, guardians, inbox);
  const demo = { now, today, childminder, children, guardians, parents, attendance, inbox };

  await seedLeaver(demo);
  await seedPayments(demo, await seedInvoices(demo));
  await seedPlanner(demo);
  await seedContracts(demo);
  await seedMessages(demo);
  await seedObservations(demo);
  await seedBookkeeping(demo);
  await seedDiary(demo);
  await seedInspectionRecords(demo);
  await seedCareRecords(demo);
  return demo;
}
