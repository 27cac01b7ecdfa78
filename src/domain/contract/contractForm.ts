import { z } from 'zod';
import { sortBookings } from '@/domain/child/bookings';
import { bookingsSchema } from '@/domain/child/childForm';
import { formatHundredths, formatPenceAsDecimal } from '@/domain/money/pence';
import {
  allowBlank,
  createHundredthsSchema,
  createIntegerSchema,
  createPenceSchema,
  dateSchema,
} from '@/domain/validation/fieldSchemas';
import type { Booking, BookingWeeks, ChargePercent, Contract, ContractBooking, FundingWeeks, Pence } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { FUNDED_WEEK_COUNT } from './funding';

export const STRETCHED_WEEK_LIMITS = { minimum: FUNDED_WEEK_COUNT, maximum: 52 };
const DEFAULT_STRETCHED_WEEK_COUNT = 48;
const SMALLER_SCHEME_HUNDREDTHS = 1500;

export type HolidayPattern = 'same' | 'different' | 'none';
export type SchemeHours = 0 | 15 | 30;

/** What the form edits. The command prices equal payments. */
export type ContractTerms = Omit<Contract, 'id' | 'childId' | 'equalPaymentsAnnualPence' | 'keepsAttending'> & {
  hasEqualPayments: boolean;
};

const percentSchema = createIntegerSchema(SCHEMA_LIMITS.Percent);
const optionalPenceSchema = allowBlank(createPenceSchema(SCHEMA_LIMITS.RatePence)).transform((pence) => pence ?? 0);

const fieldsSchema = z.object({
  startsOn: dateSchema,
  endsOn: allowBlank(dateSchema),
  ratePence: createPenceSchema(SCHEMA_LIMITS.RatePence),
  bookings: bookingsSchema,
  holidayPattern: z.custom<HolidayPattern>(),
  holidayBookings: bookingsSchema,
  schemeHours: z.custom<SchemeHours>(),
  fundingWeeks: z.custom<FundingWeeks>(),
  stretchedWeekCount: createIntegerSchema(STRETCHED_WEEK_LIMITS),
  weeklyHours: createHundredthsSchema(SCHEMA_LIMITS.Funding.weeklyHoursHundredths),
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .refine((code) => /^(\d{11})?$/.test(code), 'Enter the 11 digits of the code.'),
  reconfirmBy: allowBlank(dateSchema),
  councilRatePence: optionalPenceSchema,
  foodPencePerDay: optionalPenceSchema,
  consumablesPencePerDay: optionalPenceSchema,
  chargePercent: z.object({
    childSick: percentSchema,
    familyHoliday: percentSchema,
    settingClosed: percentSchema,
    bankHoliday: percentSchema,
  }),
  hasEqualPayments: z.boolean(),
});

export type ContractFormValues = z.input<typeof fieldsSchema>;
type ParsedFields = z.output<typeof fieldsSchema>;

const NO_FUNDING_VALUES = { weeklyHours: '15', code: '', reconfirmBy: '', councilRatePence: '' };

/** A field that is not shown cannot be corrected, so it must not fail. */
function resetHiddenFields(values: ContractFormValues): ContractFormValues {
  const isStretched = values.schemeHours !== 0 && values.fundingWeeks === 'all';
  return {
    ...values,
    ...(values.schemeHours === 0 && NO_FUNDING_VALUES),
    stretchedWeekCount: isStretched ? values.stretchedWeekCount : String(DEFAULT_STRETCHED_WEEK_COUNT),
    holidayBookings: values.holidayPattern === 'different' ? values.holidayBookings : [],
  };
}

function addWeeks(bookings: readonly Booking[], weeks: BookingWeeks): ContractBooking[] {
  return sortBookings(bookings).map((booking) => ({ ...booking, weeks }));
}

function toTerms(fields: ParsedFields): ContractTerms {
  const { startsOn, endsOn, ratePence, foodPencePerDay, consumablesPencePerDay, chargePercent, hasEqualPayments } =
    fields;
  const { weeklyHours, fundingWeeks, code, reconfirmBy, councilRatePence } = fields;
  return {
    startsOn,
    endsOn,
    ratePence,
    foodPencePerDay,
    consumablesPencePerDay,
    chargePercent,
    hasEqualPayments,
    bookings: [
      ...addWeeks(fields.bookings, fields.holidayPattern === 'same' ? 'all' : 'term'),
      ...addWeeks(fields.holidayBookings, 'holiday'),
    ],
    funding:
      fields.schemeHours === 0
        ? null
        : { weeklyHoursHundredths: weeklyHours, weeks: fundingWeeks, code, reconfirmBy, councilRatePence },
  };
}

function validateFields({ startsOn, endsOn, bookings, holidayBookings }: ParsedFields, context: z.RefinementCtx): void {
  const { maxItems } = SCHEMA_LIMITS.Contract.bookings;
  const bookingCount = bookings.length + holidayBookings.length;
  if (endsOn !== null && endsOn < startsOn) {
    context.addIssue({ code: 'custom', path: ['endsOn'], message: 'The last day can’t be before the first day.' });
  }
  if (bookingCount === 0 || bookingCount > maxItems) {
    context.addIssue({
      code: 'custom',
      path: ['bookings'],
      message: bookingCount === 0 ? 'Pick at least one day.' : `Use up to ${maxItems} sessions in all.`,
    });
  }
}

export const contractFormSchema = z
  .custom<ContractFormValues>()
  .transform(resetHiddenFields)
  .pipe(fieldsSchema.superRefine(validateFields))
  .transform(toTerms);

/** Returns the terms that decide the price, or null while one of them is not valid. */
export function parsePreviewTerms(values: ContractFormValues): ContractTerms | null {
  return (
    contractFormSchema.safeParse({ ...values, endsOn: '', code: '', reconfirmBy: '', councilRatePence: '' }).data ??
    null
  );
}

function formatOptionalPence(pence: Pence): string {
  return pence === 0 ? '' : formatPenceAsDecimal(pence);
}

function listBookings(bookings: readonly ContractBooking[], excludedWeeks: BookingWeeks): Booking[] {
  return sortBookings(bookings.filter(({ weeks }) => weeks !== excludedWeeks)).map(({ weekday, start, end }) => ({
    weekday,
    start,
    end,
  }));
}

function getHolidayPattern(bookings: readonly ContractBooking[]): HolidayPattern {
  if (bookings.every(({ weeks }) => weeks === 'all')) {
    return 'same';
  }
  return bookings.every(({ weeks }) => weeks === 'term') ? 'none' : 'different';
}

function toFundingValues({ funding }: ContractTerms) {
  if (!funding) {
    return {
      ...NO_FUNDING_VALUES,
      schemeHours: 0,
      fundingWeeks: 'term',
      stretchedWeekCount: String(DEFAULT_STRETCHED_WEEK_COUNT),
    } as const;
  }
  const schemeHours: SchemeHours = funding.weeklyHoursHundredths > SMALLER_SCHEME_HUNDREDTHS ? 30 : 15;
  const weekCount = Math.round((schemeHours * FUNDED_WEEK_COUNT * 100) / funding.weeklyHoursHundredths);
  const isStretched = weekCount > STRETCHED_WEEK_LIMITS.minimum && weekCount <= STRETCHED_WEEK_LIMITS.maximum;
  return {
    schemeHours,
    fundingWeeks: funding.weeks,
    stretchedWeekCount: String(isStretched ? weekCount : DEFAULT_STRETCHED_WEEK_COUNT),
    weeklyHours: formatHundredths(funding.weeklyHoursHundredths),
    code: funding.code,
    reconfirmBy: funding.reconfirmBy ?? '',
    councilRatePence: formatOptionalPence(funding.councilRatePence),
  };
}

export function toContractFormValues(terms: ContractTerms): ContractFormValues {
  const formatPercent = (kind: keyof ChargePercent) => String(terms.chargePercent[kind]);
  return {
    ...toFundingValues(terms),
    startsOn: terms.startsOn,
    endsOn: terms.endsOn ?? '',
    ratePence: formatPenceAsDecimal(terms.ratePence),
    bookings: listBookings(terms.bookings, 'holiday'),
    holidayPattern: getHolidayPattern(terms.bookings),
    holidayBookings: listBookings(terms.bookings, 'term'),
    foodPencePerDay: formatOptionalPence(terms.foodPencePerDay),
    consumablesPencePerDay: formatOptionalPence(terms.consumablesPencePerDay),
    chargePercent: {
      childSick: formatPercent('childSick'),
      familyHoliday: formatPercent('familyHoliday'),
      settingClosed: formatPercent('settingClosed'),
      bankHoliday: formatPercent('bankHoliday'),
    },
    hasEqualPayments: terms.hasEqualPayments,
  };
}
