import type { ExpenseCategory } from '@/types/api';

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  food: 'Food and drink',
  toys: 'Toys and crafts',
  outings: 'Outings and groups',
  equipment: 'Equipment',
  cleaning: 'Cleaning and hygiene',
  training: 'Training',
  insurance: 'Insurance and fees',
  administration: 'Phone and office',
  heating: 'Heating and lighting',
  housing: 'Water, council tax, rent',
  furnishings: 'Household furniture',
  other: 'Other costs',
};

export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_CATEGORY_LABELS) as ExpenseCategory[];

/** The categories for which the childminder agreement replaces an expense's own business share. */
export const HOUSEHOLD_CATEGORIES: readonly ExpenseCategory[] = ['heating', 'housing', 'furnishings'];
