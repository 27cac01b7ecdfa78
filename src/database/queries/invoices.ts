import { getChildName, matchesChildName } from '@/domain/child/childName';
import { getBalancePence, isOverdue } from '@/domain/invoice/invoiceStatus';
import { sumBy } from '@/domain/money/pence';
import { getMonthRange } from '@/domain/time/localDate';
import type { Id, Invoice, InvoiceStatus, LocalDate, Pence } from '@/types/api';
import { INVOICE_SEQUENCE } from '../schema/invoiceIndexes';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { applyLocalPayments, listInvoiceIdsWithUnsentReversal, sumReceivedPence } from './payments';

const NEWEST_FIRST = `${INVOICE_SEQUENCE} DESC`;
/** Expands a parameter that toIdList returned. */
const ID_LIST = '(SELECT value FROM json_each(?))';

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

function getStoredStatusFilter(status: InvoiceStatus): RecordFilter {
  return { index: 'invoices_by_status', where: `data ->> 'status' = ?`, parameters: [status] };
}

/** Returns, with local payments applied, every invoice that is stored as sent or has a reversal in the outbox. */
async function listUnsettledInvoices(reader: RecordReader): Promise<Invoice[]> {
  const reversedInvoiceIds = await listInvoiceIdsWithUnsentReversal(reader);
  const reopenedInvoices = (await reader.listByIds('invoice', reversedInvoiceIds)).filter(
    (invoice) => invoice.status === 'paid',
  );
  const sentInvoices = await reader.list('invoice', getStoredStatusFilter('sent'));
  return applyLocalPayments(reader, [...sentInvoices, ...reopenedInvoices]);
}

/** Sent, overdue and paid follow the local payments, which the stored status includes only after a sync. */
async function getStatusFilter(
  reader: RecordReader,
  status: InvoiceStatusFilter,
  today: LocalDate,
): Promise<RecordFilter> {
  if (status === 'all') {
    return { index: 'invoices_by_number', where: 'true', parameters: [] };
  }
  if (status === 'draft' || status === 'void') {
    return getStoredStatusFilter(status);
  }
  const unsettledInvoices = await listUnsettledInvoices(reader);
  const matchingInvoices = unsettledInvoices.filter((invoice) =>
    status === 'overdue' ? isOverdue(invoice, today) : invoice.status === status,
  );
  if (status !== 'paid') {
    return { where: `id IN ${ID_LIST}`, parameters: [toIdList(matchingInvoices)] };
  }
  return {
    index: 'invoices_by_number',
    where: `(id IN ${ID_LIST} OR (data ->> 'status' = 'paid' AND id NOT IN ${ID_LIST}))`,
    parameters: [toIdList(matchingInvoices), toIdList(unsettledInvoices)],
  };
}

function toIdList(records: readonly { id: Id }[]): string {
  return JSON.stringify(records.map((record) => record.id));
}

async function addSearchCondition(reader: RecordReader, filter: RecordFilter, text: string): Promise<RecordFilter> {
  const children = (await reader.list('child')).filter((child) => matchesChildName(child, text));
  return {
    ...filter,
    where: `${filter.where} AND (child_id IN ${ID_LIST} OR instr(data ->> 'number', ?) > 0)`,
    parameters: [...(filter.parameters ?? []), toIdList(children), text.toUpperCase().replace(/\s+/, '-')],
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
  const statusFilter = await getStatusFilter(reader, filter.status, filter.today);
  const recordFilter = searchText ? await addSearchCondition(reader, statusFilter, searchText) : statusFilter;
  return toNamedInvoices(reader, await reader.list('invoice', { ...recordFilter, orderBy: NEWEST_FIRST, limit }));
}

export async function listChildInvoices(reader: RecordReader, childId: Id, limit: number): Promise<Invoice[]> {
  const options = { childId, index: 'invoices_by_child', orderBy: NEWEST_FIRST, limit };
  return applyLocalPayments(reader, await reader.list('invoice', options));
}

export async function sumChildBalancePence(reader: RecordReader, childId: Id): Promise<Pence> {
  const invoices = (await listUnsettledInvoices(reader)).filter((invoice) => invoice.childId === childId);
  return sumBy(invoices, getBalancePence);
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
  const filter = await getStatusFilter(reader, 'overdue', today);
  return toNamedInvoices(reader, await reader.list('invoice', { ...filter, orderBy: `data ->> 'dueDate'` }));
}

export async function getInvoiceTotals(reader: RecordReader, today: LocalDate): Promise<InvoiceTotals> {
  const unsettledInvoices = await listUnsettledInvoices(reader);
  const overdueInvoices = unsettledInvoices.filter((invoice) => isOverdue(invoice, today));
  return {
    outstandingPence: sumBy(unsettledInvoices, getBalancePence),
    overduePence: sumBy(overdueInvoices, getBalancePence),
    receivedThisMonthPence: await sumReceivedPence(reader, getMonthRange(today)),
  };
}
