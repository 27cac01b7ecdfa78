import type { Pence } from '@/types/api';

const MAX_INTERVAL_COUNT = 4;
const MIN_STEP_PENCE = 1000;
const PENCE_PER_THOUSAND_POUNDS = 100_000;

/** Returns evenly spaced round amounts, highest first, from one that is at least maxPence down to 0. */
export function listAxisTicks(maxPence: Pence): Pence[] {
  const minStepPence = Math.max(maxPence / MAX_INTERVAL_COUNT, MIN_STEP_PENCE);
  const magnitude = 10 ** Math.floor(Math.log10(minStepPence));
  const stepPence = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= minStepPence) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxPence / stepPence));
  return Array.from({ length: intervalCount + 1 }, (_, index) => (intervalCount - index) * stepPence);
}

/** Returns "£500" or "£2.5k". */
export function formatAxisTick(pence: Pence): string {
  return pence >= PENCE_PER_THOUSAND_POUNDS ? `£${pence / PENCE_PER_THOUSAND_POUNDS}k` : `£${pence / 100}`;
}
