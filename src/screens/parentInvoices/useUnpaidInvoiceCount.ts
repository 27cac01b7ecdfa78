import { listUnpaidInvoices } from '@/database/queries/parentInvoices';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function useUnpaidInvoiceCount(): number {
  return useLiveQuery(listUnpaidInvoices).data?.length ?? 0;
}
