import { AccountScreen } from '@/screens/account/AccountScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { ObservationScreen } from '@/screens/observations/ObservationScreen';
import { ParentTimelineScreen } from '@/screens/observations/ParentTimelineScreen';
import { RefusedChangesScreen } from '@/screens/sync/RefusedChangesScreen';

/** Each value is a TabDefinition. Tabs are displayed in key order. */
export const PARENT_TABS = {
  Account: { icon: 'person', component: AccountScreen, isPinnedToEnd: true },
} as const;

/** Registered in the stack of every tab, so that any screen can push any other. */
export const PARENT_SCREENS = {
  Observation: ObservationScreen,
  ParentTimeline: ParentTimelineScreen,
  RefusedChanges: RefusedChangesScreen,
  Privacy: PrivacyScreen,
};
