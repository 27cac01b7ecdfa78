import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { NotificationPermission } from '@/services/notifications/notificationAdapters';

/** permission is undefined until it is known. It is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    if (isAppActive) {
      notifications.getPermission().then(setPermission, () => setPermission(undefined));
    }
  }, [isAppActive, notifications]);

  const request = useAsyncAction(async () => setPermission(await notifications.requestPermission()));
  return { permission, requestPermission: request.run };
}

export type NotificationPermissionState = ReturnType<typeof useNotificationPermission>;
