import { EARLY_WAKING_MESSAGE, type NewDiaryEntry } from '@/domain/diary/diaryForm';
import { isOpenNap } from '@/domain/diary/naps';
import { EditConflictError, mergeEditedFields } from '@/domain/mergeEditedFields';
import { toLocalDate, truncateToMinute, type Instant } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { DiaryEntry, Id } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { getChild } from '../queries/children';
import { listChildEntries } from '../queries/diary';
import type { RecordWriter } from '../RecordWriter';

async function refuseSecondOpenNap(writer: RecordWriter, entry: NewDiaryEntry, entryId?: Id): Promise<void> {
  const { firstName } = await getChild(writer, entry.childId);
  const otherEntries = (await listChildEntries(writer, entry.childId, entry.date)).filter(({ id }) => id !== entryId);
  if (entry.kind === 'nap' && entry.endedAt === null && otherEntries.some(isOpenNap)) {
    throw new UserFacingError(`${firstName} is already asleep.`);
  }
}

export async function addDiaryEntries(writer: RecordWriter, entries: NewDiaryEntry[]): Promise<DiaryEntry[]> {
  for (const entry of entries) {
    await refuseSecondOpenNap(writer, entry);
  }
  return writer.createMany('diaryEntry', entries);
}

/** Applies the fields of entry that differ from loaded. Keeps the stored sleep checks. */
export async function editDiaryEntry(writer: RecordWriter, loaded: DiaryEntry, entry: NewDiaryEntry): Promise<void> {
  const current = await writer.get('diaryEntry', loaded.id);
  // Each kind has its own fields, so an edit of one kind cannot be merged into another.
  if (current.kind !== loaded.kind) {
    throw new EditConflictError();
  }
  const merged = { ...mergeEditedFields(current, entry, loaded), checkTimes: current.checkTimes };
  if (merged.endedAt !== null && merged.endedAt < merged.occurredAt) {
    throw new EditConflictError(EARLY_WAKING_MESSAGE);
  }
  await refuseSecondOpenNap(writer, merged, merged.id);
  await writer.update('diaryEntry', merged.id, merged);
}

export async function reopenNap(writer: RecordWriter, napId: Id): Promise<void> {
  const nap = await writer.get('diaryEntry', napId);
  await editDiaryEntry(writer, nap, { ...nap, endedAt: null });
}

export async function removeDiaryEntries(writer: RecordWriter, entryIds: readonly Id[]): Promise<void> {
  for (const entryId of entryIds) {
    await writer.delete('diaryEntry', entryId);
  }
}

/** A second check in the same minute is stored once. A nap that has ended meanwhile is left unchanged. */
export async function addSleepChecks(writer: RecordWriter, napIds: readonly Id[], now: Instant): Promise<void> {
  const { maxItems } = SCHEMA_LIMITS.DiaryEntry.checkTimes;
  for (const nap of (await writer.listByIds('diaryEntry', napIds)).filter(isOpenNap)) {
    const checkTimes = Array.from(new Set([...nap.checkTimes, truncateToMinute(now)])).sort();
    if (checkTimes.length > maxItems) {
      throw new UserFacingError(`A nap can have up to ${maxItems} checks. End it and start another.`);
    }
    await writer.update('diaryEntry', nap.id, { checkTimes });
  }
}

/** Ends the child's open naps of the date of instant. A nap that starts after instant ends at its start. */
export async function endOpenNaps(writer: RecordWriter, childId: Id, instant: Instant): Promise<void> {
  const endedAt = truncateToMinute(instant);
  for (const nap of (await listChildEntries(writer, childId, toLocalDate(instant))).filter(isOpenNap)) {
    await writer.update('diaryEntry', nap.id, { endedAt: endedAt < nap.occurredAt ? nap.occurredAt : endedAt });
  }
}

/** Reverses endOpenNaps: reopens the child's last nap of the date of instant, unless it ended before that minute. */
export async function reopenLastNap(writer: RecordWriter, childId: Id, instant: Instant): Promise<void> {
  const nap = (await listChildEntries(writer, childId, toLocalDate(instant)))
    .filter(({ kind }) => kind === 'nap')
    .pop();
  if (nap?.endedAt && nap.endedAt >= truncateToMinute(instant)) {
    await writer.update('diaryEntry', nap.id, { endedAt: null });
  }
}
