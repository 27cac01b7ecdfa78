import { useEffect, useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { createCheckout, getCheckout } from '@/services/api/paymentApi';
import type { BrowserSessionResult } from '@/services/device/adapters';
import { pollCheckout, type CheckoutOutcome } from '@/services/payment/pollCheckout';
import type { Id } from '@/types/api';

export type CardPaymentState = 'idle' | 'checking' | CheckoutOutcome;

interface Attempt {
  checkoutId: Id;
  browserResult: BrowserSessionResult;
}

/** Opens the provider's page, then asks the server for the outcome, because the browser's return proves nothing. */
export function useCardPayment(invoiceId: Id) {
  const { api, adapters, syncEngine, syncScheduler } = useWorkspace();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  useEffect(() => {
    if (attempt === null) {
      return undefined;
    }
    return pollCheckout({
      browserResult: attempt.browserResult,
      fetchCheckout: () => getCheckout(api, attempt.checkoutId),
      pullRecords: () => syncEngine.synchronize(),
      onOutcome: setOutcome,
    });
  }, [api, syncEngine, attempt]);

  const openPaymentPage = useAsyncAction(
    async () => {
      setAttempt(null);
      setOutcome(null);
      // The request is refused if the invoice has changed, and the pull shows how.
      const checkout = await createCheckout(api, invoiceId).finally(() => syncScheduler.requestRun());
      const browserResult = await adapters.browser.openSession(checkout.url, checkout.returnUrl);
      setAttempt({ checkoutId: checkout.id, browserResult });
    },
    { errorDisplay: 'inline' },
  );

  const state: CardPaymentState = attempt === null ? 'idle' : (outcome ?? 'checking');
  return {
    state,
    isBusy: openPaymentPage.isRunning || state === 'checking',
    errorMessage: openPaymentPage.errorMessage,
    pay: openPaymentPage.run,
  };
}
