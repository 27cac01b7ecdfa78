import { formatHundredths, multiplyPence, sumBy } from '@/domain/money/pence';
import type { InvoiceLine, InvoiceLineCategory, Pence } from '@/types/api';

/** In display order. */
export const CATEGORY_LABELS: Record<InvoiceLineCategory, string> = {
  fundedHours: 'Funded hours',
  paidHours: 'Childcare',
  extraHours: 'Extra hours',
  lateFee: 'Late pick-up',
  food: 'Food',
  consumables: 'Consumables',
  activities: 'Activities',
  other: 'Other charges',
  deduction: 'Deductions',
  equalPayments: 'Equal payments',
  credit: 'Credit',
  refund: 'Refund due',
};

const HOURLY_CATEGORIES: readonly InvoiceLineCategory[] = ['fundedHours', 'paidHours', 'extraHours'];

interface CategoryTotal {
  category: InvoiceLineCategory | 'adjustments';
  label: string;
  quantityHundredths: number;
  amountPence: Pence;
}

export function isHourlyCategory(category: InvoiceLineCategory): boolean {
  return HOURLY_CATEGORIES.includes(category);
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
  const suffix = isHourlyCategory(category) ? `, ${formatQuantity({ quantityHundredths, unit: 'hours' })}` : '';
  return { category, label: CATEGORY_LABELS[category] + suffix, quantityHundredths, amountPence: getTotalPence(lines) };
}

/** Returns one total for each category that has lines, and one for the adjustments to earlier invoices. */
export function listCategoryTotals(lines: readonly InvoiceLine[]): CategoryTotal[] {
  const totals = (Object.keys(CATEGORY_LABELS) as InvoiceLineCategory[]).flatMap((category) => {
    const categoryLines = lines.filter((line) => line.category === category && line.source !== 'adjustment');
    return categoryLines.length > 0 ? [getCategoryTotal(category, categoryLines)] : [];
  });
  const adjustments = lines.filter((line) => line.source === 'adjustment');
  return adjustments.length === 0
    ? totals
    : [
        ...totals,
        {
          category: 'adjustments',
          label: 'Adjustments',
          quantityHundredths: 0,
          amountPence: getTotalPence(adjustments),
        },
      ];
}

/** Returns what the invoice says must be paid back to a family that has left. */
export function getRefundPence(lines: readonly InvoiceLine[]): Pence {
  return getTotalPence(lines.filter((line) => line.category === 'refund'));
}

/** Returns "95 h funded · 19 h charged · Food · Adjustments". */
export function summarizeLines(lines: readonly InvoiceLine[]): string {
  const hourNames: Partial<Record<CategoryTotal['category'], string>> = {
    fundedHours: 'funded',
    paidHours: 'charged',
    extraHours: 'extra',
  };
  return listCategoryTotals(lines)
    .map(({ category, label, quantityHundredths }) =>
      hourNames[category] ? `${formatHundredths(quantityHundredths)} h ${hourNames[category]}` : label,
    )
    .join(' · ');
}
