import { groupBy } from '@/domain/groupBy';
import type { Id, LocalDate, Payment } from '@/types/api';
import { chooseInvoices, type InvoiceChoice, type UncertaintyReason } from './chooseInvoices';
import {
  findEarlierPayments,
  findPossiblyIncludedIds,
  type EarlierPayments,
  type IdentifiedCredit,
} from './findEarlierPayments';
import { allocateCredit, type Allocation, type Ledger, type LedgerInvoice } from './ledger';
import { PayerIndex, type Evidence, type Payer } from './PayerIndex';
import type { Credit } from './readStatement';

/** Stronger evidence has the first claim on a balance. */
const EVIDENCE_ORDER: Evidence[] = ['invoiceNumber', 'taxFreeChildcare', 'payerName'];

export type MatchStatus = 'certain' | 'uncertain' | 'unmatched' | 'recorded';

export interface Match {
  credit: Credit;
  status: MatchStatus;
  evidence: Evidence | null;
  /** What to record or, with the status recorded, what was recorded. */
  allocations: Allocation[];
  uncertainty?: UncertaintyReason;
  /** The date of the payment that is, or may be, this credit, although it was not recorded from this row. */
  earlierPaymentDate?: LocalDate;
}

/** Holds the invoices' balances as they will be once the certain matches are recorded. */
class Balances {
  private readonly invoicesById: Map<Id, LedgerInvoice>;
  private readonly unpaidByChildId: Map<Id, LedgerInvoice[]>;
  private readonly allocatedPenceById = new Map<Id, number>();

  constructor(invoices: LedgerInvoice[]) {
    this.invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
    this.unpaidByChildId = groupBy(
      invoices.filter(({ balancePence }) => balancePence > 0),
      ({ childId }) => childId,
    );
  }

  listUnpaid({ childIds, invoiceIds }: Pick<Payer, 'childIds' | 'invoiceIds'>): LedgerInvoice[] {
    return childIds
      .flatMap((childId) => this.unpaidByChildId.get(childId) ?? [])
      .filter(({ id }) => invoiceIds.length === 0 || invoiceIds.includes(id))
      .map((invoice) => ({
        ...invoice,
        balancePence: invoice.balancePence - (this.allocatedPenceById.get(invoice.id) ?? 0),
      }))
      .filter(({ balancePence }) => balancePence > 0)
      .sort((first, second) => first.sequence - second.sequence);
  }

  deduct(allocations: Allocation[]): void {
    for (const { invoice, amountPence } of allocations) {
      this.allocatedPenceById.set(invoice.id, (this.allocatedPenceById.get(invoice.id) ?? 0) + amountPence);
    }
  }

  toAllocations(payments: Payment[]): Allocation[] {
    return payments.flatMap(({ invoiceId, amountPence }) => {
      const invoice = this.invoicesById.get(invoiceId);
      return invoice ? [{ invoice, amountPence }] : [];
    });
  }
}

/** Looks beyond the invoices that the description names when they are paid, or too small for the credit. */
function chooseWithinFamily(identified: IdentifiedCredit, balances: Balances): InvoiceChoice | null {
  const { payer } = identified;
  const choice = chooseInvoices(identified, balances.listUnpaid(payer));
  if (payer.evidence !== 'invoiceNumber' || (choice && choice.uncertainty !== 'overpayment')) {
    return choice;
  }
  const familyChoice = chooseInvoices(identified, balances.listUnpaid({ childIds: payer.childIds, invoiceIds: [] }));
  if (!familyChoice || (choice && familyChoice.uncertainty === 'overpayment')) {
    return choice;
  }
  // A standing order often keeps the number of an invoice that was paid long ago.
  return { ...familyChoice, uncertainty: choice ? 'severalInvoices' : 'settledInvoice' };
}

function proposeMatch(identified: IdentifiedCredit, balances: Balances): Match {
  const {
    credit,
    payer: { evidence },
  } = identified;
  const choice = chooseWithinFamily(identified, balances);
  if (!choice) {
    return { credit, evidence, status: 'unmatched', allocations: [] };
  }
  const allocations = allocateCredit(credit.amountPence, choice.invoices);
  return choice.uncertainty
    ? { credit, evidence, allocations, status: 'uncertain', uncertainty: choice.uncertainty }
    : { credit, evidence, allocations, status: 'certain' };
}

/** What the stored payments say about one credit. */
interface CreditHistory {
  earlier: EarlierPayments | undefined;
  isReversed: boolean;
  isPossiblyIncluded: boolean;
}

/** Returns the match of a credit that is not to be recorded without a decision. */
function proposeForReview(match: Match, history: CreditHistory, balances: Balances): Match {
  const { earlier, isReversed, isPossiblyIncluded } = history;
  if (earlier && (earlier.isSameTransfer || match.status === 'unmatched')) {
    const allocations = balances.toAllocations(earlier.payments);
    return { ...match, status: 'recorded', allocations, uncertainty: undefined, earlierPaymentDate: earlier.date };
  }
  if (earlier) {
    return { ...match, status: 'uncertain', uncertainty: 'possibleDuplicate', earlierPaymentDate: earlier.date };
  }
  if (isPossiblyIncluded && match.status !== 'unmatched') {
    return { ...match, status: 'uncertain', uncertainty: 'possiblyIncluded' };
  }
  // Unless it was reversed, it looks certain only because later credits took the other invoices.
  return match.status === 'certain'
    ? { ...match, status: 'uncertain', uncertainty: isReversed ? 'reversed' : 'severalInvoices' }
    : match;
}

/**
 * Returns a match for each credit, in order. Together, the certain matches never pay more than an invoice's balance.
 * A credit in skippedIds is left unmatched unless it is recorded.
 */
export function matchCredits(credits: Credit[], ledger: Ledger, skippedIds: ReadonlySet<Id> = new Set()): Match[] {
  const payerIndex = new PayerIndex(ledger);
  const balances = new Balances(ledger.invoices);
  const paymentsByRowId = groupBy(ledger.payments, ({ statementRowId }) => statementRowId);
  const matches = new Map<Id, Match>();

  const identifiedCredits: IdentifiedCredit[] = [];
  for (const credit of credits) {
    const payments = (paymentsByRowId.get(credit.id) ?? []).filter(({ reversedAt }) => reversedAt === null);
    const status = payments.length > 0 ? 'recorded' : 'unmatched';
    matches.set(credit.id, { credit, status, evidence: null, allocations: balances.toAllocations(payments) });
    const payer = status === 'recorded' || skippedIds.has(credit.id) ? null : payerIndex.findPayer(credit.tokens);
    if (payer) {
      identifiedCredits.push({ credit, payer });
    }
  }

  const otherPayments = ledger.payments.filter(({ statementRowId }) => !statementRowId || !matches.has(statementRowId));
  const earlierPayments = findEarlierPayments(identifiedCredits, otherPayments);
  const possiblyIncludedIds = findPossiblyIncludedIds(identifiedCredits, ledger, earlierPayments);
  const newCredits = identifiedCredits.filter(
    ({ credit: { id } }) => !earlierPayments.has(id) && !paymentsByRowId.has(id) && !possiblyIncludedIds.has(id),
  );
  for (const evidence of EVIDENCE_ORDER) {
    for (const identified of newCredits.filter(({ payer }) => payer.evidence === evidence)) {
      const match = proposeMatch(identified, balances);
      if (match.status === 'certain') {
        balances.deduct(match.allocations);
        matches.set(match.credit.id, match);
      }
    }
  }

  for (const identified of identifiedCredits.filter(({ credit }) => matches.get(credit.id)?.status !== 'certain')) {
    const { id } = identified.credit;
    const history = {
      earlier: earlierPayments.get(id),
      isReversed: paymentsByRowId.has(id),
      isPossiblyIncluded: possiblyIncludedIds.has(id),
    };
    matches.set(id, proposeForReview(proposeMatch(identified, balances), history, balances));
  }
  return [...matches.values()];
}
