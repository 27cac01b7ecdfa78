import { getScheduledDay } from '@/domain/schedule/scheduledDay';
import { formatDate, formatDateRange, formatTimeRange } from '@/domain/time/formatDate';
import { addDays, type DateRange } from '@/domain/time/localDate';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Absence, Closure, ExtraBooking, Id, LocalDate, OwnChild, Term } from '@/types/api';
import { getChild } from '../queries/children';
import { loadSchedule } from '../queries/schedule';
import type { NewRecord, RecordWriter } from '../RecordWriter';

// Each save function creates a record or, given recordId, updates that one.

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

export async function saveTerm(writer: RecordWriter, fields: NewRecord<Term>, recordId?: Id): Promise<Term> {
  const { terms } = await loadSchedule(writer, fields);
  rejectOverlap(terms, recordId, (other) => `These dates overlap ${other.name}, ${formatDateRange(other)}.`);
  return recordId ? writer.update('term', recordId, fields) : writer.create('term', fields);
}

export async function saveClosure(writer: RecordWriter, fields: NewRecord<Closure>, recordId?: Id): Promise<Closure> {
  const { closures } = await loadSchedule(writer, fields);
  rejectOverlap(closures, recordId, (other) => `You’re already closed on ${formatDateRange(other)}.`);
  return recordId ? writer.update('closure', recordId, fields) : writer.create('closure', fields);
}

/** Serves both roles, which share the absence schema. */
export async function saveAbsence(writer: RecordWriter, fields: NewRecord<Absence>, recordId?: Id): Promise<Absence> {
  const { firstName } = await getChild(writer, fields.childId);
  const { absences } = await loadSchedule(writer, fields, fields.childId);
  rejectOverlap(absences, recordId, (other) => `${firstName} is already marked as away on ${formatDateRange(other)}.`);
  return recordId ? writer.update('absence', recordId, fields) : writer.create('absence', fields);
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
  fields: NewRecord<ExtraBooking>,
  recordId?: Id,
): Promise<ExtraBooking> {
  const { childId, date } = fields;
  const child = await getChild(writer, childId);
  const schedule = await loadSchedule(writer, { start: date, end: date }, childId);
  if (schedule.closures.length > 0) {
    throw new UserFacingError(`You’re closed on ${formatDate(date)}. Change the closure first.`);
  }
  const extraBookings = schedule.extraBookings.filter(({ id }) => id !== recordId);
  const { bookings, missedKind, absence } = getScheduledDay({ ...schedule, extraBookings }, child, date);
  if (absence) {
    throw new UserFacingError(`${child.firstName} is marked as away on ${formatDate(date)}. Change the absence first.`);
  }
  const coveringBooking = bookings.find(({ start, end }) => start <= fields.start && fields.end <= end);
  if (coveringBooking && missedKind === null) {
    throw new UserFacingError(`${child.firstName} is already booked ${formatTimeRange(coveringBooking)} that day.`);
  }
  return recordId ? writer.update('extraBooking', recordId, fields) : writer.create('extraBooking', fields);
}

export function saveOwnChild(writer: RecordWriter, fields: NewRecord<OwnChild>, recordId?: Id): Promise<OwnChild> {
  return recordId ? writer.update('ownChild', recordId, fields) : writer.create('ownChild', fields);
}
