import { z } from 'zod';
import { createIntegerSchema } from '@/domain/validation/fieldSchemas';

/** Leaves the counter, whose maximum has seven digits, room to rise. */
const MAX_NEXT_NUMBER = 999_999;

/** Returns the number that the server gives the invoice with this sequence: "INV-0042". */
export function formatInvoiceNumber(sequence: number): string {
  return `INV-${String(sequence).padStart(4, '0')}`;
}

/** Accepts "120" or "INV-0120", unless invoiceCounter has passed it, and returns the counter that precedes it. */
export function createNextNumberSchema(invoiceCounter: number) {
  const nextNumber = z
    .string()
    .transform((text) => text.replace(/^\s*inv[\s-]*|,/gi, ''))
    .pipe(createIntegerSchema({ minimum: invoiceCounter + 1, maximum: MAX_NEXT_NUMBER }));
  return z.object({ nextNumber }).transform((values) => ({ invoiceCounter: values.nextNumber - 1 }));
}
