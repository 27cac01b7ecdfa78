import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { DiaryEntry, Timestamp } from '@/types/api';

const SLEEP_CHECK_INTERVAL_MINUTES = 10;

export function isOpenNap(entry: DiaryEntry): boolean {
  return entry.kind === 'nap' && entry.endedAt === null;
}

/** Returns 0 if end is before the nap's start. */
export function getNapMinutes(nap: DiaryEntry, end: Timestamp): number {
  return Math.max(0, differenceInMinutes(end, nap.occurredAt));
}

export function findLastCheckTime({ checkTimes }: DiaryEntry): Timestamp | undefined {
  return checkTimes[checkTimes.length - 1];
}

export function isCheckDue(nap: DiaryEntry, now: Timestamp): boolean {
  return differenceInMinutes(now, findLastCheckTime(nap) ?? nap.occurredAt) >= SLEEP_CHECK_INTERVAL_MINUTES;
}
