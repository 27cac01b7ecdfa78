import { createHmac } from 'node:crypto';
import express, { type Express, type RequestHandler, type Response } from 'express';
import type { CheckoutStatus } from '@/types/api';
import type { CheckoutRequest, ProviderCheckout } from './checkout';
import { renderCheckoutPage } from './pages';
import { CARD_PROVIDER_API_KEY, CARD_PROVIDER_SIGNING_SECRET, TEST_CARDS } from './testAccount';

interface CardProviderOptions {
  /** The address at which a browser reaches this provider. */
  publicUrl: string;
  confirmationUrl: string;
}

function signCheckout(checkout: ProviderCheckout) {
  const body = JSON.stringify(checkout);
  const signature = createHmac('sha256', CARD_PROVIDER_SIGNING_SECRET).update(body).digest('hex');
  return { body, headers: { 'Content-Type': 'application/json', 'X-Signature': signature } };
}

function sendCheckout(response: Response, checkout: ProviderCheckout): void {
  const { body, headers } = signCheckout(checkout);
  response.set(headers).send(body);
}

/** Returns null for a card number that is not a test card. */
function getSubmittedStatus({ action, cardNumber = '' }: Record<string, string | undefined>): CheckoutStatus | null {
  if (action === 'cancel') {
    return 'cancelled';
  }
  const isCard = (testCard: string) => testCard.replace(/\D/g, '') === cardNumber.replace(/\D/g, '');
  if (isCard(TEST_CARDS.approved)) {
    return 'paid';
  }
  return isCard(TEST_CARDS.declined) ? 'failed' : null;
}

const requireApiKey: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') === `Bearer ${CARD_PROVIDER_API_KEY}`) {
    next();
  } else {
    response.sendStatus(401);
  }
};

/** Answers the provider contract in docs/payments.md. Checkouts are kept in memory. */
export function createCardProvider({ publicUrl, confirmationUrl }: CardProviderOptions): Express {
  const checkouts = new Map<string, ProviderCheckout>();
  const app = express().use(express.json(), express.urlencoded());

  /** Sends the confirmation once. The server's settlement job makes up for one that is lost. */
  function closeCheckout(checkout: ProviderCheckout, status: CheckoutStatus): void {
    if (checkout.status === 'open') {
      checkout.status = status;
      fetch(confirmationUrl, { method: 'POST', ...signCheckout(checkout) }).then(
        (response) => process.stdout.write(`Confirmation of ${checkout.id} (${status}): HTTP ${response.status}\n`),
        (error: Error) => process.stderr.write(`Confirmation of ${checkout.id} failed: ${error.message}\n`),
      );
    }
  }

  function withCheckout(
    handle: (checkout: ProviderCheckout, response: Response, form: Record<string, string>) => void,
  ): RequestHandler<{ id: string }> {
    return (request, response) => {
      const checkout = checkouts.get(request.params.id);
      if (checkout) {
        handle(checkout, response, request.body ?? {});
      } else {
        response.sendStatus(404);
      }
    };
  }

  app.get('/health', (_request, response) => response.sendStatus(204));

  app.use('/checkouts', requireApiKey);
  app.post('/checkouts', (request, response) => {
    const id = `checkout_${request.get('Idempotency-Key')}`;
    const checkoutRequest: CheckoutRequest = request.body;
    const checkout = checkouts.get(id) ?? { ...checkoutRequest, id, url: `${publicUrl}/pay/${id}`, status: 'open' };
    checkouts.set(id, checkout);
    sendCheckout(response, checkout);
  });
  app.get(
    '/checkouts/:id',
    withCheckout((checkout, response) => sendCheckout(response, checkout)),
  );
  app.post(
    '/checkouts/:id/expire',
    withCheckout((checkout, response) => {
      closeCheckout(checkout, 'expired');
      sendCheckout(response, checkout);
    }),
  );

  app.get(
    '/pay/:id',
    withCheckout((checkout, response) => response.send(renderCheckoutPage(checkout))),
  );
  app.post(
    '/pay/:id',
    withCheckout((checkout, response, form) => {
      const status = getSubmittedStatus(form);
      if (status !== null) {
        closeCheckout(checkout, status);
      }
      response.send(renderCheckoutPage(checkout, 'Enter one of the test card numbers.'));
    }),
  );

  return app;
}
