import { randomUUID } from 'node:crypto';
import { getCareTerms } from '@/domain/attendance/careTerms';
import { isLatePickUp } from '@/domain/attendance/lateness';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Attendance, Booking, Child, Guardian, GuardianLink, LocalDate, LocalTime, Setting } from '@/types/api';
import { buildSchedule } from './schedule';

// Each function returns a valid record with a new id. A caller overrides only the fields that matter to it.

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function buildUniqueEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

export function buildSetting(overrides: Partial<Setting> = {}): Setting {
  return {
    id: randomUUID(),
    name: 'Maya’s Little Explorers',
    ownerName: 'Maya Collins',
    regNumber: 'EY123456',
    nation: 'england',
    defaultRatePence: 600,
    lateFeePence: 500,
    paymentTermsDays: 7,
    capacity: 6,
    address: '',
    phone: '',
    bankAccountName: '',
    bankSortCode: '',
    bankAccountNumber: '',
    merchantId: '',
    remindersEnabled: true,
    invoiceCounter: 0,
    ...overrides,
  };
}

export function buildBookings(start: LocalTime, end: LocalTime, weekdays = MONDAY_TO_FRIDAY): Booking[] {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: randomUUID(),
    firstName: 'Amara',
    lastName: 'Okafor',
    dob: '2024-09-03',
    allergies: '',
    medicalNotes: '',
    photoConsent: false,
    ratePenceOverride: null,
    bookings: buildBookings('08:00', '13:00'),
    archived: false,
    ...overrides,
  };
}

export function buildGuardian(overrides: Partial<Guardian> = {}): Guardian {
  return {
    id: randomUUID(),
    name: 'Ngozi Okafor',
    email: buildUniqueEmail('ngozi'),
    phone: '07700 900101',
    relationship: 'Mum',
    ...overrides,
  };
}

export function buildGuardianLink(
  child: Child,
  guardian: Guardian,
  overrides: Partial<GuardianLink> = {},
): GuardianLink {
  return {
    id: randomUUID(),
    childId: child.id,
    guardianId: guardian.id,
    receivesInvoices: true,
    paymentReference: '',
    ...overrides,
  };
}

/** A visit in London time. Without end, the child is still in. */
export interface Visit {
  date: LocalDate;
  start: LocalTime;
  end?: LocalTime;
}

/** Copies the terms and derives lateness as the register does, assuming the rate and late fee of buildSetting. */
export function buildAttendance(
  child: Child,
  { date, start, end }: Visit,
  overrides: Partial<Attendance> = {},
): Attendance {
  const record = {
    id: randomUUID(),
    childId: child.id,
    date,
    checkIn: toTimestamp(date, start),
    checkOut: end ? toTimestamp(date, end) : null,
    collectedBy: '',
    ...getCareTerms({ child, setting: buildSetting(), schedule: buildSchedule() }, date),
    ...overrides,
  };
  return { late: isLatePickUp(record), ...record };
}
