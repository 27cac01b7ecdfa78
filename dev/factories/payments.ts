import { randomUUID } from 'node:crypto';
import type { Invoice, Payment } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { TEST_CARDS } from '../cardProvider/testAccount';
import { TODAY } from '../testTime';

/** Returns a bank transfer of the invoice's total, received today. */
export function buildPayment(invoice: Invoice, overrides: Partial<Payment> = {}): Payment {
  return {
    id: randomUUID(),
    invoiceId: invoice.id,
    childId: invoice.childId,
    date: TODAY,
    amountPence: invoice.totalPence,
    method: 'transfer',
    reference: '',
    reversedAt: null,
    refundedOn: null,
    ...overrides,
  };
}

/** Pays the balance on the fake provider's page, and resolves once the server has recorded the payment. */
export async function payByCard(api: ApiClient, invoice: Invoice): Promise<void> {
  const checkout = await api.post('/invoices/{id}/pay', { id: invoice.id });
  const form = new URLSearchParams({ action: 'pay', cardNumber: TEST_CARDS.approved });
  await fetch(checkout.url, { method: 'POST', body: form });
  await api.request(`/checkouts/${checkout.id}`);
}
