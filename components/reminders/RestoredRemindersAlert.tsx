import type { ReactNode } from 'react';

import { useHasUpcomingReminderQuery } from '@/lib/store/detailsApi';

import { PermissionAlert } from './PermissionAlert';
import { useNotificationPermission } from './useNotificationPermission';

/** A backup can bring reminders to a phone that has not allowed notifications. */
export function RestoredRemindersAlert(): ReactNode {
  const { data: hasUpcomingReminder } = useHasUpcomingReminderQuery();
  const permission = useNotificationPermission();
  return hasUpcomingReminder && <PermissionAlert permission={permission} />;
}
