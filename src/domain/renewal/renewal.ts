import { z } from 'zod';

import type { LocalDate, Renewal } from '@/types/api';
import { formatCount } from '../text/formatText';
import { formatDate } from '../time/formatDate';
import { countDaysBetween } from '../time/localDate';
import { createNameSchema, dateSchema } from '../validation/fieldSchemas';

/** Long enough to book a first aid course. */
export const REMINDER_DAY_COUNT = 60;

export const SUGGESTED_RENEWAL_NAMES = ['Paediatric first aid', 'Safeguarding training', 'Insurance', 'ICO fee'];

export const renewalSchema = z.object({ name: createNameSchema('Say what needs renewing.'), dueDate: dateSchema });

export type RenewalForm = z.infer<typeof renewalSchema>;

export type RenewalState = 'overdue' | 'dueSoon' | 'current';

export function getRenewalState({ dueDate }: Renewal, today: LocalDate): RenewalState {
  if (dueDate < today) {
    return 'overdue';
  }
  return countDaysBetween(today, dueDate) <= REMINDER_DAY_COUNT ? 'dueSoon' : 'current';
}

/** Returns "Due today", "Due in 12 days, 24 Jan 2027", "Due 1 Sep 2027" or "Was due 2 Jan 2027". */
export function formatRenewalDate(renewal: Renewal, today: LocalDate): string {
  const dayCount = countDaysBetween(today, renewal.dueDate);
  const dateText = formatDate(renewal.dueDate, 'year');
  switch (getRenewalState(renewal, today)) {
    case 'overdue':
      return `Was due ${dateText}`;
    case 'dueSoon':
      return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}, ${dateText}`;
    case 'current':
      return `Due ${dateText}`;
  }
}
