import type { LocalDate, Nation } from '@/types/api';
import { BANK_HOLIDAY_TABLE } from './bankHolidayTable';

const NAMES_BY_KEY = new Map(
  BANK_HOLIDAY_TABLE.flatMap(([date, name, nations]) => nations.map((nation) => [nation + date, name])),
);

/** Returns the name of the bank holiday on date. One that falls on a weekend counts, as does its substitute day. */
export function findBankHoliday(nation: Nation, date: LocalDate): string | undefined {
  return NAMES_BY_KEY.get(nation + date);
}
