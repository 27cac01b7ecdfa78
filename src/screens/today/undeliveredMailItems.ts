import { listGuardiansWithUndeliveredInvitation, listUndeliveredInvoices } from '@/database/queries/undeliveredMail';
import type { RecordReader } from '@/database/RecordReader';
import { formatRecipientNames, listUndeliveredNames } from '@/domain/invoice/invoiceEvents';
import { getFirstName } from '@/domain/text/formatText';
import type { Guardian, Invoice } from '@/types/api';

import type { ActionItem } from './actionItem';

const SHARED_PROPERTIES = { icon: 'mail', tone: 'red', urgency: 'overdue' } as const;

function buildInvitationItem({ id, name, email }: Guardian): ActionItem {
  return {
    ...SHARED_PROPERTIES,
    key: `undelivered:${id}`,
    title: 'Invitation didn’t arrive',
    subtitle: `${getFirstName(name)} · ${email}`,
    open: (navigation) => navigation.navigate('SettingsSection', { section: 'invitations' }),
  };
}

function buildInvoiceItem(invoice: Invoice): ActionItem {
  return {
    ...SHARED_PROPERTIES,
    key: `undelivered:${invoice.id}`,
    title: `${invoice.number} didn’t arrive`,
    subtitle: `Check the address for ${formatRecipientNames(listUndeliveredNames(invoice))}`,
    open: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  };
}

export async function listUndeliveredMailItems(reader: RecordReader): Promise<ActionItem[]> {
  const invoices = await listUndeliveredInvoices(reader);
  const guardians = await listGuardiansWithUndeliveredInvitation(reader);
  return [...invoices.map(buildInvoiceItem), ...guardians.map(buildInvitationItem)];
}
