import { randomUUID } from 'node:crypto';
import { createLine, getTotalPence } from '@/domain/invoice/invoiceLines';
import type { Child, Invoice, InvoiceLine, Pence } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';

export function buildManualLine(overrides: Partial<Omit<InvoiceLine, 'amountPence'>> = {}): InvoiceLine {
  return createLine({
    category: 'food',
    source: 'manual',
    label: 'Lunches',
    detail: '',
    quantityHundredths: 100,
    unit: 'items',
    unitPence: 300,
    ...overrides,
  });
}

/** Returns a draft with one manual line, unless overrides has lines. */
export function buildInvoice(child: Child, overrides: Partial<Invoice> = {}): Invoice {
  const lines = overrides.lines ?? [buildManualLine()];
  return {
    id: randomUUID(),
    childId: child.id,
    status: 'draft',
    periodStart: '2026-12-01',
    periodEnd: '2026-12-31',
    lines,
    totalPence: getTotalPence(lines),
    ...overrides,
  };
}

/** Saves and sends draft at the time of api, and returns the sent invoice. */
export async function sendDraft(api: ApiClient, draft: Invoice): Promise<Invoice> {
  await api.create('invoice', draft);
  const { records } = await api.post('/invoices/{id}/send', { id: draft.id });
  return records.find((record) => record.id === draft.id)?.fields as Invoice;
}

export function createSentInvoice(api: ApiClient, child: Child, totalPence: Pence): Promise<Invoice> {
  const line = buildManualLine({ category: 'other', label: 'Childcare', unitPence: totalPence });
  return sendDraft(api, buildInvoice(child, { lines: [line] }));
}
