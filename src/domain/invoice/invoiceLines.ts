import { formatHundredths, multiplyPence, sumBy } from '@/domain/money/pence';
import type { InvoiceLine, InvoiceLineCategory, Pence } from '@/types/api';

/** In display order. */
export const CATEGORY_LABELS: Record<InvoiceLineCategory, string> = {
  fundedHours: 'Funded hours',
  paidHours: 'Childcare',
  lateFee: 'Late pick-up',
  food: 'Food',
  consumables: 'Consumables',
  activities: 'Activities',
  other: 'Other charges',
  deduction: 'Deductions',
};

const HOURLY_CATEGORIES: readonly InvoiceLineCategory[] = ['fundedHours', 'paidHours'];

export interface CategoryTotal {
  category: InvoiceLineCategory;
  label: string;
  amountPence: Pence;
}

export function createLine(fields: Omit<InvoiceLine, 'amountPence'>): InvoiceLine {
  return { ...fields, amountPence: multiplyPence(fields.quantityHundredths, fields.unitPence) };
}

export function getTotalPence(lines: readonly InvoiceLine[]): Pence {
  return sumBy(lines, (line) => line.amountPence);
}

/** Returns "5.25 h" or "3". */
export function formatQuantity({ quantityHundredths, unit }: Pick<InvoiceLine, 'quantityHundredths' | 'unit'>): string {
  return `${formatHundredths(quantityHundredths)}${unit === 'hours' ? ' h' : ''}`;
}

function getCategoryTotal(category: InvoiceLineCategory, lines: readonly InvoiceLine[]): CategoryTotal {
  const quantityHundredths = sumBy(lines, (line) => line.quantityHundredths);
  const suffix = HOURLY_CATEGORIES.includes(category)
    ? `, ${formatQuantity({ quantityHundredths, unit: 'hours' })}`
    : '';
  return { category, label: CATEGORY_LABELS[category] + suffix, amountPence: getTotalPence(lines) };
}

/** Returns one total for each category that has lines. */
export function listCategoryTotals(lines: readonly InvoiceLine[]): CategoryTotal[] {
  return (Object.keys(CATEGORY_LABELS) as InvoiceLineCategory[]).flatMap((category) => {
    const categoryLines = lines.filter((line) => line.category === category);
    return categoryLines.length > 0 ? [getCategoryTotal(category, categoryLines)] : [];
  });
}
