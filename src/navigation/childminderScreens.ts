import { ObservationEditorScreen } from '@/screens/observations/ObservationEditorScreen';
import { ObservationScreen } from '@/screens/observations/ObservationScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SettingsSectionScreen } from '@/screens/settings/SettingsSectionScreen';
import { RefusedChangesScreen } from '@/screens/sync/RefusedChangesScreen';

/** Each value is a TabDefinition. Tabs are displayed in key order. */
export const CHILDMINDER_TABS = {
  Settings: { icon: 'settings', component: SettingsScreen, isSecondary: true, isPinnedToEnd: true },
} as const;

/** Registered in the stack of every tab, so that any screen can push any other. */
export const CHILDMINDER_SCREENS = {
  Observation: ObservationScreen,
  ObservationEditor: ObservationEditorScreen,
  RefusedChanges: RefusedChangesScreen,
  SettingsSection: SettingsSectionScreen,
};
