import { groupBy } from '@/domain/groupBy';
import type { Id, LocalDate, Payment } from '@/types/api';
import { chooseInvoices, type UncertaintyReason } from './chooseInvoices';
import { findEarlierPayments, type IdentifiedCredit } from './findEarlierPayments';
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

function proposeMatch(identified: IdentifiedCredit, balances: Balances): Match {
  const { credit, payer } = identified;
  const match = { credit, evidence: payer.evidence };
  const choice = chooseInvoices(identified, balances.listUnpaid(payer));
  if (choice) {
    const allocations = allocateCredit(credit.amountPence, choice.invoices);
    return choice.uncertainty
      ? { ...match, status: 'uncertain', allocations, uncertainty: choice.uncertainty }
      : { ...match, status: 'certain', allocations };
  }
  // A standing order often keeps the number of an invoice that was paid long ago.
  const otherChoice = chooseInvoices(identified, balances.listUnpaid({ ...payer, invoiceIds: [] }));
  return otherChoice
    ? {
        ...match,
        status: 'uncertain',
        allocations: allocateCredit(credit.amountPence, otherChoice.invoices),
        uncertainty: 'settledInvoice',
      }
    : { ...match, status: 'unmatched', allocations: [] };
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
  const newCredits = identifiedCredits.filter(
    ({ credit }) => !earlierPayments.has(credit.id) && !paymentsByRowId.has(credit.id),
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
    const match = proposeMatch(identified, balances);
    const earlier = earlierPayments.get(id);
    if (earlier && (earlier.isSameTransfer || match.status === 'unmatched')) {
      const allocations = balances.toAllocations(earlier.payments);
      matches.set(id, {
        ...match,
        status: 'recorded',
        allocations,
        uncertainty: undefined,
        earlierPaymentDate: earlier.date,
      });
    } else if (earlier) {
      matches.set(id, {
        ...match,
        status: 'uncertain',
        uncertainty: 'possibleDuplicate',
        earlierPaymentDate: earlier.date,
      });
    } else if (match.status === 'certain') {
      // It became certain only because other credits took the alternatives, or its payment was reversed.
      const uncertainty = paymentsByRowId.has(id) ? 'reversed' : 'severalInvoices';
      matches.set(id, { ...match, status: 'uncertain', uncertainty });
    } else {
      matches.set(id, match);
    }
  }
  return [...matches.values()];
}
