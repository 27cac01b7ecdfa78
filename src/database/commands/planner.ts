import type { z } from 'zod';
import { sortBookings } from '@/domain/child/bookings';
import { mergeEditedFields, validateMergedValues } from '@/domain/mergeEditedFields';
import { closureSchema, createAbsenceSchema, extraBookingSchema, termSchema } from '@/domain/planner/scheduleForms';
import { buildOwnChildValues, ownChildSchema } from '@/domain/ratio/ownChildren';
import { getScheduledDay } from '@/domain/schedule/scheduledDay';
import { formatDate, formatDateRange, formatTimeRange } from '@/domain/time/formatDate';
import { addDays, type DateRange } from '@/domain/time/localDate';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Absence, Closure, ExtraBooking, Id, LocalDate, OwnChild, RecordCatalog, Term } from '@/types/api';
import { getChild } from '../queries/children';
import { loadSchedule } from '../queries/schedule';
import type { NewRecord, RecordWriter } from '../RecordWriter';

// Each save function creates a record or, given the one that a form loaded, updates the fields that differ from it.

async function mergeEdit<Entity extends 'term' | 'closure' | 'absence' | 'extraBooking'>(
  writer: RecordWriter,
  entity: Entity,
  input: NewRecord<RecordCatalog[Entity]>,
  loaded: RecordCatalog[Entity],
  formSchema: z.ZodType,
): Promise<RecordCatalog[Entity]> {
  const merged = mergeEditedFields(await writer.get(entity, loaded.id), input as RecordCatalog[Entity], loaded);
  validateMergedValues(formSchema, merged);
  return merged;
}

function rejectOverlap<Item extends DateRange & { id: Id }>(
  overlappingRecords: readonly Item[],
  recordId: Id | undefined,
  formatMessage: (other: Item) => string,
): void {
  const other = overlappingRecords.find(({ id }) => id !== recordId);
  if (other) {
    throw new UserFacingError(formatMessage(other));
  }
}

export async function saveTerm(writer: RecordWriter, input: NewRecord<Term>, loaded?: Term): Promise<Term> {
  const fields = loaded ? await mergeEdit(writer, 'term', input, loaded, termSchema) : input;
  const { terms } = await loadSchedule(writer, fields);
  rejectOverlap(terms, loaded?.id, (other) => `These dates overlap ${other.name}, ${formatDateRange(other)}.`);
  return loaded ? writer.update('term', loaded.id, fields) : writer.create('term', fields);
}

export async function saveClosure(writer: RecordWriter, input: NewRecord<Closure>, loaded?: Closure): Promise<Closure> {
  const fields = loaded ? await mergeEdit(writer, 'closure', input, loaded, closureSchema) : input;
  const { closures } = await loadSchedule(writer, fields);
  rejectOverlap(closures, loaded?.id, (other) => `You’re already closed on ${formatDateRange(other)}.`);
  return loaded ? writer.update('closure', loaded.id, fields) : writer.create('closure', fields);
}

/** Serves both roles, which share the absence schema. */
export async function saveAbsence(writer: RecordWriter, input: NewRecord<Absence>, loaded?: Absence): Promise<Absence> {
  const fields = loaded ? await mergeEdit(writer, 'absence', input, loaded, createAbsenceSchema()) : input;
  const { firstName } = await getChild(writer, fields.childId);
  const { absences } = await loadSchedule(writer, fields, fields.childId);
  rejectOverlap(
    absences,
    loaded?.id,
    (other) => `${firstName} is already marked as away on ${formatDateRange(other)}.`,
  );
  return loaded ? writer.update('absence', loaded.id, fields) : writer.create('absence', fields);
}

/** Removes today and later dates from absence, and keeps the dates that have passed. */
export async function endAbsence(writer: RecordWriter, absence: Absence, today: LocalDate): Promise<void> {
  if (absence.start >= today) {
    await writer.delete('absence', absence.id);
  } else if (absence.end >= today) {
    await writer.update('absence', absence.id, { end: addDays(today, -1) });
  }
}

export async function saveExtraBooking(
  writer: RecordWriter,
  input: NewRecord<ExtraBooking>,
  loaded?: ExtraBooking,
): Promise<ExtraBooking> {
  const fields = loaded ? await mergeEdit(writer, 'extraBooking', input, loaded, extraBookingSchema) : input;
  const { childId, date } = fields;
  const child = await getChild(writer, childId);
  const schedule = await loadSchedule(writer, { start: date, end: date }, childId);
  if (schedule.closures.length > 0) {
    throw new UserFacingError(`You’re closed on ${formatDate(date)}. Change the closure first.`);
  }
  const extraBookings = schedule.extraBookings.filter(({ id }) => id !== loaded?.id);
  const { bookings, missedKind, absence } = getScheduledDay({ ...schedule, extraBookings }, child, date);
  if (absence) {
    throw new UserFacingError(`${child.firstName} is marked as away on ${formatDate(date)}. Change the absence first.`);
  }
  const coveringBooking = bookings.find(({ start, end }) => start <= fields.start && fields.end <= end);
  if (coveringBooking && missedKind === null) {
    throw new UserFacingError(`${child.firstName} is already booked ${formatTimeRange(coveringBooking)} that day.`);
  }
  return loaded ? writer.update('extraBooking', loaded.id, fields) : writer.create('extraBooking', fields);
}

export async function saveOwnChild(
  writer: RecordWriter,
  input: NewRecord<OwnChild>,
  loaded?: OwnChild,
): Promise<OwnChild> {
  if (!loaded) {
    return writer.create('ownChild', input);
  }
  const current = await writer.get('ownChild', loaded.id);
  const fields = mergeEditedFields(current, input, { ...loaded, bookings: sortBookings(loaded.bookings) });
  validateMergedValues(ownChildSchema, buildOwnChildValues(fields));
  return writer.update('ownChild', loaded.id, fields);
}
