const FIRST_DELAY_MILLISECONDS = 1_000;
const MAX_DELAY_MILLISECONDS = 60_000;

/** Returns the delay after failureCount consecutive failures. Jitter spreads devices out after a server restart. */
export function getBackoffMilliseconds(failureCount: number, random = Math.random()): number {
  const maxDelayMilliseconds = Math.min(MAX_DELAY_MILLISECONDS, FIRST_DELAY_MILLISECONDS * 2 ** (failureCount - 1));
  return (maxDelayMilliseconds * (1 + random)) / 2;
}
