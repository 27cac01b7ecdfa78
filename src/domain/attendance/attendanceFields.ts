import { toLocalDate, truncateToMinute, type Instant } from '@/domain/time/londonTime';
import type { Attendance, Id } from '@/types/api';
import type { CareTerms } from './careTerms';
import { isLatePickUp } from './lateness';

type AttendanceFields = Omit<Attendance, 'id' | 'recordedBy' | 'invoiceId'>;

/** Returns an open record. terms are those of the date of checkIn, to which the record belongs. */
export function buildCheckInFields(childId: Id, checkIn: Instant, terms: CareTerms): AttendanceFields {
  const { bookings, ratePence, lateFeePence } = terms;
  return {
    childId,
    date: toLocalDate(checkIn),
    checkIn: truncateToMinute(checkIn),
    checkOut: null,
    late: false,
    collectedBy: '',
    bookings,
    ratePence,
    lateFeePence,
  };
}

/** Returns the fields that a check-out changes. A null checkOut reopens the record. */
export function buildCheckOutFields(
  record: Pick<Attendance, 'date' | 'checkIn' | 'bookings'>,
  checkOut: Instant | null,
  collectedBy = '',
): Pick<Attendance, 'checkOut' | 'late' | 'collectedBy'> {
  if (checkOut === null) {
    return { checkOut: null, late: false, collectedBy: '' };
  }
  const checkOutMinute = truncateToMinute(checkOut);
  return { checkOut: checkOutMinute, late: isLatePickUp({ ...record, checkOut: checkOutMinute }), collectedBy };
}

/** Returns the fields that change when terms replace the record's own, for those of terms that are given. */
export function buildTermsFields(record: Attendance, terms: Partial<CareTerms>): Partial<Attendance> {
  return { ...terms, late: isLatePickUp({ ...record, ...terms }) };
}
