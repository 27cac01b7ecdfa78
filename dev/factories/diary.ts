import { randomUUID } from 'node:crypto';
import { getProgressCheckId } from '@/domain/progressCheck/progressCheck';
import { toTimestamp } from '@/domain/time/londonTime';
import type { DiaryEntry, DiaryKind, Id, LocalDate, LocalTime, ProgressCheck } from '@/types/api';
import { TODAY } from '../testTime';

const DEFAULTS_BY_KIND: Record<DiaryKind, Partial<DiaryEntry>> = {
  meal: { mealType: 'lunch', portion: 'all' },
  bottle: { millilitres: 180 },
  nap: {},
  nappy: { nappyType: 'wet' },
};

/** Returns an entry at time on overrides.date, or on TODAY. */
export function buildDiaryEntry(
  child: { id: Id },
  kind: DiaryKind,
  time: LocalTime,
  overrides: Partial<DiaryEntry> = {},
): DiaryEntry {
  const date = overrides.date ?? TODAY;
  return {
    id: randomUUID(),
    childId: child.id,
    date,
    kind,
    occurredAt: toTimestamp(date, time),
    note: '',
    mealType: null,
    portion: null,
    millilitres: null,
    nappyType: null,
    endedAt: null,
    checkTimes: [],
    ...DEFAULTS_BY_KIND[kind],
    ...overrides,
  };
}

export function buildProgressCheck(child: { id: Id }, date: LocalDate, overrides: Partial<ProgressCheck> = {}) {
  const check: ProgressCheck = {
    id: getProgressCheckId(child.id),
    childId: child.id,
    date,
    communication: 'Joins three or four words, follows two-part instructions, and asks for the same story every day.',
    physical: 'Runs, climbs the slide steps alone and kicks a ball. Holds a crayon in a fist and draws circles.',
    personal: 'Settles within a minute or two at drop-off, plays beside the others, and is starting to take turns.',
    strengths: 'Curious about how things work, and very gentle with the babies.',
    supportNeeded: 'Finds it hard to stop one activity and start another.',
    plan: 'We’ll use a sand timer and a two-minute warning before tidying up. It would help to try the same at home.',
    status: 'shared',
    ...overrides,
  };
  return check;
}
