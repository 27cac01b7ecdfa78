import {
  logRegularJourney,
  saveExpense,
  saveJourney,
  saveOtherIncome,
  updateTaxYearChoices,
} from '@/database/commands/bookkeeping';
import { EXPENSE_CATEGORIES } from '@/domain/bookkeeping/expenseCategories';
import { getTaxYear } from '@/domain/tax/taxYear';
import type { Expense } from '@/types/api';
import type { ActionContext, Feature } from '../Feature';

function saveRandomExpense({ writer, random, today }: ActionContext, loaded?: Expense): Promise<void> {
  const fields = {
    date: today,
    category: random.pick(EXPENSE_CATEGORIES),
    description: random.createText(),
    amountPence: random.getInteger(1, 20_000),
    businessPercent: random.getInteger(0, 100),
    photoId: null,
  };
  return saveExpense(writer, fields, loaded);
}

export const FEATURE: Feature = {
  childminderActions: {
    addExpense: (context) => saveRandomExpense(context),

    editExpense: async (context) => saveRandomExpense(context, await context.pick('expense')),

    deleteExpense: async ({ writer, pick }) => writer.delete('expense', (await pick('expense')).id),

    addOtherIncome: ({ writer, random, today }) =>
      saveOtherIncome(writer, {
        date: today,
        description: random.createText(),
        amountPence: random.getInteger(1, 60_000),
        isForChildcare: random.getBoolean(),
      }),

    addJourney: ({ writer, random, today }) =>
      saveJourney(writer, {
        date: today,
        name: random.createText(),
        milesHundredths: random.getInteger(1, 2000),
        isRegular: true,
      }),

    logRegularJourney: async ({ writer, pick, today }) =>
      logRegularJourney(writer, await pick('regularJourney'), today),

    overrideWeeklyHours: ({ writer, random, today }) =>
      updateTaxYearChoices(writer, getTaxYear(today), { weeklyHours: random.pick([null, 20, 40]) }),
  },

  isHidden: {
    expense: () => true,
    otherIncome: () => true,
    journey: () => true,
    regularJourney: () => true,
    taxYearOptions: () => true,
  },
};
