import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { claimNotificationTap } from '@/database/commands/messages';
import { useWorkspace } from '@/hooks/useWorkspace';

/** Opens the thread of each tapped notification once. Call it in the component that renders a role's tabs. */
export function useNotificationTaps(): void {
  const { adapters, database } = useWorkspace();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(
    () =>
      adapters.notifications.subscribeToTaps(async ({ id, childId }) => {
        // If the tap cannot be recorded, opening the thread again later is better than never opening it.
        const isNewTap = await database.write((writer) => claimNotificationTap(writer, id)).catch(() => true);
        if (isNewTap) {
          navigation?.dispatch(CommonActions.navigate('Thread', { childId }));
        }
      }),
    [adapters, database, navigation],
  );
}
