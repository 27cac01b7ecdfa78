import { Emitter } from '@/domain/Emitter';
import { NetworkError } from '../api/errors';
import { getBackoffMilliseconds } from './backoff';

const POLL_INTERVAL_MILLISECONDS = 60_000;

export interface SyncStatus {
  /** False if the device has no connection, or the last attempt could not reach the server. */
  isOnline: boolean;
  /** The error of the last attempt; null if it succeeded. */
  lastError: unknown;
}

/** Runs a task on request, on reconnecting, each minute, and with backoff after a failure. Runs never overlap. */
export class SyncScheduler {
  readonly statusChanges = new Emitter<SyncStatus>();
  private isConnected = true;
  private isRunning = false;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private lastError: unknown = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly task: () => Promise<void>) {}

  getStatus(): SyncStatus {
    return { isOnline: this.isConnected && !(this.lastError instanceof NetworkError), lastError: this.lastError };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.failureCount = 0;
    this.statusChanges.emit(this.getStatus());
    this.requestRun();
  }

  /** Starts a run now or, if one is under way, as soon as it ends. */
  requestRun(): void {
    this.isRequested = true;
    if (this.isConnected && !this.isRunning && !this.isStopped) {
      void this.run();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    this.isRequested = false;
    try {
      await this.task();
      this.lastError = null;
      this.failureCount = 0;
    } catch (error) {
      this.lastError = error;
      this.failureCount += 1;
    }
    this.isRunning = false;
    if (!this.isStopped) {
      this.statusChanges.emit(this.getStatus());
      this.scheduleNextRun();
    }
  }

  private scheduleNextRun(): void {
    if (this.isRequested) {
      this.requestRun();
      return;
    }
    const delay = this.failureCount > 0 ? getBackoffMilliseconds(this.failureCount) : POLL_INTERVAL_MILLISECONDS;
    this.timer = setTimeout(() => this.requestRun(), delay);
  }
}
