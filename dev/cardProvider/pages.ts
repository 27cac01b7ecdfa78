import { formatPence } from '@/domain/money/pence';
import type { CheckoutStatus } from '@/types/api';
import type { ProviderCheckout } from './checkout';
import { TEST_CARDS } from './testAccount';

const STYLE = `
  body { margin: 0; padding: 24px 16px; background: #eef0f6; color: #1d2433; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 360px; margin: auto; padding: 24px; border-radius: 16px; background: #fff }
  h1 { margin: 12px 0 0; font-size: 32px; line-height: 1.2 }
  p { margin: 4px 0 20px; color: #4b5568; overflow-wrap: anywhere }
  mark { padding: 4px 10px; border-radius: 99px; background: #fef3c7; color: #7a4b00; font-size: 13px }
  label { font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; border-radius: 10px; font: inherit }
  input { margin: 4px 0 8px; padding: 0 12px; border: 1px solid #7c869b }
  button { margin-top: 8px; border: 0; background: #3b3fb6; color: #fff; font-weight: 600; cursor: pointer }
  button[formnovalidate] { background: none; color: #3b3fb6 }
  small { display: block; margin-bottom: 12px; color: #4b5568 }
  [role=alert] { margin: 0 0 8px; color: #b42318 }`;

const RESULT_TITLES: Record<Exclude<CheckoutStatus, 'open'>, string> = {
  paid: 'Payment complete',
  failed: 'Card declined',
  cancelled: 'Payment cancelled',
  expired: 'This page has expired',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage(content: string): string {
  return `<!doctype html><html lang="en-GB"><meta charset="utf-8"><title>Test card provider</title>
    <meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLE}</style>
    <main><mark>Test mode: no money moves</mark>${content}</main></html>`;
}

function renderForm({ amountPence, description }: ProviderCheckout, errorMessage?: string): string {
  return `<h1>${formatPence(amountPence)}</h1><p>${escapeHtml(description)}</p>
    <form method="post">
      <label>Card number <input name="cardNumber" inputmode="numeric" value="${TEST_CARDS.approved}" required></label>
      ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
      <small>${TEST_CARDS.approved} is approved.<br>${TEST_CARDS.declined} is declined.</small>
      <button name="action" value="pay">Pay ${formatPence(amountPence)}</button>
      <button name="action" value="cancel" formnovalidate>Cancel</button>
    </form>`;
}

/** The browser preview opens the page as a popup, which cannot follow the app's URL scheme and closes instead. */
function renderResult(title: string, returnUrl: string): string {
  return `<h1>${title}</h1><p><a href="${escapeHtml(returnUrl)}">Return to the app</a></p>
    <script>setTimeout(() => (window.opener ? window.close() : document.links[0].click()), 600);</script>`;
}

export function renderCheckoutPage(checkout: ProviderCheckout, errorMessage?: string): string {
  return renderPage(
    checkout.status === 'open'
      ? renderForm(checkout, errorMessage)
      : renderResult(RESULT_TITLES[checkout.status], checkout.returnUrl),
  );
}
