import { AccidentFormScreen } from '@/screens/accidents/AccidentFormScreen';
import { BillingRunScreen } from '@/screens/billingRun/BillingRunScreen';
import { BookEntriesScreen } from '@/screens/bookkeeping/BookEntriesScreen';
import { BookkeepingScreen } from '@/screens/bookkeeping/BookkeepingScreen';
import { ExpenseEditorScreen } from '@/screens/bookkeeping/ExpenseEditorScreen';
import { TaxYearSummaryScreen } from '@/screens/bookkeeping/TaxYearSummaryScreen';
import { WorkedHoursScreen } from '@/screens/bookkeeping/WorkedHoursScreen';
import { CareLogScreen } from '@/screens/care/CareLogScreen';
import { CareRecordScreen } from '@/screens/care/CareRecordScreen';
import { ChildImportScreen } from '@/screens/childImport/ChildImportScreen';
import { ChildDetailScreen } from '@/screens/children/ChildDetailScreen';
import { ChildrenScreen } from '@/screens/children/ChildrenScreen';
import { ChildFormScreen } from '@/screens/children/form/ChildFormScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { EmergencyScreen } from '@/screens/emergency/EmergencyScreen';
import { ContractFormScreen } from '@/screens/contracts/ContractFormScreen';
import { FundingScreen } from '@/screens/funding/FundingScreen';
import { InvoiceBuilderScreen } from '@/screens/invoices/InvoiceBuilderScreen';
import { InvoiceDetailScreen } from '@/screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '@/screens/invoices/InvoicesScreen';
import { MedicinesScreen } from '@/screens/medicines/MedicinesScreen';
import { InboxScreen } from '@/screens/messages/InboxScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { useTotalUnreadCount } from '@/screens/messages/useUnreadCounts';
import { ObservationEditorScreen } from '@/screens/observations/ObservationEditorScreen';
import { ObservationScreen } from '@/screens/observations/ObservationScreen';
import { EnquiryScreen } from '@/screens/planner/EnquiryScreen';
import { PlannerScreen } from '@/screens/planner/PlannerScreen';
import { SettingCalendarScreen } from '@/screens/planner/SettingCalendarScreen';
import { ProgressCheckScreen } from '@/screens/progressCheck/ProgressCheckScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SettingsSectionScreen } from '@/screens/settings/SettingsSectionScreen';
import { StatementImportScreen } from '@/screens/statements/StatementImportScreen';
import { RefusedChangesScreen } from '@/screens/sync/RefusedChangesScreen';
import { RestoredRecordsScreen } from '@/screens/sync/RestoredRecordsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

/** Each value is a TabDefinition. Tabs are displayed in key order. */
export const CHILDMINDER_TABS = {
  Today: { icon: 'sunny', component: TodayScreen },
  Children: { icon: 'people', component: ChildrenScreen },
  Planner: { icon: 'calendar', component: PlannerScreen, isSecondary: true },
  Messages: { icon: 'chatbubbles', component: InboxScreen, useBadgeCount: useTotalUnreadCount },
  Invoices: { icon: 'receipt', component: InvoicesScreen },
  Accounts: { icon: 'pie-chart', component: BookkeepingScreen, isSecondary: true },
  Reports: { icon: 'document-text', component: ReportsScreen, isSecondary: true },
  Settings: { icon: 'settings', component: SettingsScreen, isSecondary: true, isPinnedToEnd: true },
} as const;

/** Registered in the stack of every tab, so that any screen can push any other. */
export const CHILDMINDER_SCREENS = {
  BillingRun: BillingRunScreen,
  BookEntries: BookEntriesScreen,
  AccidentForm: AccidentFormScreen,
  CareLog: CareLogScreen,
  CareRecord: CareRecordScreen,
  ChildDetail: ChildDetailScreen,
  ChildForm: ChildFormScreen,
  ChildImport: ChildImportScreen,
  ContractForm: ContractFormScreen,
  Diary: DiaryScreen,
  Enquiry: EnquiryScreen,
  ExpenseEditor: ExpenseEditorScreen,
  Emergency: EmergencyScreen,
  Funding: FundingScreen,
  InvoiceBuilder: InvoiceBuilderScreen,
  InvoiceDetail: InvoiceDetailScreen,
  Medicines: MedicinesScreen,
  Observation: ObservationScreen,
  ObservationEditor: ObservationEditorScreen,
  ProgressCheck: ProgressCheckScreen,
  RefusedChanges: RefusedChangesScreen,
  RestoredRecords: RestoredRecordsScreen,
  SettingCalendar: SettingCalendarScreen,
  SettingsSection: SettingsSectionScreen,
  TaxYearSummary: TaxYearSummaryScreen,
  StatementImport: StatementImportScreen,
  Thread: ThreadScreen,
  WorkedHours: WorkedHoursScreen,
};
