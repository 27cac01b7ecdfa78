import type { Checkout, Id } from '@/types/api';
import type { ApiClient } from './ApiClient';

export function createCheckout(api: ApiClient, invoiceId: Id): Promise<Checkout> {
  return api.post(`/invoices/${invoiceId}/pay`);
}

export function getCheckout(api: ApiClient, checkoutId: Id): Promise<Checkout> {
  return api.get(`/checkouts/${checkoutId}`);
}

export function getReceiptPath(paymentId: Id): string {
  return `/payments/${paymentId}/receipt`;
}
