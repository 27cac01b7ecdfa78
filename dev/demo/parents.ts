import type { Guardian } from '@/types/api';
import { createParent, type Account, type Childminder } from '../api/accounts';
import type { Inbox } from '../api/Inbox';
import type { GuardianKey } from './families';

export type ParentKey = Extract<GuardianKey, 'ngozi' | 'emeka' | 'sam' | 'simran'>;

/** Four guardians join, one has an unused code, and the rest are not invited. */
export async function seedParents(
  childminder: Childminder,
  guardians: Record<GuardianKey, Guardian>,
  inbox: Inbox,
): Promise<Record<ParentKey, Account>> {
  const joinGuardian = (key: ParentKey) => createParent(childminder, guardians[key], inbox);
  const [ngozi, emeka, sam, simran] = await Promise.all([
    joinGuardian('ngozi'),
    joinGuardian('emeka'),
    joinGuardian('sam'),
    joinGuardian('simran'),
    childminder.api.post('/auth/invite', { body: { guardianId: guardians.hannah.id } }),
  ]);
  return { ngozi, emeka, sam, simran };
}
