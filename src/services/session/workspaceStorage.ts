import { Database } from '@/database/Database';
import type { Id, Membership, Session } from '@/types/api';
import type { Adapters } from '../device/adapters';

type MembershipKey = Pick<Membership, 'role' | 'settingId'>;

function getDatabaseName(userId: Id, { settingId }: MembershipKey): string {
  return `${userId}-${settingId}.db`;
}

/** Returns the directory for the photos and documents of one user in one setting. */
export function getWorkspaceDirectory(userId: Id, { role, settingId }: MembershipKey): string {
  return `${userId}/${role}/${settingId}`;
}

export async function openWorkspaceDatabase(adapters: Adapters, userId: Id, key: MembershipKey): Promise<Database> {
  // The marker makes the directory exist, which is how listStoredMemberships finds this database.
  const markerPath = `${getWorkspaceDirectory(userId, key)}/opened`;
  const connection = await adapters.database.open(getDatabaseName(userId, key));
  if (!(await adapters.files.exists(markerPath))) {
    await adapters.files.write(markerPath, '');
  }
  return Database.open(connection, adapters.createId);
}

/** Returns the memberships for which this device holds records of userId. */
export async function listStoredMemberships({ files }: Adapters, userId: Id): Promise<MembershipKey[]> {
  const keys: MembershipKey[] = [];
  for (const role of ['childminder', 'parent'] as const) {
    const settingIds = await files.list(`${userId}/${role}`);
    keys.push(...settingIds.map((settingId) => ({ role, settingId })));
  }
  return keys;
}

/** Deletes the records and files of each stored membership that matches shouldErase. Its database must be closed. */
export async function eraseWorkspaces(
  adapters: Adapters,
  userId: Id,
  shouldErase: (key: MembershipKey) => boolean,
): Promise<void> {
  for (const key of (await listStoredMemberships(adapters, userId)).filter(shouldErase)) {
    await adapters.files.delete(getWorkspaceDirectory(userId, key));
    await adapters.database.delete(getDatabaseName(userId, key));
  }
}

/** Erases the settings that session's user no longer belongs to as a parent. A childminder's own records are kept. */
export function eraseRevokedWorkspaces(adapters: Adapters, { user, memberships }: Session): Promise<void> {
  return eraseWorkspaces(
    adapters,
    user.id,
    (key) => key.role === 'parent' && !memberships.some((membership) => membership.settingId === key.settingId),
  );
}
