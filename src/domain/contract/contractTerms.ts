import { mergeEditedFields } from '@/domain/mergeEditedFields';
import { addDays, getMonthRange } from '@/domain/time/localDate';
import { UserFacingError } from '@/domain/UserFacingError';
import type { ChargePercent, Child, Contract, Funding, Id, LocalDate, Pence } from '@/types/api';
import { areOverlapping, formatContractDates, type ContractDates } from './contractDates';
import type { ContractTerms } from './contractForm';

const DEFAULT_CHARGE_PERCENT: ChargePercent = { childSick: 100, familyHoliday: 100, settingClosed: 0, bankHoliday: 0 };

/** A refusal that belongs beside one of the form's dates. */
export class ContractDateError extends UserFacingError {
  constructor(
    readonly field: keyof ContractDates,
    message: string,
  ) {
    super(message);
  }
}

export function toContractTerms(contract: Contract): ContractTerms {
  const { id, childId, equalPaymentsAnnualPence, keepsAttending, ...terms } = contract;
  return { ...terms, hasEqualPayments: equalPaymentsAnnualPence !== null };
}

/** Returns a contract without equal payments, whose annual total is priced from the result. */
export function toContract({ hasEqualPayments, ...terms }: ContractTerms, childId: Id, id: Id): Contract {
  return { ...terms, id, childId, equalPaymentsAnnualPence: null };
}

/** Like mergeEditedFields, and also merges the fields inside chargePercent and funding. */
export function mergeEditedTerms(current: ContractTerms, terms: ContractTerms, loaded: ContractTerms): ContractTerms {
  const merged = mergeEditedFields(current, terms, loaded);
  return {
    ...merged,
    chargePercent: mergeEditedFields(current.chargePercent, terms.chargePercent, loaded.chargePercent),
    funding:
      current.funding && terms.funding && loaded.funding
        ? mergeEditedFunding(current.funding, terms.funding, loaded.funding)
        : merged.funding,
  };
}

/** The weekly hours depend on the weeks that they are spread over, so the two count as one field. */
function mergeEditedFunding(current: Funding, funding: Funding, loaded: Funding): Funding {
  const areHoursEdited =
    funding.weeks !== loaded.weeks || funding.weeklyHoursHundredths !== loaded.weeklyHoursHundredths;
  const { weeks, weeklyHoursHundredths } = areHoursEdited ? funding : current;
  return { ...mergeEditedFields(current, funding, loaded), weeks, weeklyHoursHundredths };
}

/** Returns the terms that a child's first contract starts from: their usual week and rate, from today. */
export function getDefaultTerms(child: Child, defaultRatePence: Pence, today: LocalDate): ContractTerms {
  return {
    startsOn: today,
    endsOn: null,
    ratePence: child.ratePenceOverride ?? defaultRatePence,
    bookings: child.bookings.map((booking) => ({ ...booking, weeks: 'all' })),
    funding: null,
    foodPencePerDay: 0,
    consumablesPencePerDay: 0,
    chargePercent: DEFAULT_CHARGE_PERCENT,
    hasEqualPayments: false,
  };
}

/** Returns the terms of previous for the contract that follows it: from next month or, if it has ended, from today. */
export function getFollowingTerms(previous: Contract, today: LocalDate): ContractTerms {
  if (previous.endsOn !== null && previous.endsOn < today) {
    return { ...toContractTerms(previous), startsOn: today, endsOn: null };
  }
  const startsOn = addDays(getMonthRange(previous.startsOn > today ? previous.startsOn : today).end, 1);
  const endsOn = previous.endsOn !== null && previous.endsOn >= startsOn ? previous.endsOn : null;
  return { ...toContractTerms(previous), startsOn, endsOn };
}

export function refuseOverlap(dates: ContractDates, otherContracts: readonly Contract[]): void {
  const conflict = otherContracts.find((other) => areOverlapping(other, dates));
  if (conflict) {
    throw new ContractDateError(
      conflict.startsOn > dates.startsOn ? 'endsOn' : 'startsOn',
      `This overlaps another contract (${formatContractDates(conflict).replace('From', 'from')}). Change the dates, or end that one first.`,
    );
  }
}
