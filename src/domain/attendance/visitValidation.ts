import { formatDate } from '@/domain/time/formatDate';
import { FUTURE_TIME_MESSAGE, getLatestRecordableTime } from '@/domain/time/futureTime';
import { addDays } from '@/domain/time/localDate';
import { toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Timestamp } from '@/types/api';
import { formatVisitTimes, isOpenOn, type VisitTimes } from './attendanceStatus';

/** A refusal of a visit's times. field is the time to correct. */
export class VisitError extends UserFacingError {
  constructor(
    readonly field: 'checkIn' | 'checkOut',
    message: string,
  ) {
    super(message);
  }
}

/** An open record lasts until the end of its date, so a missing check-out never blocks a later day. */
function getEffectiveEnd({ date, checkOut }: VisitTimes): Timestamp {
  return checkOut ?? toTimestamp(addDays(date, 1), '00:00');
}

export function isOverlapping(first: VisitTimes, second: VisitTimes): boolean {
  return first.checkIn < getEffectiveEnd(second) && second.checkIn < getEffectiveEnd(first);
}

function formatAlreadyInMessage(firstName: string, openRecord: VisitTimes): string {
  return `${firstName} is already checked in, since ${toLocalTime(openRecord.checkIn)}.`;
}

interface VisitContext {
  firstName: string;
  /** The child's other records that could overlap the visit. */
  otherRecords: readonly VisitTimes[];
  now: Date;
}

/** Throws a VisitError unless visit can be stored beside the child's other records. */
export function validateVisit(visit: VisitTimes, { firstName, otherRecords, now }: VisitContext): void {
  const { checkIn, checkOut } = visit;
  const latestTime = getLatestRecordableTime(now);
  if (checkIn > latestTime) {
    throw new VisitError('checkIn', FUTURE_TIME_MESSAGE);
  }
  if (checkOut !== null && checkOut > latestTime) {
    throw new VisitError('checkOut', FUTURE_TIME_MESSAGE);
  }
  if (checkOut !== null && checkOut < checkIn) {
    throw new VisitError('checkOut', `Check-out can’t be before check-in at ${toLocalTime(checkIn)}.`);
  }
  const conflict = otherRecords.find((record) => isOverlapping(visit, record));
  if (conflict && isOpenOn(conflict, visit.date)) {
    throw new VisitError('checkIn', formatAlreadyInMessage(firstName, conflict));
  }
  if (conflict) {
    throw new VisitError(
      conflict.checkIn > checkIn ? 'checkOut' : 'checkIn',
      `This overlaps ${firstName}’s visit on ${formatDate(conflict.date)}, ${formatVisitTimes(conflict).toLowerCase()}.`,
    );
  }
}
