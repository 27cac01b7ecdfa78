import { formatPence } from '@/domain/money/pence';
import { formatDate } from '@/domain/time/formatDate';
import type { UncertaintyReason } from './chooseInvoices';
import type { Allocation } from './ledger';
import type { Match } from './matchCredits';
import type { Evidence } from './PayerIndex';

const EVIDENCE_DESCRIPTIONS: Record<Evidence, string> = {
  invoiceNumber: 'Matched by invoice number',
  taxFreeChildcare: 'Matched by Tax-Free Childcare reference',
  payerName: 'Matched by name and amount',
  similarName: 'Only part of the name matches',
};

const UNCERTAINTY_DESCRIPTIONS: Record<Exclude<UncertaintyReason, 'possibleDuplicate'>, string> = {
  ambiguousPayer: 'This could be from another family',
  similarName: EVIDENCE_DESCRIPTIONS.similarName,
  severalInvoices: 'More than one invoice could fit',
  differentAmount: 'The name matches, but the amount doesn’t',
  unknownPayer: 'The invoice number matches, but the name and amount don’t',
  overpayment: 'This is more than is owed',
  beforeInvoice: 'This arrived before you sent the invoice',
  settledInvoice: 'The invoice it names has nothing left to pay',
  possiblyIncluded: 'A payment you recorded by hand may already include this',
  reversed: 'You recorded this before, then reversed it',
};

/** Returns why match has its status, in the childminder's words. */
export function describeMatch({ status, evidence, uncertainty, earlierPaymentDate }: Match): string {
  if (earlierPaymentDate) {
    const dateText = formatDate(earlierPaymentDate, 'dayMonth');
    return status === 'recorded'
      ? `You already recorded this, dated ${dateText}`
      : `You recorded the same amount on ${dateText}. Is this another payment?`;
  }
  if (status === 'recorded') {
    return 'Recorded from your statement';
  }
  if (uncertainty && uncertainty !== 'possibleDuplicate') {
    return UNCERTAINTY_DESCRIPTIONS[uncertainty];
  }
  if (status === 'certain' && evidence) {
    return EVIDENCE_DESCRIPTIONS[evidence];
  }
  return evidence && evidence !== 'similarName'
    ? 'This family has no invoice waiting for it'
    : 'No invoice found for this';
}

/** Returns "£120.00, paid in full", "£50.00, leaving £70.00" or "£130.00, £10.00 too much". */
export function describeAllocation({ invoice, amountPence }: Allocation): string {
  const remainingPence = invoice.balancePence - amountPence;
  const amount = formatPence(amountPence);
  if (remainingPence === 0) {
    return `${amount}, paid in full`;
  }
  const difference = formatPence(Math.abs(remainingPence));
  return remainingPence > 0 ? `${amount}, leaving ${difference}` : `${amount}, ${difference} too much`;
}
