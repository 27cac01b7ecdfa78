import { z } from 'zod';
import { formatPenceAsDecimal } from '@/domain/money/pence';
import { EARLIEST_TAX_YEAR, getTaxYearRange } from '@/domain/tax/taxYear';
import {
  allowBlank,
  createHundredthsSchema,
  createIntegerSchema,
  createNameSchema,
  createPenceSchema,
  dateSchema,
  shortTextSchema,
} from '@/domain/validation/fieldSchemas';
import type { Expense, LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { EXPENSE_CATEGORIES } from './expenseCategories';

function createEntryDateSchema(today: LocalDate) {
  return dateSchema
    .refine((date) => date <= today, 'Choose today or an earlier date.')
    .refine((date) => date >= getTaxYearRange(EARLIEST_TAX_YEAR).start, 'That’s a long time ago. Check the year.');
}

/** Reads "33" and "33%" alike. */
function createPercentSchema(limits: { minimum: number; maximum: number }) {
  return z
    .string()
    .transform((text) => text.replace(/%\s*$/, ''))
    .pipe(createIntegerSchema(limits));
}

export const expenseShareSchema = z.object({
  amountPence: createPenceSchema(SCHEMA_LIMITS.Expense.amountPence),
  businessPercent: createPercentSchema(SCHEMA_LIMITS.Expense.businessPercent),
});

export function createExpenseSchema(today: LocalDate) {
  return expenseShareSchema.extend({
    date: createEntryDateSchema(today),
    description: shortTextSchema,
    category: z.string().pipe(z.enum(EXPENSE_CATEGORIES, 'Choose a category.')),
    photoId: z.string().nullable(),
  });
}

export type ExpenseFormValues = z.input<ReturnType<typeof createExpenseSchema>>;

export function buildExpenseFormValues(expense: Expense | null, today: LocalDate): ExpenseFormValues {
  return {
    amountPence: expense ? formatPenceAsDecimal(expense.amountPence) : '',
    date: expense?.date ?? today,
    description: expense?.description ?? '',
    category: expense?.category ?? '',
    businessPercent: String(expense?.businessPercent ?? 100),
    photoId: expense?.photoId ?? null,
  };
}

export function createOtherIncomeSchema(today: LocalDate) {
  return z.object({
    amountPence: createPenceSchema(SCHEMA_LIMITS.OtherIncome.amountPence),
    date: createEntryDateSchema(today),
    description: shortTextSchema.min(1, 'Say what it was for.'),
    isForChildcare: z.boolean(),
  });
}

export const regularJourneySchema = z.object({
  name: createNameSchema('Say where you went.'),
  milesHundredths: createHundredthsSchema(SCHEMA_LIMITS.MilesHundredths),
});

export function createJourneySchema(today: LocalDate) {
  return regularJourneySchema.extend({ date: createEntryDateSchema(today), isRegular: z.boolean() });
}

export type JourneyForm = z.output<ReturnType<typeof createJourneySchema>>;

export const householdOverridesSchema = z.object({
  weeklyHours: allowBlank(createIntegerSchema(SCHEMA_LIMITS.TaxYearOptions.weeklyHours)),
  heatingPercent: allowBlank(createPercentSchema(SCHEMA_LIMITS.TaxYearOptions.heatingPercent)),
  housingPercent: allowBlank(createPercentSchema(SCHEMA_LIMITS.TaxYearOptions.housingPercent)),
});

export const outsideIncomeSchema = z.object({
  years: z.array(
    z.object({
      taxYear: z.number(),
      amountPence: allowBlank(createPenceSchema(SCHEMA_LIMITS.TaxYearOptions.outsideIncomePence)),
    }),
  ),
});

export type OutsideIncomeForm = z.output<typeof outsideIncomeSchema>;
