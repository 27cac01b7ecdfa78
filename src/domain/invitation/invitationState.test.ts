import { buildGuardian } from '../../../dev/factories/records';
import { getInvitationState } from './invitationState';

const EXPIRES_AT = '2027-01-19T09:00:00.000Z';

test('treats a guardian who has not been uploaded as not invited', () => {
  expect(getInvitationState(buildGuardian(), EXPIRES_AT)).toBe('none');
});

test.each([
  ['2027-01-19T08:59:00.000Z', 'invited'],
  [EXPIRES_AT, 'expired'],
])('at %s an unused code is %s', (now, expected) => {
  const guardian = buildGuardian({ inviteStatus: 'invited', inviteExpiresAt: EXPIRES_AT });

  expect(getInvitationState(guardian, now)).toBe(expected);
});

test('reports a failed delivery even after the code has expired', () => {
  const inviteFailedAt = '2027-01-12T09:01:00.000Z';
  const guardian = buildGuardian({ inviteStatus: 'invited', inviteExpiresAt: EXPIRES_AT, inviteFailedAt });

  expect(getInvitationState(guardian, EXPIRES_AT)).toBe('undelivered');
});
