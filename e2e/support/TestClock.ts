import { toTimestamp } from '@/domain/time/londonTime';
import type { LocalDate, LocalTime } from '@/types/api';
import { DEFAULT_NOW } from '../../dev/testTime';

type OffsetListener = (offsetMilliseconds: number) => Promise<void>;

/** The time of one test: its devices, and each request that it or they send. It keeps ticking. */
export class TestClock {
  offsetMilliseconds = Date.parse(DEFAULT_NOW) - Date.now();
  private readonly listeners: OffsetListener[] = [];

  getNow(): Date {
    return new Date(Date.now() + this.offsetMilliseconds);
  }

  /** Moves to a London time. An open screen shows it at its next refresh; Device.restart forces one. */
  async setTime(date: LocalDate, time: LocalTime): Promise<void> {
    this.offsetMilliseconds = Date.parse(toTimestamp(date, time)) - Date.now();
    await Promise.all(this.listeners.map((listener) => listener(this.offsetMilliseconds)));
  }

  addListener(listener: OffsetListener): void {
    this.listeners.push(listener);
  }
}
