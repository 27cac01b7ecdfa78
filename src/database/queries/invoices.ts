import { getChildName, matchesChildName } from '@/domain/child/childName';
import { getBalancePence, isOverdue } from '@/domain/invoice/invoiceStatus';
import { sumBy } from '@/domain/money/pence';
import { getMonthRange } from '@/domain/time/localDate';
import type { Id, Invoice, InvoiceStatus, LocalDate, Pence } from '@/types/api';
import { INVOICE_SEQUENCE } from '../schema/invoiceIndexes';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { applyLocalPayments, sumReceivedPence } from './payments';

const NEWEST_FIRST = `${INVOICE_SEQUENCE} DESC`;

export type InvoiceStatusFilter = InvoiceStatus | 'overdue' | 'all';

export interface InvoiceFilter {
  status: InvoiceStatusFilter;
  /** Part of a child's name or of an invoice number. */
  searchText: string;
  today: LocalDate;
}

/** An invoice with the name that it was sent with or, for a draft, the child's current name. */
export type NamedInvoice = Invoice & { childName: string };

export interface InvoiceTotals {
  outstandingPence: Pence;
  overduePence: Pence;
  receivedThisMonthPence: Pence;
}

function getStatusFilter(status: InvoiceStatusFilter, today: LocalDate): RecordFilter {
  if (status === 'all') {
    return { index: 'invoices_by_number', where: 'true', parameters: [] };
  }
  if (status === 'overdue') {
    const where = `data ->> 'status' = 'sent' AND data ->> 'totalPence' > 0 AND data ->> 'dueDate' < ?`;
    return { index: 'invoices_by_status', where, parameters: [today] };
  }
  return { index: 'invoices_by_status', where: `data ->> 'status' = ?`, parameters: [status] };
}

async function addSearchCondition(reader: RecordReader, filter: RecordFilter, text: string): Promise<RecordFilter> {
  const childIds = (await reader.list('child'))
    .filter((child) => matchesChildName(child, text))
    .map((child) => child.id);
  return {
    ...filter,
    where: `${filter.where} AND (child_id IN (SELECT value FROM json_each(?))
      OR instr(data ->> 'number', ?) > 0)`,
    parameters: [...(filter.parameters ?? []), JSON.stringify(childIds), text.toUpperCase().replace(/\s+/, '-')],
  };
}

/** Adds what the stored invoices lack: a draft's child name, and the payments that are still in the outbox. */
async function toNamedInvoices(reader: RecordReader, storedInvoices: Invoice[]): Promise<NamedInvoice[]> {
  const invoices = await applyLocalPayments(reader, storedInvoices);
  const childIds = invoices.filter((invoice) => !invoice.childName).map((invoice) => invoice.childId);
  const children = await reader.listByIds('child', childIds);
  const namesById = new Map(children.map((child) => [child.id, getChildName(child)]));
  return invoices.map((invoice) => ({
    ...invoice,
    childName: invoice.childName ?? namesById.get(invoice.childId) ?? 'Removed child',
  }));
}

export async function listInvoices(
  reader: RecordReader,
  filter: InvoiceFilter,
  limit: number,
): Promise<NamedInvoice[]> {
  const searchText = filter.searchText.trim();
  const statusFilter = getStatusFilter(filter.status, filter.today);
  const recordFilter = searchText ? await addSearchCondition(reader, statusFilter, searchText) : statusFilter;
  return toNamedInvoices(reader, await reader.list('invoice', { ...recordFilter, orderBy: NEWEST_FIRST, limit }));
}

export async function listChildInvoices(reader: RecordReader, childId: Id, limit: number): Promise<Invoice[]> {
  const options = { childId, index: 'invoices_by_child', orderBy: NEWEST_FIRST, limit };
  return applyLocalPayments(reader, await reader.list('invoice', options));
}

export function findLatestIssuedInvoice(reader: RecordReader, childId: Id): Promise<Invoice | null> {
  const where = `data ->> 'status' IN ('sent', 'paid')`;
  return reader.findFirst('invoice', { childId, where, index: 'invoices_by_child', orderBy: NEWEST_FIRST });
}

export function listChildDrafts(reader: RecordReader, childId: Id): Promise<Invoice[]> {
  return reader.list('invoice', { childId, where: `data ->> 'status' = 'draft'`, index: 'invoices_by_status' });
}

export async function findInvoice(reader: RecordReader, invoiceId: Id | null): Promise<NamedInvoice | null> {
  const invoice = invoiceId === null ? null : await reader.find('invoice', invoiceId);
  const [namedInvoice = null] = await toNamedInvoices(reader, invoice ? [invoice] : []);
  return namedInvoice;
}

/** Returns the overdue invoices, longest overdue first. */
export async function listOverdueInvoices(reader: RecordReader, today: LocalDate): Promise<NamedInvoice[]> {
  const options = { ...getStatusFilter('overdue', today), orderBy: `data ->> 'dueDate'` };
  const invoices = await toNamedInvoices(reader, await reader.list('invoice', options));
  return invoices.filter((invoice) => isOverdue(invoice, today));
}

export async function getInvoiceTotals(reader: RecordReader, today: LocalDate): Promise<InvoiceTotals> {
  const sentInvoices = await applyLocalPayments(reader, await reader.list('invoice', getStatusFilter('sent', today)));
  const overdueInvoices = sentInvoices.filter((invoice) => isOverdue(invoice, today));
  return {
    outstandingPence: sumBy(sentInvoices, getBalancePence),
    overduePence: sumBy(overdueInvoices, getBalancePence),
    receivedThisMonthPence: await sumReceivedPence(reader, getMonthRange(today)),
  };
}
