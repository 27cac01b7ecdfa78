import { NavigationContainer } from '@react-navigation/native';

import { ErrorState } from '@/components/ErrorState';
import { useAuth } from '@/hooks/useAuth';
import { FirstSyncGate } from '@/screens/sync/syncGates';
import { getErrorMessage } from '@/services/api/errorMessages';
import { navigationTheme } from '@/styles/themes';
import type { Role } from '@/types/api';

import { AUTH_SCREENS, ONBOARDING_SCREENS } from './authScreens';
import { CHILDMINDER_SCREENS, CHILDMINDER_TABS } from './childminderScreens';
import { PARENT_SCREENS, PARENT_TABS } from './parentScreens';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

function RoleNavigator({ role }: { role: Role }) {
  useNotificationTaps();
  return role === 'childminder' ? (
    <TabNavigator tabs={CHILDMINDER_TABS} screens={CHILDMINDER_SCREENS} />
  ) : (
    <TabNavigator tabs={PARENT_TABS} screens={PARENT_SCREENS} />
  );
}

/** Selects the navigator for the session: signed out, without a membership, or in a role. */
export function RootNavigator() {
  const { session, active, isNewChildminder, restoreError, restoreSession } = useAuth();

  if (restoreError) {
    return <ErrorState message={getErrorMessage(restoreError)} onRetry={restoreSession} />;
  }
  return (
    <NavigationContainer key={session?.user.id} theme={navigationTheme} documentTitle={{ enabled: false }}>
      {active ? (
        <FirstSyncGate>
          <RoleNavigator role={active.workspace.membership.role} />
        </FirstSyncGate>
      ) : (
        <ScreenStack
          screens={session ? ONBOARDING_SCREENS : AUTH_SCREENS}
          initialRouteName={isNewChildminder ? 'SettingSetup' : undefined}
        />
      )}
    </NavigationContainer>
  );
}
