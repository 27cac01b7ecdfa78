import { buildCheckInFields, buildCheckOutFields, buildTermsFields } from '@/domain/attendance/attendanceFields';
import { isOpenOn, type VisitTimes } from '@/domain/attendance/attendanceStatus';
import type { TermsChange } from '@/domain/attendance/termsChange';
import { validateVisit, VisitError } from '@/domain/attendance/visitValidation';
import { EditConflictError, mergeEditedFields } from '@/domain/mergeEditedFields';
import { toLocalDate, toLocalTime, type Instant } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Attendance, Child, Id, LocalDate } from '@/types/api';
import { discardChange } from '../outbox/refusedChanges';
import { listAdjacentAttendance, listOutdatedAttendance, loadCareTerms } from '../queries/attendance';
import { getChild } from '../queries/children';
import type { RecordWriter } from '../RecordWriter';
import { admitChild, type WriteContext } from './admission';
import { endOpenNaps, reopenLastNap } from './diary';

interface VisitInput {
  checkIn: Instant;
  /** Null or absent while the child is in. */
  checkOut?: Instant | null;
  collectedBy?: string;
}

async function getEditableRecord(writer: RecordWriter, recordId: Id): Promise<Attendance> {
  const record = await writer.find('attendance', recordId);
  if (!record) {
    throw new UserFacingError('This visit was removed on another device.');
  }
  if (record.invoiceId) {
    throw new UserFacingError('This visit is on an invoice that has been sent. Void the invoice to change it.');
  }
  return record;
}

async function validateAgainstRegister(writer: RecordWriter, child: Child, visit: VisitTimes & { id?: Id }, now: Date) {
  const adjacentRecords = await listAdjacentAttendance(writer, child.id, visit);
  const otherRecords = adjacentRecords.filter(({ id }) => id !== visit.id);
  validateVisit(visit, { firstName: child.firstName, otherRecords, now });
}

/** Checks a child in or, with input.checkOut, adds a complete visit. */
export async function addVisit(
  writer: RecordWriter,
  childId: Id,
  input: VisitInput,
  context: WriteContext,
): Promise<Attendance> {
  const child = await getChild(writer, childId);
  const terms = await loadCareTerms(writer, child, toLocalDate(input.checkIn));
  const checkInFields = buildCheckInFields(childId, input.checkIn, terms);
  const fields = { ...checkInFields, ...buildCheckOutFields(checkInFields, input.checkOut ?? null, input.collectedBy) };

  await validateAgainstRegister(writer, child, fields, context.now);
  if (isOpenOn(fields, toLocalDate(context.now))) {
    await admitChild(writer, child, context);
  }
  return writer.create('attendance', fields);
}

/** Applies the fields of input that differ from loaded. The record keeps its terms unless it moves to another date. */
export async function editVisit(
  writer: RecordWriter,
  loaded: Attendance,
  input: VisitInput,
  context: WriteContext,
): Promise<Attendance> {
  const record = await getEditableRecord(writer, loaded.id);
  // Merging one time of each date would store, and bill, an overnight visit.
  if (record.date !== loaded.date) {
    throw new EditConflictError();
  }
  const { checkIn, checkOut, collectedBy } = mergeEditedFields<VisitInput>(record, input, loaded);
  const child = await getChild(writer, record.childId);
  const date = toLocalDate(checkIn);
  const terms = date === record.date ? record : await loadCareTerms(writer, child, date);
  const checkInFields = buildCheckInFields(child.id, checkIn, terms);
  const fields = { ...checkInFields, ...buildCheckOutFields(checkInFields, checkOut ?? null, collectedBy) };

  await validateAgainstRegister(writer, child, { ...fields, id: record.id }, context.now);
  const today = toLocalDate(context.now);
  if (isOpenOn(fields, today) && !isOpenOn(record, today)) {
    await admitChild(writer, child, context);
  }
  return writer.update('attendance', record.id, fields);
}

export async function checkOutChild(
  writer: RecordWriter,
  recordId: Id,
  input: { checkOut: Instant; collectedBy: string },
  now: Date,
): Promise<Attendance> {
  const record = await getEditableRecord(writer, recordId);
  if (record.checkOut !== null) {
    throw new VisitError('checkOut', `This visit was already checked out, at ${toLocalTime(record.checkOut)}.`);
  }
  await endOpenNaps(writer, record.childId, input.checkOut);
  return editVisit(writer, record, { ...input, checkIn: record.checkIn }, { now });
}

/** Reopens a record without a capacity check, because the child never left. */
export async function undoCheckOut(writer: RecordWriter, recordId: Id, now: Date): Promise<void> {
  const record = await getEditableRecord(writer, recordId);
  const fields = buildCheckOutFields(record, null);
  await validateAgainstRegister(writer, await getChild(writer, record.childId), { ...record, ...fields }, now);
  if (record.checkOut !== null) {
    await reopenLastNap(writer, record.childId, record.checkOut);
  }
  await writer.update('attendance', recordId, fields);
}

export async function removeVisit(writer: RecordWriter, recordId: Id): Promise<void> {
  await getEditableRecord(writer, recordId);
  await writer.delete('attendance', recordId);
}

/** Discards a record that the server rejected as a duplicate, and gives its check-out to an open surviving record. */
export async function mergeVisits(writer: RecordWriter, rejectedId: Id, survivingId: Id, now: Date): Promise<void> {
  const rejected = await writer.find('attendance', rejectedId);
  const surviving = await writer.find('attendance', survivingId);
  if (!rejected || !surviving) {
    throw new UserFacingError('One of these visits has been removed, so there’s nothing to merge.');
  }
  await discardChange(writer, { entity: 'attendance', recordId: rejectedId });
  if (rejected.checkOut !== null && surviving.checkOut === null) {
    await checkOutChild(writer, survivingId, { checkOut: rejected.checkOut, collectedBy: rejected.collectedBy }, now);
  }
}

/** Copies the changed terms onto uninvoiced records dated fromDate or later. Returns the number of records updated. */
export async function applyTermsChange(
  writer: RecordWriter,
  change: TermsChange,
  fromDate: LocalDate,
): Promise<number> {
  const outdatedRecords = await listOutdatedAttendance(writer, change, fromDate);
  for (const { record, terms } of outdatedRecords) {
    await writer.update('attendance', record.id, buildTermsFields(record, terms));
  }
  return outdatedRecords.length;
}
