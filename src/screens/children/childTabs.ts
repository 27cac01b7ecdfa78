import type { ComponentType } from 'react';

import { AttendanceTab } from '@/screens/attendance/AttendanceTab';
import { CareTab } from '@/screens/care/CareTab';
import { ContractTab } from '@/screens/contracts/ContractTab';
import { ChildInvoicesTab } from '@/screens/invoices/ChildInvoicesTab';
import { ChildMessagesTab } from '@/screens/messages/ChildMessagesTab';
import { ChildObservationsTab } from '@/screens/observations/ChildObservationsTab';
import type { Child } from '@/types/api';

import { ProfileTab } from './ProfileTab';

/** A tab fills a padded area and scrolls by itself. */
export type ChildTab = ComponentType<{ child: Child }>;

/** Maps each tab's label to its ChildTab. Tabs are displayed in key order. */
export const CHILD_TABS = {
  Attendance: AttendanceTab,
  Observations: ChildObservationsTab,
  Invoices: ChildInvoicesTab,
  Messages: ChildMessagesTab,
  Care: CareTab,
  Contract: ContractTab,
  Profile: ProfileTab,
};

export type ChildTabName = keyof typeof CHILD_TABS;
