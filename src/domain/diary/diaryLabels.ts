import type { DiaryEntry, DiaryKind, MealType, NappyType, Portion } from '@/types/api';

export const KIND_LABELS: Record<DiaryKind, string> = { meal: 'Meal', bottle: 'Bottle', nap: 'Nap', nappy: 'Nappy' };

export const MEAL_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  snack: 'Snack',
  lunch: 'Lunch',
  tea: 'Tea',
};

export const PORTION_LABELS: Record<Portion, string> = { all: 'All', most: 'Most', some: 'Some', none: 'None' };

export const NAPPY_LABELS: Record<NappyType, string> = { wet: 'Wet', soiled: 'Soiled', dry: 'Dry', potty: 'Potty' };

/** Returns "Lunch", "Bottle", "Nap", "Nappy" or "Potty". */
export function getEntryTitle({ kind, mealType, nappyType }: DiaryEntry): string {
  if (mealType) {
    return MEAL_LABELS[mealType];
  }
  return nappyType === 'potty' ? NAPPY_LABELS.potty : KIND_LABELS[kind];
}
