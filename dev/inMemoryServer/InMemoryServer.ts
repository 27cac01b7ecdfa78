import { randomUUID } from 'node:crypto';
import type { Child, ErrorBody, Guardian, Membership, Role, Session, Setting } from '@/types/api';
import { buildChild, buildGuardian, buildGuardianLink, buildSetting } from '../factories/records';
import { RecordTable } from './RecordTable';

/** Thrown by a route handler to answer with an error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

/**
 * The state behind the routes of component tests: one setting, one child and one joined parent. It stores and returns
 * records, and repeats no rule of the real server: it validates nothing and hides nothing from a parent.
 */
export class InMemoryServer {
  readonly records = new RecordTable();
  readonly setting: Setting;
  readonly child: Child;
  readonly guardian: Guardian;
  readonly sessions: Record<Role, Session>;
  private readonly sessionsByToken = new Map<string, Session>();

  constructor(readonly getNow: () => Date) {
    const setting = buildSetting();
    const guardian = buildGuardian({ email: 'ngozi@example.com' });
    this.sessions = {
      childminder: this.addMembership(this.addUser('maya@example.com'), setting, 'childminder', setting.ownerName),
      parent: this.addMembership(this.addUser(guardian.email), setting, 'parent', guardian.name),
    };
    this.setting = { ...setting, ownerUserId: this.sessions.childminder.user.id };
    this.child = buildChild();
    this.guardian = { ...guardian, userId: this.sessions.parent.user.id, inviteStatus: 'joined' };

    this.records.put('setting', this.setting);
    this.records.put('child', this.child);
    this.records.put('guardian', this.guardian);
    this.records.put('guardianLink', buildGuardianLink(this.child, this.guardian));
  }

  addUser(email: string): Session {
    return this.storeSession({
      token: randomUUID(),
      user: { id: randomUUID(), email },
      membership: null,
      memberships: [],
    });
  }

  addMembership(session: Session, setting: Pick<Setting, 'id' | 'name'>, role: Role, displayName: string): Session {
    const membership: Membership = {
      id: randomUUID(),
      settingId: setting.id,
      settingName: setting.name,
      role,
      displayName,
    };
    return this.storeSession({ ...session, membership, memberships: [...session.memberships, membership] });
  }

  getSessionByEmail(email: string): Session {
    const session = [...this.sessionsByToken.values()].find(({ user }) => user.email === email);
    if (!session) {
      throw new Refusal(401, { code: 'invalid_credentials', message: `No user has the email ${email}.` });
    }
    return session;
  }

  getSessionByToken(token: string): Session {
    const session = this.sessionsByToken.get(token);
    if (!session) {
      throw new Refusal(401, { code: 'unauthenticated', message: `No session has the token ${token}.` });
    }
    return session;
  }

  private storeSession(session: Session): Session {
    this.sessionsByToken.set(session.token, session);
    return session;
  }
}
