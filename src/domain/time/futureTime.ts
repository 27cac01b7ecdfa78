import { addMinutes } from 'date-fns/addMinutes';
import type { Timestamp } from '@/types/api';

/** Allows for a device whose clock is behind the one that the user reads. */
const MAX_MINUTES_AHEAD = 5;

export const FUTURE_TIME_MESSAGE = 'That time hasn’t happened yet. Choose an earlier one.';

/** Returns the latest time at which an event can be recorded at now. */
export function getLatestRecordableTime(now: Date): Timestamp {
  return addMinutes(now, MAX_MINUTES_AHEAD).toISOString();
}
