import { z } from 'zod';
import { formatHundredths, formatPenceAsDecimal } from '@/domain/money/pence';
import { createHundredthsSchema, createPenceSchema, createTextSchema } from '@/domain/validation/fieldSchemas';
import type { InvoiceLine, InvoiceLineCategory, QuantityUnit } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { createLine } from './invoiceLines';

/** With the maximum of FeePence as the unit price, this quantity gives the maximum of Pence. */
const MAX_QUANTITY_HUNDREDTHS = 100_000;

/** The unit price is typed without a sign; the category `deduction` makes it negative. */
export const manualLineSchema = z
  .object({
    label: createTextSchema(SCHEMA_LIMITS.InvoiceLine.label).min(1, 'Say what this line is for.'),
    category: z.custom<InvoiceLineCategory>(),
    unit: z.custom<QuantityUnit>(),
    quantity: createHundredthsSchema({ minimum: 1, maximum: MAX_QUANTITY_HUNDREDTHS }),
    unitPrice: createPenceSchema(SCHEMA_LIMITS.FeePence),
  })
  .transform(({ label, category, unit, quantity, unitPrice }) =>
    createLine({
      category,
      source: 'manual',
      label,
      detail: '',
      quantityHundredths: quantity,
      unit,
      unitPence: category === 'deduction' && unitPrice > 0 ? -unitPrice : unitPrice,
    }),
  );

export type ManualLineValues = z.input<typeof manualLineSchema>;

export function toManualLineValues({ label, category, unit, ...line }: InvoiceLine): ManualLineValues {
  return {
    label,
    category,
    unit,
    quantity: formatHundredths(line.quantityHundredths),
    unitPrice: formatPenceAsDecimal(Math.abs(line.unitPence)),
  };
}
