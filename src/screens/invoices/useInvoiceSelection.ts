import { useState } from 'react';
import type { InvoiceStatusFilter } from '@/database/queries/invoices';
import type { LiveQuery } from '@/hooks/useLiveQuery';
import type { Id, Invoice } from '@/types/api';

/**
 * Selects the invoice of the detail pane: the pressed row, or else the first. Under a status filter the selection stays
 * when a payment or a void takes it off the list, so that the next tap cannot reach another family's invoice.
 */
export function useInvoiceSelection(query: LiveQuery<Invoice[]>, status: InvoiceStatusFilter, searchText: string) {
  const filterKey = `${status}:${searchText}`;
  const [selection, setSelection] = useState<{ id: Id | undefined; filterKey: string }>();
  const invoices = query.latestData;
  const listedId = (invoices?.find(({ id }) => id === selection?.id) ?? invoices?.[0])?.id;
  const isForFilter = selection?.filterKey === filterKey;
  if (query.data && !isForFilter) {
    setSelection({ id: status === 'all' ? selection?.id : listedId, filterKey });
  }

  return {
    selectedId: status !== 'all' && isForFilter ? (selection.id ?? listedId) : listedId,
    setSelectedId: (id: Id | undefined) => setSelection({ id, filterKey }),
  };
}
