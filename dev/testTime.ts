import { toTimestamp } from '@/domain/time/londonTime';
import type { LocalDate } from '@/types/api';

/** The Tuesday on which every component test, end-to-end test and screenshot starts. */
export const TODAY: LocalDate = '2027-01-12';
export const DEFAULT_NOW = toTimestamp(TODAY, '09:00');
