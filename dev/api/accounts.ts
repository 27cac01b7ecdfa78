import type { Child, Credentials, Guardian, Session, Setting } from '@/types/api';
import { buildChild, buildGuardian, buildGuardianLink, buildSetting, buildUniqueEmail } from '../factories/records';
import type { ApiClient } from './ApiClient';
import type { Inbox } from './Inbox';

export const TEST_PASSWORD = 'muddy-puddles';

export interface Account {
  credentials: Credentials;
  session: Session;
  /** Authenticated with the token of session. */
  api: ApiClient;
}

export interface Childminder extends Account {
  setting: Setting;
}

export interface Family {
  child: Child;
  guardian: Guardian;
}

function toAccount(api: ApiClient, credentials: Credentials, session: Session): Account {
  return { credentials, session, api: api.withToken(session.token) };
}

/** Creates an account without a membership. */
export async function signUp(api: ApiClient, email: string): Promise<Account> {
  const credentials = { email, password: TEST_PASSWORD };
  return toAccount(api, credentials, await api.post('/auth/signup', { body: credentials }));
}

/** Starts another session, at the time of api, for the most recently used membership. */
export async function logIn(api: ApiClient, credentials: Credentials): Promise<Account> {
  return toAccount(api, credentials, await api.post('/auth/login', { body: credentials }));
}

export async function createChildminder(
  api: ApiClient,
  overrides: Partial<Setting> = {},
  email = buildUniqueEmail('maya'),
): Promise<Childminder> {
  const {
    id,
    name,
    ownerName,
    regNumber,
    nation,
    defaultRatePence,
    lateFeePence,
    paymentTermsDays,
    capacity,
    ...details
  } = buildSetting(overrides);
  const user = await signUp(api, email);
  const session = await user.api.post('/settings', {
    body: { id, name, ownerName, regNumber, nation, defaultRatePence, lateFeePence, paymentTermsDays, capacity },
  });
  const account = toAccount(api, user.credentials, session);
  return { ...account, setting: await account.api.update('setting', id, details) };
}

/** Creates a child with one linked guardian. */
export async function createFamily(
  { api }: Childminder,
  childOverrides: Partial<Child> = {},
  guardianOverrides: Partial<Guardian> = {},
): Promise<Family> {
  const child = await api.create('child', buildChild(childOverrides));
  const guardian = await api.create('guardian', buildGuardian(guardianOverrides));
  await api.create('guardianLink', buildGuardianLink(child, guardian));
  return { child, guardian };
}

/** Invites guardian, signs them up, and redeems the code from the invitation mail. */
export async function createParent({ api }: Childminder, guardian: Guardian, inbox: Inbox): Promise<Account> {
  await api.post('/auth/invite', { body: { guardianId: guardian.id } });
  const user = await signUp(api, guardian.email);
  const code = await inbox.waitForCode(guardian.email);
  return toAccount(api, user.credentials, await user.api.post('/auth/accept-invite', { body: { code } }));
}
