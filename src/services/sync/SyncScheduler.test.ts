import { NetworkError } from '../api/errors';
import { getBackoffMilliseconds } from './backoff';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('doubles the backoff up to one minute', () => {
  expect([1, 2, 3, 20].map((failureCount) => getBackoffMilliseconds(failureCount, 1))).toEqual([
    1000, 2000, 4000, 60000,
  ]);
});

test('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValueOnce(new NetworkError());
  new SyncScheduler(task).requestRun();

  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('reports offline when the server is unreachable', async () => {
  const scheduler = new SyncScheduler(jest.fn().mockRejectedValue(new NetworkError()));

  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduler.getStatus().isOnline).toBe(false);
});

test('combines the requests made during a run into one more run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const scheduler = new SyncScheduler(task);

  scheduler.requestRun();
  scheduler.requestRun();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not run without a connection', async () => {
  const task = jest.fn();
  const scheduler = new SyncScheduler(task);

  scheduler.setConnected(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(task).not.toHaveBeenCalled();
});

test('runs each minute while idle', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  new SyncScheduler(task).requestRun();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(task).toHaveBeenCalledTimes(3);
});
