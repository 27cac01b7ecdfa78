import { hasRetainedRecords, listAllChildren, listFamilyMembersOfAll } from '@/database/queries/children';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import type { StoredChild } from '@/domain/child/childForm';
import type { Id, Pence } from '@/types/api';

export interface ChildFormData {
  /** Null for a new child, and for one who has been deleted. */
  stored: StoredChild | null;
  otherChildren: StoredChild[];
  defaultRatePence: Pence;
  hasRetainedRecords: boolean;
  hasContract: boolean;
}

export async function getChildFormData(reader: RecordReader, childId: Id | null): Promise<ChildFormData> {
  const children = await listAllChildren(reader);
  const familyMembers = await listFamilyMembersOfAll(
    reader,
    children.map(({ id }) => id),
  );
  const storedChildren = children.map((child) => ({
    child,
    family: familyMembers.filter(({ link }) => link.childId === child.id),
  }));
  return {
    stored: storedChildren.find(({ child }) => child.id === childId) ?? null,
    otherChildren: storedChildren.filter(({ child }) => child.id !== childId),
    defaultRatePence: (await getSetting(reader)).defaultRatePence,
    hasContract: childId !== null && (await reader.count('contract', { childId })) > 0,
    hasRetainedRecords: childId !== null && (await hasRetainedRecords(reader, childId)),
  };
}
