import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { PermissionStatus } from '@/lib/services/permission';
import { useGetNotificationPermissionQuery } from '@/lib/store/detailsApi';

export interface NotificationPermission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt, unless the user has already answered it. */
  request: () => Promise<void>;
}

/** Reads the permission again, and so renders again, on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { appLifecycle, notificationPermission, reminderScheduler } = useRuntime();
  const { data: status, refetch } = useGetNotificationPermissionQuery();

  useEffect(
    () => appLifecycle.subscribe((state) => state === 'active' && void refetch()),
    [appLifecycle, refetch],
  );

  async function request(): Promise<void> {
    if ((await notificationPermission.getStatus()) !== 'undetermined') return;
    await notificationPermission.request();
    reminderScheduler.wake();
    await refetch();
  }

  return { status, request };
}
