import { AccountScreen } from '@/screens/account/AccountScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { CareLogScreen } from '@/screens/care/CareLogScreen';
import { CareRecordScreen } from '@/screens/care/CareRecordScreen';
import { ParentCareScreen } from '@/screens/care/ParentCareScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { InboxScreen } from '@/screens/messages/InboxScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { useTotalUnreadCount } from '@/screens/messages/useUnreadCounts';
import { ObservationScreen } from '@/screens/observations/ObservationScreen';
import { ParentTimelineScreen } from '@/screens/observations/ParentTimelineScreen';
import { AttendanceHistoryScreen } from '@/screens/parentHome/AttendanceHistoryScreen';
import { ParentHomeScreen } from '@/screens/parentHome/ParentHomeScreen';
import { ParentInvoiceScreen } from '@/screens/parentInvoices/ParentInvoiceScreen';
import { ParentInvoicesScreen } from '@/screens/parentInvoices/ParentInvoicesScreen';
import { useUnpaidInvoiceCount } from '@/screens/parentInvoices/useUnpaidInvoiceCount';
import { ProgressCheckScreen } from '@/screens/progressCheck/ProgressCheckScreen';
import { RefusedChangesScreen } from '@/screens/sync/RefusedChangesScreen';

/** Each value is a TabDefinition. Tabs are displayed in key order. */
export const PARENT_TABS = {
  Home: { icon: 'home', component: ParentHomeScreen },
  Messages: { icon: 'chatbubbles', component: InboxScreen, useBadgeCount: useTotalUnreadCount },
  Invoices: { icon: 'receipt', component: ParentInvoicesScreen, useBadgeCount: useUnpaidInvoiceCount },
  Account: { icon: 'person', component: AccountScreen, isPinnedToEnd: true },
} as const;

/** Registered in the stack of every tab, so that any screen can push any other. */
export const PARENT_SCREENS = {
  AttendanceHistory: AttendanceHistoryScreen,
  CareLog: CareLogScreen,
  CareRecord: CareRecordScreen,
  Diary: DiaryScreen,
  Observation: ObservationScreen,
  ParentCare: ParentCareScreen,
  ParentInvoice: ParentInvoiceScreen,
  ParentTimeline: ParentTimelineScreen,
  ProgressCheck: ProgressCheckScreen,
  RefusedChanges: RefusedChangesScreen,
  Privacy: PrivacyScreen,
  Thread: ThreadScreen,
};
