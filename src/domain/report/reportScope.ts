import { z } from 'zod';

import type { Child, LocalDate, ReportField, Setting } from '@/types/api';
import { getChildName } from '../child/childName';
import { formatDate, formatDateRange } from '../time/formatDate';
import { addDays, addMonths, addYears, getMonthRange, getWeekRange, type DateRange } from '../time/localDate';
import { dateSchema } from '../validation/fieldSchemas';

/** The value of childId that selects every child. */
export const ALL_CHILDREN = 'all';

export const reportFormSchema = z
  .object({ childId: z.string().min(1, 'Choose a child.'), start: dateSchema, end: dateSchema })
  .refine(({ start, end }) => start <= end, { path: ['end'], message: 'The end can’t be before the start.' });

export type ReportForm = z.infer<typeof reportFormSchema>;

/** What every report states about itself. */
export interface ReportScope {
  setting: Setting;
  /** Every child of the setting, archived or not. */
  children: Child[];
  /** Undefined for a report about every child. */
  child: Child | undefined;
  range: DateRange;
  today: LocalDate;
}

export function getPresetRanges(today: LocalDate) {
  return {
    'This week': { start: getWeekRange(today).start, end: today },
    'This month': { start: getMonthRange(today).start, end: today },
    'Last month': getMonthRange(addMonths(today, -1)),
    'Past year': { start: addDays(addYears(today, -1), 1), end: today },
  } satisfies Record<string, DateRange>;
}

export type PresetName = keyof ReturnType<typeof getPresetRanges>;

export function formatScope({ child, range }: ReportScope): string {
  return `${child ? getChildName(child) : 'All children'} · ${formatDateRange(range)}`;
}

export function listProviderFields({ setting, today }: Pick<ReportScope, 'setting' | 'today'>): ReportField[] {
  return [
    { label: 'Childminder', value: setting.ownerName },
    { label: 'Registration number', value: setting.regNumber },
    { label: 'Printed on', value: formatDate(today, 'longYear') },
  ];
}
