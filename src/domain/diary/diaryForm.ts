import { z } from 'zod';

import type { Child, DiaryEntry, DiaryKind, LocalDate, LocalTime, MealType, Timestamp } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { FUTURE_TIME_MESSAGE, getLatestRecordableTime } from '../time/futureTime';
import { countMonthsBetween } from '../time/localDate';
import { toLocalDate, toLocalTime, toTimestamp } from '../time/londonTime';
import { allowBlank, createIntegerSchema, createTextSchema, timeSchema } from '../validation/fieldSchemas';

/** A child of this age or older is offered but not preselected, so that a schoolchild gets no nap by accident. */
const PRESELECTION_AGE_MONTHS: Record<DiaryKind, number> = { meal: Infinity, bottle: 24, nap: 60, nappy: 48 };

const MEAL_START_TIMES: readonly [LocalTime, MealType][] = [
  ['16:00', 'tea'],
  ['14:00', 'snack'],
  ['11:15', 'lunch'],
  ['09:30', 'snack'],
];

export const EARLY_WAKING_MESSAGE = 'Waking can’t be before falling asleep.';

/** One child who can be chosen in the form. */
export interface DiaryCandidate {
  child: Child;
  dietaryNeeds: string;
  hasAttended: boolean;
  isIn: boolean;
  isAsleep: boolean;
  lastMillilitres: number | null;
}

export type NewDiaryEntry = Omit<DiaryEntry, 'id'>;

const millilitresSchema = createIntegerSchema(SCHEMA_LIMITS.DiaryEntry.millilitres);

const rowSchema = z.object({
  childId: z.string(),
  isSelected: z.boolean(),
  portion: z.enum(['all', 'most', 'some', 'none']),
  nappyType: z.enum(['wet', 'soiled', 'dry', 'potty']),
  millilitres: z.string(),
});

const fieldsSchema = z.object({
  /** A meal type stands for the kind `meal`. */
  activity: z.enum(['breakfast', 'snack', 'lunch', 'tea', 'bottle', 'nap', 'nappy']),
  time: timeSchema,
  endTime: allowBlank(timeSchema),
  note: createTextSchema(SCHEMA_LIMITS.DiaryEntry.note),
  rows: z.array(rowSchema),
});

export type DiaryForm = z.input<typeof fieldsSchema>;
export type DiaryActivity = DiaryForm['activity'];

export function guessMealType(time: LocalTime): MealType {
  return MEAL_START_TIMES.find(([startTime]) => time >= startTime)?.[1] ?? 'breakfast';
}

function isMealType(activity: DiaryActivity): activity is MealType {
  return activity !== 'bottle' && activity !== 'nap' && activity !== 'nappy';
}

export function getActivityKind(activity: DiaryActivity): DiaryKind {
  return isMealType(activity) ? 'meal' : activity;
}

export function isPreselected({ child, isIn, isAsleep }: DiaryCandidate, kind: DiaryKind, date: LocalDate): boolean {
  return isIn && !isAsleep && countMonthsBetween(child.dob, date) < PRESELECTION_AGE_MONTHS[kind];
}

/** A single candidate is always selected. */
export function buildNewForm(
  kind: DiaryKind,
  candidates: readonly DiaryCandidate[],
  date: LocalDate,
  time: LocalTime,
): DiaryForm {
  return {
    activity: kind === 'meal' ? guessMealType(time) : kind,
    time,
    endTime: '',
    note: '',
    rows: candidates.map((candidate) => ({
      childId: candidate.child.id,
      isSelected: candidates.length === 1 || isPreselected(candidate, kind, date),
      portion: 'all',
      nappyType: 'wet',
      millilitres: String(candidate.lastMillilitres ?? ''),
    })),
  };
}

export function buildEditForm(entry: DiaryEntry): DiaryForm {
  return {
    activity: entry.kind === 'meal' ? (entry.mealType ?? 'snack') : entry.kind,
    time: toLocalTime(entry.occurredAt),
    endTime: entry.endedAt ? toLocalTime(entry.endedAt) : '',
    note: entry.note,
    rows: [
      {
        childId: entry.childId,
        isSelected: true,
        portion: entry.portion ?? 'all',
        nappyType: entry.nappyType ?? 'wet',
        millilitres: String(entry.millilitres ?? ''),
      },
    ],
  };
}

function findEndProblem(occurredAt: Timestamp, endedAt: Timestamp | null, latestTime: Timestamp, isToday: boolean) {
  if (endedAt === null) {
    return isToday ? undefined : 'Enter the time they woke.';
  }
  if (endedAt < occurredAt) {
    return EARLY_WAKING_MESSAGE;
  }
  return endedAt > latestTime ? FUTURE_TIME_MESSAGE : undefined;
}

/** Parses the form into one entry on date for each selected child. */
export function createDiarySchema(date: LocalDate, getNow: () => Date) {
  return fieldsSchema.transform(({ activity, time, endTime, note, rows }, context): NewDiaryEntry[] => {
    const addIssue = (path: (string | number)[], message: string | undefined) => {
      if (message !== undefined) {
        context.addIssue({ code: 'custom', path, message });
      }
    };
    const kind = getActivityKind(activity);
    const latestTime = getLatestRecordableTime(getNow());
    const occurredAt = toTimestamp(date, time);
    const endedAt = kind === 'nap' && endTime !== null ? toTimestamp(date, endTime) : null;

    if (occurredAt > latestTime) {
      addIssue(['time'], FUTURE_TIME_MESSAGE);
    }
    if (kind === 'nap') {
      addIssue(['endTime'], findEndProblem(occurredAt, endedAt, latestTime, date === toLocalDate(getNow())));
    }
    return rows.flatMap((row, index) => {
      if (!row.isSelected) {
        return [];
      }
      const volume =
        kind === 'bottle' ? millilitresSchema.safeParse(row.millilitres.replace(/ml\s*$/i, '')) : undefined;
      addIssue(['rows', index, 'millilitres'], volume?.error?.issues[0]?.message);
      return {
        childId: row.childId,
        date,
        kind,
        occurredAt,
        note,
        mealType: isMealType(activity) ? activity : null,
        portion: kind === 'meal' ? row.portion : null,
        millilitres: volume?.data ?? null,
        nappyType: kind === 'nappy' ? row.nappyType : null,
        endedAt,
        checkTimes: [],
      };
    });
  });
}
