import type { Attendance, Child, Guardian, LocalDate } from '@/types/api';
import type { Account, Childminder } from '../api/accounts';
import type { Inbox } from '../api/Inbox';
import type { ChildKey, GuardianKey } from './families';
import type { ParentKey } from './parents';

/** The demo setting with its families and register. Each feature's demo data builds on it. */
export interface Demo {
  now: Date;
  today: LocalDate;
  inbox: Inbox;
  childminder: Childminder;
  children: Record<ChildKey, Child>;
  guardians: Record<GuardianKey, Guardian>;
  /** The guardians who have joined. */
  parents: Record<ParentKey, Account>;
  /** Oldest first. */
  attendance: Attendance[];
}
