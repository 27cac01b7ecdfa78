import { createLine } from '@/domain/invoice/invoiceLines';
import type { InvoiceLine, InvoiceLineCategory, LocalDate, Pence } from '@/types/api';
import { getChargesPence, ONE_ITEM_HUNDREDTHS, subtractCharges, type Charge, type ChargedLine } from './charges';
import type { Ledger } from './ledger';

type LineText = Pick<InvoiceLine, 'label' | 'detail'>;

function buildTotalLine(category: InvoiceLineCategory, text: LineText, charges: Charge[]): ChargedLine {
  const quantity = { quantityHundredths: ONE_ITEM_HUNDREDTHS, unit: 'items' } as const;
  return {
    line: createLine({ ...text, ...quantity, category, source: 'contract', unitPence: getChargesPence(charges) }),
    charges,
  };
}

/** Returns a line of one item, which the ledger keeps under date. */
export function buildAmountLine(
  category: InvoiceLineCategory,
  text: LineText,
  date: LocalDate,
  amountPence: Pence,
): ChargedLine {
  return buildTotalLine(category, text, [
    { date, category, quantityHundredths: ONE_ITEM_HUNDREDTHS, unitPence: amountPence },
  ]);
}

/** Returns one line that reverses whatever ledger holds of category on dates, or none if it holds nothing. */
export function buildReversalLines(
  category: InvoiceLineCategory,
  text: LineText,
  ledger: Ledger,
  dates: readonly LocalDate[],
): ChargedLine[] {
  const charges = dates.flatMap((date) =>
    subtractCharges([], ledger.chargesByDate.get(date)?.filter((charge) => charge.category === category) ?? []),
  );
  return charges.length === 0 ? [] : [buildTotalLine(category, text, charges)];
}

export function buildBroughtForwardLines(ledger: Ledger, dates: readonly LocalDate[]): ChargedLine[] {
  return buildReversalLines(
    'credit',
    { label: 'Credit brought forward', detail: 'From an earlier invoice' },
    ledger,
    dates,
  );
}

/** Returns the line that raises a total of -creditPence to zero: carried forward or, for a leaver, due as a refund. */
export function buildCreditLine(creditPence: Pence, date: LocalDate, isLeaver: boolean): ChargedLine {
  return isLeaver
    ? buildAmountLine(
        'refund',
        { label: 'Refund due', detail: 'To be paid back, less anything owed on other invoices' },
        date,
        creditPence,
      )
    : buildAmountLine(
        'credit',
        { label: 'Credit carried forward', detail: 'Comes off the next invoice' },
        date,
        creditPence,
      );
}
