import type { RecordReader } from '@/database/RecordReader';
import { listReportedAbsenceItems } from '@/screens/absence/reportedAbsenceItems';
import { listMissingCheckOutItems } from '@/screens/attendance/missingCheckOutItems';
import { listCareItems } from '@/screens/care/todaySources';
import { listReconfirmationItems } from '@/screens/funding/reconfirmationItems';
import { listLeaverRefundItems } from '@/screens/invoices/leaverRefundItems';
import { listOverdueInvoiceItems } from '@/screens/invoices/overdueInvoiceItems';
import { listUnreadMessageItems } from '@/screens/messages/unreadMessageItems';
import { listNewCommentItems } from '@/screens/observations/newCommentItems';
import { listRefundDueItems } from '@/screens/payments/refundDueItems';
import { listProgressCheckItems } from '@/screens/progressCheck/progressCheckItems';
import { listRenewalItems } from '@/screens/renewals/renewalItems';

import { URGENCIES, type ActionItem, type ActionItemContext, type ActionItemSource } from './actionItem';
import { listUndeliveredMailItems } from './undeliveredMailItems';

/** The sources of "Needs you". Items of equal urgency keep this order. */
const ACTION_ITEM_SOURCES: readonly ActionItemSource[] = [
  listCareItems,
  listMissingCheckOutItems,
  listReportedAbsenceItems,
  listUnreadMessageItems,
  listNewCommentItems,
  listRenewalItems,
  listReconfirmationItems,
  listUndeliveredMailItems,
  listOverdueInvoiceItems,
  listRefundDueItems,
  listLeaverRefundItems,
  listProgressCheckItems,
];

function getUrgencyRank({ urgency = 'routine' }: ActionItem): number {
  return URGENCIES.indexOf(urgency);
}

/** Returns the items of every source, most urgent first. */
export async function listActionItems(reader: RecordReader, context: ActionItemContext): Promise<ActionItem[]> {
  const itemsBySource = await Promise.all(ACTION_ITEM_SOURCES.map((listItems) => listItems(reader, context)));
  return itemsBySource.flat().sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second));
}
