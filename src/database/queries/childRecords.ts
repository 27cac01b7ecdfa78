import type { Child, ChildProfile, Contact, Guardian, Id, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listOpenAttendance } from './attendance';
import { listAllChildren, listFamilyMembers } from './children';

export interface ChildRecord {
  profile: ChildProfile | null;
  guardians: Guardian[];
  contacts: Contact[];
}

function listContacts(reader: RecordReader, childId: Id): Promise<Contact[]> {
  return reader.list('contact', { childId, orderBy: `data ->> 'createdAt'` });
}

export async function getChildRecord(reader: RecordReader, childId: Id): Promise<ChildRecord> {
  return {
    profile: await reader.findFirst('childProfile', { childId }),
    guardians: (await listFamilyMembers(reader, childId)).map(({ guardian }) => guardian),
    contacts: await listContacts(reader, childId),
  };
}

/** Returns the children who are checked in, and the others who are not archived, each by name. */
export async function partitionChildrenByPresence(
  reader: RecordReader,
  today: LocalDate,
): Promise<{ presentChildren: Child[]; absentChildren: Child[] }> {
  const presentIds = new Set((await listOpenAttendance(reader, today)).map(({ childId }) => childId));
  const children = await listAllChildren(reader);
  return {
    presentChildren: children.filter(({ id }) => presentIds.has(id)),
    absentChildren: children.filter(({ id, archived }) => !presentIds.has(id) && !archived),
  };
}
