import type { CheckoutStatus } from '@/types/api';
import { NetworkError } from '../api/errors';
import type { BrowserSessionResult } from '../device/adapters';
import { pollCheckout } from './pollCheckout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts polling a server that gives responses in order. */
function startPolling(browserResult: BrowserSessionResult, responses: (CheckoutStatus | Error)[]) {
  const onOutcome = jest.fn();
  const fetchCheckout = jest.fn();
  for (const response of responses) {
    fetchCheckout.mockImplementationOnce(() =>
      response instanceof Error ? Promise.reject(response) : Promise.resolve({ status: response }),
    );
  }
  const stop = pollCheckout({ browserResult, fetchCheckout, pullRecords: async () => undefined, onOutcome });
  return { onOutcome, stop };
}

test.each<[string, BrowserSessionResult, (CheckoutStatus | Error)[], string]>([
  ['a failed checkout', 'redirected', ['failed'], 'notCompleted'],
  ['an open checkout whose page was closed', 'dismissed', ['open'], 'notCompleted'],
  ['a paid checkout whose page was closed', 'dismissed', ['paid'], 'paid'],
  ['a checkout that is paid after the redirect', 'redirected', ['open', 'open', 'paid'], 'paid'],
  ['a paid checkout after a network error', 'dismissed', [new NetworkError(), 'paid'], 'paid'],
])('reports %s', async (_description, browserResult, responses, expectedOutcome) => {
  const { onOutcome } = startPolling(browserResult, responses);

  await jest.runAllTimersAsync();

  expect(onOutcome.mock.calls).toEqual([[expectedOutcome]]);
});

test('reports nothing after it is stopped', async () => {
  const { onOutcome, stop } = startPolling('redirected', ['open', 'paid']);

  stop();
  await jest.runAllTimersAsync();

  expect(onOutcome).not.toHaveBeenCalled();
});
