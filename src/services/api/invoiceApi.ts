import type { ChangedRecords, Id, IdempotentRequest } from '@/types/api';
import type { ApiClient } from './ApiClient';

export function sendInvoice(api: ApiClient, invoiceId: Id): Promise<ChangedRecords> {
  return api.post(`/invoices/${invoiceId}/send`);
}

export function resendInvoice(api: ApiClient, invoiceId: Id, request: IdempotentRequest): Promise<ChangedRecords> {
  return api.post(`/invoices/${invoiceId}/resend`, request);
}

export function voidInvoice(api: ApiClient, invoiceId: Id): Promise<ChangedRecords> {
  return api.post(`/invoices/${invoiceId}/void`);
}

export function getInvoicePdfPath(invoiceId: Id): string {
  return `/invoices/${invoiceId}/pdf`;
}
