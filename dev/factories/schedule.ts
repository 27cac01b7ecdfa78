import { randomUUID } from 'node:crypto';
import { getFundingTerm } from '@/domain/contract/funding';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import type { DateRange } from '@/domain/time/localDate';
import type {
  Absence,
  BookingWeeks,
  Child,
  Closure,
  Contract,
  ContractBooking,
  CouncilPayment,
  ExtraBooking,
  Funding,
  LocalDate,
  LocalTime,
  Pence,
  Term,
} from '@/types/api';

export function buildContractBookings(
  start: LocalTime,
  end: LocalTime,
  weekdays = [1, 2, 3],
  weeks: BookingWeeks = 'all',
): ContractBooking[] {
  return weekdays.map((weekday) => ({ weekday, start, end, weeks }));
}

/** Monday to Wednesday, 08:00–17:30, at £6.50 an hour, from 1 January 2027. */
export function buildContract(child: Pick<Child, 'id'>, overrides: Partial<Contract> = {}): Contract {
  return {
    id: randomUUID(),
    childId: child.id,
    startsOn: '2027-01-01',
    endsOn: null,
    ratePence: 650,
    bookings: buildContractBookings('08:00', '17:30'),
    funding: null,
    foodPencePerDay: 0,
    consumablesPencePerDay: 0,
    chargePercent: { childSick: 100, familyHoliday: 100, settingClosed: 0, bankHoliday: 0 },
    equalPaymentsAnnualPence: null,
    ...overrides,
  };
}

/** 30 hours, stretched over 48 weeks. */
export function buildFunding(overrides: Partial<Funding> = {}): Funding {
  return { weeklyHoursHundredths: 2375, weeks: 'all', code: '', reconfirmBy: null, councilRatePence: 0, ...overrides };
}

export function buildTerm(range: DateRange, name = 'Spring term'): Term {
  return { id: randomUUID(), name, ...range };
}

export function buildClosure(range: DateRange, reason = 'Training day'): Closure {
  return { id: randomUUID(), reason, ...range };
}

export function buildAbsence(child: Pick<Child, 'id'>, range: DateRange, overrides: Partial<Absence> = {}): Absence {
  return { id: randomUUID(), childId: child.id, kind: 'childSick', note: '', ...range, ...overrides };
}

export function buildExtraBooking(
  child: Pick<Child, 'id'>,
  date: LocalDate,
  start = '09:00',
  end = '12:00',
): ExtraBooking {
  return { id: randomUUID(), childId: child.id, date, start, end };
}

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return { nation: 'england', contracts: [], terms: [], closures: [], absences: [], extraBookings: [], ...overrides };
}

const SCHOOL_TERMS = [
  ['Spring 1', '01-04', '02-12'],
  ['Spring 2', '02-22', '03-25'],
  ['Summer 1', '04-12', '05-28'],
  ['Summer 2', '06-07', '07-21'],
  ['Autumn 1', '09-02', '10-22'],
  ['Autumn 2', '11-01', '12-17'],
] as const;

/** Returns six half terms for each calendar year from that of start to that of end. */
export function buildSchoolTerms({ start, end }: DateRange): Term[] {
  const firstYear = Number(start.slice(0, 4));
  const years = Array.from({ length: Number(end.slice(0, 4)) - firstYear + 1 }, (_, index) => firstYear + index);
  return years.flatMap((year) =>
    SCHOOL_TERMS.map(([name, firstDay, lastDay]) =>
      buildTerm({ start: `${year}-${firstDay}`, end: `${year}-${lastDay}` }, name),
    ),
  );
}

/** Returns a contract for the child's own weekly pattern. */
export function buildUsualContract(child: Child, overrides: Partial<Contract> = {}): Contract {
  return buildContract(child, {
    bookings: child.bookings.map((booking) => ({ ...booking, weeks: 'all' })),
    ...overrides,
  });
}

export function buildCouncilPayment(date: LocalDate, amountPence: Pence): CouncilPayment {
  return { id: randomUUID(), date, termStart: getFundingTerm(date).start, amountPence, reference: 'EY FUNDING' };
}
