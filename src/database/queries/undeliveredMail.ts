import type { Guardian, Invoice } from '@/types/api';
import type { RecordReader } from '../RecordReader';

export function listGuardiansWithUndeliveredInvitation(reader: RecordReader): Promise<Guardian[]> {
  return reader.list('guardian', { where: `data ->> 'inviteFailedAt' IS NOT NULL` });
}

/** Returns the sent invoices whose latest event is a failed delivery. */
export function listUndeliveredInvoices(reader: RecordReader): Promise<Invoice[]> {
  return reader.list('invoice', {
    index: 'invoices_by_status',
    where: `data ->> 'status' = 'sent' AND data ->> '$.events[#-1].kind' = 'deliveryFailed'`,
  });
}
