import type { Checkout } from '@/types/api';
import type { BrowserSessionResult, Unsubscribe } from '../device/adapters';

const POLL_INTERVAL_MILLISECONDS = 2_000;

export type CheckoutOutcome = 'paid' | 'notCompleted';

interface PollOptions {
  browserResult: BrowserSessionResult;
  fetchCheckout: () => Promise<Pick<Checkout, 'status'>>;
  /** Runs before `paid` is reported, so that the invoice and its payment are already stored. */
  pullRecords: () => Promise<void>;
  onOutcome: (outcome: CheckoutOutcome) => void;
}

async function findOutcome({
  browserResult,
  fetchCheckout,
  pullRecords,
}: PollOptions): Promise<CheckoutOutcome | null> {
  const { status } = await fetchCheckout();
  if (status === 'paid') {
    await pullRecords();
    return 'paid';
  }
  // An open checkout was abandoned if the user closed the page, and is being processed if the provider redirected.
  return status === 'open' && browserResult === 'redirected' ? null : 'notCompleted';
}

/** Calls onOutcome once the outcome is known. A failed request says nothing about the payment, so it is repeated. */
export function pollCheckout(options: PollOptions): Unsubscribe {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function poll() {
    const outcome = await findOutcome(options).catch(() => null);
    if (isStopped) {
      return;
    }
    if (outcome === null) {
      timer = setTimeout(poll, POLL_INTERVAL_MILLISECONDS);
    } else {
      options.onOutcome(outcome);
    }
  }

  void poll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
