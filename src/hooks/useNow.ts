import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toLocalDate, truncateToMinute } from '@/domain/time/londonTime';
import type { LocalDate, Timestamp } from '@/types/api';
import { useAdapters } from './useAdapters';

const TICK_MILLISECONDS = 5_000;

function subscribeToTime(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MILLISECONDS);
  // Timers do not run while the device sleeps.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current minute, for display. To record when something happened, read the clock adapter. */
export function useNow(): Timestamp {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToTime, () => truncateToMinute(clock.getNow()));
}

/** Returns the date in Europe/London, and renders again at midnight. */
export function useToday(): LocalDate {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToTime, () => toLocalDate(clock.getNow()));
}
