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

import type { ActionItemSource } from './actionItem';

/** The sources of "Needs you", most urgent first. */
export const ACTION_ITEM_SOURCES: readonly ActionItemSource[] = [
  listCareItems,
  listMissingCheckOutItems,
  listReportedAbsenceItems,
  listUnreadMessageItems,
  listNewCommentItems,
  listOverdueInvoiceItems,
  listRefundDueItems,
  listLeaverRefundItems,
  listReconfirmationItems,
  listRenewalItems,
  listProgressCheckItems,
];
