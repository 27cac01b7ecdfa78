import { deriveId } from '@/domain/deriveId';
import { mergeEditedFields, validateMergedValues } from '@/domain/mergeEditedFields';
import { sharedContentSchema, type ObservationForm } from '@/domain/observation/observationForm';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, Observation, ObservationStatus, Timestamp } from '@/types/api';
import { attachPhotos } from '../photoUploads';
import type { RecordWriter } from '../RecordWriter';

export interface Authorship {
  authorUserId: Id;
  authorName: string;
  createdAt: Timestamp;
}

/**
 * Creates one observation for each entry, or updates the fields that differ from loaded: the form as it was opened or
 * last saved. Without status, a new one is a draft and others keep theirs.
 */
export async function saveObservations(
  writer: RecordWriter,
  { entries, ...content }: ObservationForm,
  loaded: ObservationForm,
  now: Timestamp,
  status?: ObservationStatus,
): Promise<void> {
  for (const { observationId: id, childId, photoIds } of entries) {
    const current = await writer.find('observation', id);
    if (current) {
      const loadedEntry = loaded.entries.find(({ observationId }) => observationId === id);
      const loadedFields = loadedEntry && { ...loaded, photoIds: loadedEntry.photoIds };
      const merged = mergeEditedFields(current, { ...content, photoIds }, loadedFields);
      if ((status ?? current.status) === 'shared') {
        validateMergedValues(sharedContentSchema, merged);
      }
      await writer.update('observation', id, { ...merged, status });
    } else {
      await writer.create('observation', {
        ...content,
        id,
        childId,
        photoIds,
        status: status ?? 'draft',
        createdAt: now,
      });
    }
    await attachPhotos(writer, 'observation', id, photoIds);
  }
}

export async function unshareObservation(writer: RecordWriter, observationId: Id): Promise<void> {
  await writer.update('observation', observationId, { status: 'draft' });
}

export async function deleteDrafts(writer: RecordWriter, observationIds: Id[]): Promise<void> {
  for (const { id, status } of await writer.listByIds('observation', observationIds)) {
    if (status === 'shared') {
      throw new UserFacingError('This observation has been shared. Unshare it before deleting it.');
    }
    await writer.delete('observation', id);
  }
}

/** The id is derived, so acknowledging on two devices stores one record. */
export async function acknowledgeObservation(
  writer: RecordWriter,
  { id: observationId, childId }: Observation,
  authorship: Authorship,
): Promise<void> {
  const id = deriveId('acknowledgement', observationId, authorship.authorUserId);
  if (!(await writer.find('acknowledgement', id))) {
    await writer.create('acknowledgement', { id, childId, observationId, ...authorship });
  }
}

export async function addComment(
  writer: RecordWriter,
  { id: observationId, childId }: Observation,
  authorship: Authorship,
  text: string,
): Promise<void> {
  await writer.create('comment', { childId, observationId, text, ...authorship });
}

/** Deletes every photo of the child, in observations and messages alike, and keeps their text. */
export async function deleteChildPhotos(writer: RecordWriter, childId: Id): Promise<void> {
  for (const { id } of await writer.list('photo', { childId })) {
    await writer.delete('photo', id);
  }
  const observations = await writer.list('observation', {
    childId,
    where: `json_array_length(data, '$.photoIds') > 0`,
  });
  for (const { id } of observations) {
    await writer.update('observation', id, { photoIds: [] });
  }
}
