import { listAllChildren } from '@/database/queries/children';
import { listDayEntries } from '@/database/queries/diary';
import type { RecordReader } from '@/database/RecordReader';
import { groupDiaryEvents, type DiaryEvent } from '@/domain/diary/describeDiary';
import type { LocalDate } from '@/types/api';

export async function listDiaryEvents(reader: RecordReader, date: LocalDate): Promise<DiaryEvent[]> {
  const children = await listAllChildren(reader);
  const firstNamesById = new Map(children.map(({ id, firstName }) => [id, firstName]));
  return groupDiaryEvents(await listDayEntries(reader, date), firstNamesById);
}
