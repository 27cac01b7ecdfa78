import { sumBy } from '@/domain/money/pence';
import { countDaysBetween } from '@/domain/time/localDate';
import type { Pence } from '@/types/api';
import type { IdentifiedCredit } from './findEarlierPayments';
import type { LedgerInvoice } from './ledger';

/** Bounds the search for invoices that add up to a credit, which is exponential in their number. */
const MAX_COMBINED_INVOICE_COUNT = 8;
/** A credit that precedes an invoice by more than this paid for something else. */
const MAX_ADVANCE_DAY_COUNT = 31;

/** Why a match needs the childminder's decision. */
export type UncertaintyReason =
  | 'ambiguousPayer'
  | 'similarName'
  | 'severalInvoices'
  | 'differentAmount'
  | 'unknownPayer'
  | 'overpayment'
  | 'beforeInvoice'
  | 'settledInvoice'
  | 'possibleDuplicate'
  | 'possiblyIncluded'
  | 'reversed';

export interface InvoiceChoice {
  invoices: LedgerInvoice[];
  /** Null if the choice is certain. */
  uncertainty: UncertaintyReason | null;
}

function listCombinations(invoices: LedgerInvoice[], amountPence: Pence): LedgerInvoice[][] {
  if (amountPence === 0) {
    return [[]];
  }
  return invoices.flatMap((invoice, index) =>
    invoice.balancePence > amountPence
      ? []
      : listCombinations(invoices.slice(index + 1), amountPence - invoice.balancePence).map((rest) => [
          invoice,
          ...rest,
        ]),
  );
}

/** Returns the sets of invoices whose balances add up to the credit: single invoices first, then oldest first. */
function listExactChoices({ credit }: IdentifiedCredit, invoices: LedgerInvoice[]): LedgerInvoice[][] {
  const singles = invoices.filter(({ balancePence }) => balancePence === credit.amountPence);
  // A number without "INV" may be anything, so it only decides between invoices of the right amount.
  const numberedSingles = singles.filter(({ sequence }) => credit.tokens.paddedNumbers.includes(sequence));
  if (numberedSingles.length === 1) {
    return [numberedSingles];
  }
  const combinations = listCombinations(invoices.slice(0, MAX_COMBINED_INVOICE_COUNT), credit.amountPence);
  return [...singles.map((invoice) => [invoice]), ...combinations.filter(({ length }) => length > 1)];
}

function chooseByAmount(identified: IdentifiedCredit, invoices: LedgerInvoice[]): InvoiceChoice {
  const [exactChoice, otherChoice] = listExactChoices(identified, invoices);
  if (exactChoice) {
    return { invoices: exactChoice, uncertainty: otherChoice ? 'severalInvoices' : null };
  }
  const { credit, payer } = identified;
  if (credit.amountPence > sumBy(invoices, ({ balancePence }) => balancePence)) {
    return { invoices, uncertainty: 'overpayment' };
  }
  if (payer.evidence === 'payerName' || payer.evidence === 'similarName') {
    return { invoices, uncertainty: 'differentAmount' };
  }
  // Any business numbers its invoices, so a number needs the amount or the family's name to confirm it.
  if (payer.isNumberOnly) {
    return { invoices, uncertainty: 'unknownPayer' };
  }
  return { invoices, uncertainty: invoices.length > 1 ? 'severalInvoices' : null };
}

/** Chooses among unpaidInvoices, which are the payer's, oldest first. Returns null if none is plausible. */
export function chooseInvoices(identified: IdentifiedCredit, unpaidInvoices: LedgerInvoice[]): InvoiceChoice | null {
  const { credit, payer } = identified;
  const plausibleInvoices = unpaidInvoices.filter(
    ({ sentOn }) => sentOn <= credit.date || countDaysBetween(credit.date, sentOn) <= MAX_ADVANCE_DAY_COUNT,
  );
  const sentInvoices = plausibleInvoices.filter(({ sentOn }) => sentOn <= credit.date);
  if (plausibleInvoices.length === 0) {
    return null;
  }

  const choice = chooseByAmount(identified, sentInvoices.length > 0 ? sentInvoices : plausibleInvoices);
  if (payer.evidence === 'similarName') {
    return { ...choice, uncertainty: 'similarName' };
  }
  if (payer.isAmbiguous) {
    return { ...choice, uncertainty: 'ambiguousPayer' };
  }
  return sentInvoices.length > 0 ? choice : { ...choice, uncertainty: 'beforeInvoice' };
}
