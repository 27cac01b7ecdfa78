import type { CareRecord } from '@/domain/care/careRecord';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Signature } from '@/types/api';
import type { RecordWriter } from '../RecordWriter';

type Subject = Pick<CareRecord, 'entity' | 'record'>;

/** subjects are the versions that the signer read. drawing is empty for a parent in their own app. */
export async function signRecords(
  writer: RecordWriter,
  subjects: readonly Subject[],
  { signerName, drawing }: Pick<Signature, 'signerName' | 'drawing'>,
  now: Date,
): Promise<void> {
  for (const { entity, record } of subjects) {
    if ((await writer.find(entity, record.id))?.savedAt !== record.savedAt) {
      throw new UserFacingError('This record has just been changed. Please read it again before signing.');
    }
    await writer.create('signature', {
      childId: record.childId,
      date: toLocalDate(now),
      subjectEntity: entity,
      subjectId: record.id,
      subjectSavedAt: record.savedAt,
      signerName,
      drawing,
      signedAt: now.toISOString(),
    });
  }
}

export async function addCorrection(writer: RecordWriter, { entity, record }: Subject, text: string, now: Date) {
  await writer.create('correction', {
    childId: record.childId,
    date: toLocalDate(now),
    subjectEntity: entity,
    subjectId: record.id,
    text,
    createdAt: now.toISOString(),
  });
}
