import type { FamilyMember } from '@/domain/child/family';
import type { Child, Id, LocalDate, Payment, Pence } from '@/types/api';

export interface LedgerInvoice {
  id: Id;
  childId: Id;
  childName: string;
  number: string;
  /** The digits of number. */
  sequence: number;
  sentOn: LocalDate;
  /** 0 if the invoice is paid or void. */
  balancePence: Pence;
}

/** The records that a statement is matched against. */
export interface Ledger {
  children: Child[];
  familyMembers: FamilyMember[];
  /** Every invoice that was sent, oldest first. */
  invoices: LedgerInvoice[];
  payments: Payment[];
}

/** The part of a credit that goes to one invoice. */
export interface Allocation {
  invoice: LedgerInvoice;
  amountPence: Pence;
}

/** Pays invoices in order. The last takes whatever is left, so the allocations always add up to amountPence. */
export function allocateCredit(amountPence: Pence, invoices: readonly LedgerInvoice[]): Allocation[] {
  let remainingPence = amountPence;
  return invoices.flatMap((invoice, index) => {
    const isLast = index === invoices.length - 1;
    const allocatedPence = isLast ? remainingPence : Math.min(remainingPence, invoice.balancePence);
    remainingPence -= allocatedPence;
    return allocatedPence > 0 ? [{ invoice, amountPence: allocatedPence }] : [];
  });
}
