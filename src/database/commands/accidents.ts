import type { AccidentDetails } from '@/domain/accident/accidentForm';
import { describeEdit } from '@/domain/accident/describeEdit';
import { isSigned, type AccidentRecord } from '@/domain/care/careRecord';
import { mergeEditedFields } from '@/domain/mergeEditedFields';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Accident, Id } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { discardChange } from '../outbox/refusedChanges';
import { findCareRecord } from '../queries/careRecords';
import type { RecordWriter } from '../RecordWriter';
import { addCorrection } from './careRecords';

async function getAccident(writer: RecordWriter, accidentId: Id): Promise<AccidentRecord> {
  const accident = await findCareRecord(writer, 'accident', accidentId);
  if (!accident) {
    throw new UserFacingError('This record was removed on another device.');
  }
  return accident;
}

export function recordAccident(writer: RecordWriter, details: AccidentDetails, now: Date): Promise<Accident> {
  return writer.create('accident', { ...details, savedAt: now.toISOString(), regulatorNotifiedOn: null });
}

/** Adds what edited changes in signed as corrections, which are split if one would be too long. */
async function addEditAsCorrection(writer: RecordWriter, signed: AccidentRecord, edited: Accident, now: Date) {
  const characters = Array.from(describeEdit(signed.record, edited));
  const { maxLength } = SCHEMA_LIMITS.Correction.text;
  for (let start = 0; start < characters.length; start += maxLength) {
    await addCorrection(writer, signed, characters.slice(start, start + maxLength).join(''), now);
  }
}

/** Applies the details that differ from loaded. If it was signed while the form was open, they become a correction. */
export async function editAccident(
  writer: RecordWriter,
  loaded: Accident,
  details: AccidentDetails,
  now: Date,
): Promise<'updated' | 'corrected'> {
  const accident = await getAccident(writer, loaded.id);
  const merged = mergeEditedFields(accident.record, details, loaded);
  // The two fields can come from different devices, and must name the same day.
  const edited = { ...merged, date: toLocalDate(merged.occurredAt) };
  await writer.update('accident', loaded.id, { isSerious: edited.isSerious });
  if (describeEdit(accident.record, edited) === '') {
    return 'updated';
  }
  if (isSigned(accident)) {
    await addEditAsCorrection(writer, accident, edited, now);
    return 'corrected';
  }
  // savedAt names the version, so it must advance even if this device's clock is behind.
  const savedAt = new Date(Math.max(now.getTime(), Date.parse(accident.record.savedAt) + 1)).toISOString();
  await writer.update('accident', loaded.id, { ...edited, savedAt });
  return 'updated';
}

export async function deleteAccident(writer: RecordWriter, accidentId: Id): Promise<void> {
  if (isSigned(await getAccident(writer, accidentId))) {
    throw new UserFacingError('This record has been signed, so it must be kept. Add a correction instead.');
  }
  await writer.delete('accident', accidentId);
}

/** Resolves an edit that the server rejected with record_signed: restores the signed version and keeps the edit. */
export async function convertEditToCorrection(writer: RecordWriter, accidentId: Id, now: Date): Promise<void> {
  const { record: edited } = await getAccident(writer, accidentId);
  await discardChange(writer, { entity: 'accident', recordId: accidentId });
  const signed = await getAccident(writer, accidentId);
  await writer.update('accident', accidentId, {
    isSerious: edited.isSerious,
    regulatorNotifiedOn: edited.regulatorNotifiedOn,
  });
  await addEditAsCorrection(writer, signed, edited, now);
}
