import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PermissionStatus } from '@/lib/services/permission';
import { useGetNotificationPermissionQuery } from '@/lib/store/detailsApi';

export interface NotificationPermission {
  /** Undefined while it is loading. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt if the status is `undetermined`. */
  requestPermission: () => Promise<void>;
}

/** Refetches `status` each time the app becomes active. */
export function useNotificationPermission(): NotificationPermission {
  const { appLifecycle, notificationPermission, reminderScheduler } = useRuntime();
  const { data: status, refetch } = useGetNotificationPermissionQuery();

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [appLifecycle, refetch],
  );

  async function requestPermission(): Promise<void> {
    if ((await notificationPermission.getStatus()) !== 'undetermined') return;
    await notificationPermission.request();
    reminderScheduler.requestPass();
    await refetch();
  }

  return { status, requestPermission };
}
