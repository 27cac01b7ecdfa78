import { isSigned, type CareEvent, type CareRecord, type CareRecordOf } from '@/domain/care/careRecord';
import { addDays } from '@/domain/time/localDate';
import type { Accident, Id, LocalDate, RecordCatalog, SignableEntity } from '@/types/api';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { UNREPORTED_ACCIDENT } from '../schema/careIndexes';

/** How long an unsigned accident or dose is brought up at check-out and on the home screens. It outlasts a summer holiday. */
const SIGNATURE_REMINDER_DAY_COUNT = 90;

type EventFilter = Pick<RecordFilter, 'childId' | 'fromDate' | 'toDate'>;

export async function attachSignatures<Entity extends SignableEntity>(
  reader: RecordReader,
  entity: Entity,
  records: RecordCatalog[Entity][],
): Promise<CareRecordOf<Entity>[]> {
  if (records.length === 0) {
    return [];
  }
  const filter = {
    where: `data ->> 'subjectId' IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(records.map(({ id }) => id))],
  };
  const [signatures, corrections] = await Promise.all([
    reader.list('signature', {
      ...filter,
      index: 'signatures_by_subject',
      excludeRejected: true,
      orderBy: `data ->> 'signedAt'`,
    }),
    reader.list('correction', {
      ...filter,
      index: 'corrections_by_subject',
      orderBy: `data ->> 'createdAt'`,
    }),
  ]);
  return records.map((record) => ({
    entity,
    record,
    signatures: signatures.filter(
      ({ subjectId, subjectSavedAt }) => subjectId === record.id && subjectSavedAt === record.savedAt,
    ),
    corrections: corrections.filter(({ subjectId }) => subjectId === record.id),
  }));
}

export async function findCareRecord<Entity extends SignableEntity>(
  reader: RecordReader,
  entity: Entity,
  recordId: Id,
): Promise<Extract<CareRecord, { entity: Entity }> | null> {
  const [careRecord] = await attachSignatures(reader, entity, await reader.listByIds(entity, [recordId]));
  return (careRecord ?? null) as Extract<CareRecord, { entity: Entity }> | null;
}

/** Returns accidents and doses, newest first. */
export async function listCareEvents(reader: RecordReader, filter: EventFilter, limit?: number): Promise<CareEvent[]> {
  const [accidents, doses] = await Promise.all([
    reader.list('accident', { ...filter, limit, orderBy: `date DESC, data ->> 'occurredAt' DESC` }),
    reader.list('medicineDose', { ...filter, limit, orderBy: `date DESC, data ->> 'givenAt' DESC` }),
  ]);
  const [accidentRecords, doseRecords] = await Promise.all([
    attachSignatures(reader, 'accident', accidents),
    attachSignatures(reader, 'medicineDose', doses),
  ]);
  return [
    ...accidentRecords.map((accident) => ({ ...accident, occurredAt: accident.record.occurredAt })),
    ...doseRecords.map((dose) => ({ ...dose, occurredAt: dose.record.givenAt })),
  ]
    .sort((first, second) => second.occurredAt.localeCompare(first.occurredAt))
    .slice(0, limit);
}

/** Returns the recent accidents and doses that nobody has signed, for one child or, with null, for all. */
export async function listUnsignedEvents(reader: RecordReader, today: LocalDate, childId: Id | null) {
  const fromDate = addDays(today, -SIGNATURE_REMINDER_DAY_COUNT);
  const events = await listCareEvents(reader, { childId: childId ?? undefined, fromDate, toDate: today });
  return events.filter((event) => !isSigned(event));
}

/** Returns the serious accidents that the regulator has not been told about, oldest first. */
export function listUnreportedAccidents(reader: RecordReader): Promise<Accident[]> {
  return reader.list('accident', { where: UNREPORTED_ACCIDENT, index: 'unreported_accidents', orderBy: 'date' });
}
