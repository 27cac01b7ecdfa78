import type { InvoiceEvent, InvoiceEventKind } from '@/types/api';
import { listUndeliveredNames } from './invoiceEvents';

function buildEvents(...kinds: InvoiceEventKind[]): InvoiceEvent[] {
  return kinds.map((kind) => ({ kind, occurredAt: '2027-01-12T09:00:00.000Z', recipientNames: ['Sam Bell'] }));
}

test('names the recipient of a failed delivery', () => {
  expect(listUndeliveredNames({ events: buildEvents('sent', 'deliveryFailed') })).toEqual(['Sam Bell']);
});

test('ignores a failed delivery that was followed by a resend', () => {
  expect(listUndeliveredNames({ events: buildEvents('sent', 'deliveryFailed', 'resent') })).toEqual([]);
});
