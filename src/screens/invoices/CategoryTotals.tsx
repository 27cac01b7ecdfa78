import { ValueRow } from '@/components/ValueRow';
import { listCategoryTotals } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import type { InvoiceLine } from '@/types/api';

export function CategoryTotals({ lines }: { lines: readonly InvoiceLine[] }) {
  return listCategoryTotals(lines).map(({ category, label, amountPence }) => (
    <ValueRow key={category} label={label} value={formatPence(amountPence)} />
  ));
}
