import { formatCount } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { countDaysBetween } from '@/domain/time/localDate';
import type { Invoice, InvoiceStatus, LocalDate, Pence } from '@/types/api';

/** The fields that Invoice and ParentInvoice share and that decide the displayed status. */
export type InvoiceStatusFields = Pick<Invoice, 'status' | 'totalPence' | 'paidPence' | 'dueDate'>;

/** The stored status, with `sent` divided by balance and due date. */
export type InvoiceDisplayStatus = InvoiceStatus | 'partPaid' | 'overdue' | 'nothingToPay';

/** Returns the amount left to pay, which is 0 unless the status is sent. */
export function getBalancePence({ status, totalPence, paidPence = 0 }: InvoiceStatusFields): Pence {
  return status === 'sent' ? Math.max(totalPence - paidPence, 0) : 0;
}

export function isOverdue(invoice: InvoiceStatusFields, today: LocalDate): boolean {
  return getBalancePence(invoice) > 0 && invoice.dueDate !== undefined && today > invoice.dueDate;
}

export function getDisplayStatus(invoice: InvoiceStatusFields, today: LocalDate): InvoiceDisplayStatus {
  if (invoice.status !== 'sent') {
    return invoice.status;
  }
  if (invoice.totalPence === 0) {
    return 'nothingToPay';
  }
  if (isOverdue(invoice, today)) {
    return 'overdue';
  }
  return invoice.paidPence ? 'partPaid' : 'sent';
}

/** Returns "Due Tue 19 Jan", "Due today" or "3 days overdue". */
export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate < today) {
    return `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`;
  }
  return dueDate === today ? 'Due today' : `Due ${formatDate(dueDate)}`;
}
