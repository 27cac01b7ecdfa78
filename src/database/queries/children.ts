import { sortChildrenByName } from '@/domain/child/childName';
import type { FamilyMember } from '@/domain/child/family';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Child, Guardian, Id } from '@/types/api';
import type { RecordReader } from '../RecordReader';

/** Returns the children who are not archived, by name. */
export async function listActiveChildren(reader: RecordReader): Promise<Child[]> {
  return sortChildrenByName(await reader.list('child', { where: `NOT data ->> 'archived'` }));
}

/** Returns every child, archived or not, by name. */
export async function listAllChildren(reader: RecordReader): Promise<Child[]> {
  return sortChildrenByName(await reader.list('child'));
}

export function findChild(reader: RecordReader, childId: Id): Promise<Child | null> {
  return reader.find('child', childId);
}

export async function getChild(reader: RecordReader, childId: Id): Promise<Child> {
  const child = await findChild(reader, childId);
  if (!child) {
    throw new UserFacingError('This child was removed on another device.');
  }
  return child;
}

export async function listGuardians(reader: RecordReader): Promise<Guardian[]> {
  const guardians = await reader.list('guardian');
  return guardians.sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns the guardians of each of the children, with their links, by name. */
export async function listFamilyMembersOfAll(reader: RecordReader, childIds: readonly Id[]): Promise<FamilyMember[]> {
  const links = await reader.list('guardianLink', {
    where: 'child_id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(childIds)],
  });
  const guardians = await reader.listByIds(
    'guardian',
    links.map((link) => link.guardianId),
  );
  return links
    .flatMap((link) => {
      const guardian = guardians.find(({ id }) => id === link.guardianId);
      return guardian ? [{ guardian, link }] : [];
    })
    .sort((first, second) => first.guardian.name.localeCompare(second.guardian.name));
}

export function listFamilyMembers(reader: RecordReader, childId: Id): Promise<FamilyMember[]> {
  return listFamilyMembersOfAll(reader, [childId]);
}

/** Returns true if the child has a record that must be kept, and so can only be archived. */
export async function hasRetainedRecords(reader: RecordReader, childId: Id): Promise<boolean> {
  const records = await Promise.all([
    reader.findFirst('attendance', { childId }),
    reader.findFirst('accident', { childId }),
    reader.findFirst('medicinePermission', { childId }),
    reader.findFirst('diaryEntry', { childId }),
    reader.findFirst('progressCheck', { childId }),
    reader.findFirst('invoice', { childId, where: `data ->> 'sentAt' IS NOT NULL` }),
  ]);
  return records.some((record) => record !== null);
}
