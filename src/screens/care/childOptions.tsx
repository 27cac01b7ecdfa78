import type { Option } from '@/components/option';
import { partitionChildrenByPresence } from '@/database/queries/childRecords';
import type { RecordReader } from '@/database/RecordReader';
import { getShortChildName } from '@/domain/child/childName';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Child, Id, LocalDate } from '@/types/api';

/** Returns the children to choose from, starting with those who are checked in. */
export async function listSelectableChildren(reader: RecordReader, today: LocalDate): Promise<Child[]> {
  const { presentChildren, absentChildren } = await partitionChildrenByPresence(reader, today);
  return [...presentChildren, ...absentChildren];
}

export function toChildOption(child: Child): Option<Id> {
  return { value: child.id, label: getShortChildName(child), leading: <ChildAvatar child={child} size={28} /> };
}
