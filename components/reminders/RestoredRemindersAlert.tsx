import type { ReactNode } from 'react';

import { useHasUpcomingReminderQuery } from '@/lib/store/detailsApi';

import { PermissionAlert } from './PermissionAlert';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Shows `PermissionAlert` if a reminder is upcoming: a restore can add reminders before the
 * notification permission is granted.
 */
export function RestoredRemindersAlert(): ReactNode {
  const { data: hasUpcomingReminder } = useHasUpcomingReminderQuery();
  const permission = useNotificationPermission();
  return hasUpcomingReminder && <PermissionAlert permission={permission} />;
}
