import { formatList, getFirstName } from '@/domain/text/formatText';
import type { Invoice, InvoiceEvent } from '@/types/api';

export function formatRecipientNames(recipientNames: readonly string[]): string {
  return formatList(recipientNames.map(getFirstName));
}

export function describeEvent({ kind, recipientNames }: InvoiceEvent): string {
  const names = formatRecipientNames(recipientNames);
  switch (kind) {
    case 'sent':
      return names ? `Sent to ${names}` : 'Marked as sent, with no email';
    case 'resent':
      return `Sent again to ${names}`;
    case 'reminded':
      return `Reminder sent to ${names}`;
    case 'deliveryFailed':
      return `Email to ${names} didn’t arrive`;
    case 'voided':
      return 'Voided';
  }
}

/** Returns the recipients whose mail failed after the last event of any other kind. */
export function listUndeliveredNames({ events = [] }: Pick<Invoice, 'events'>): string[] {
  let names: string[] = [];
  for (const { kind, recipientNames } of events) {
    names = kind === 'deliveryFailed' ? [...names, ...recipientNames] : [];
  }
  return names;
}
