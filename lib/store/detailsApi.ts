import { getDetails } from '@/lib/features/details/detailRows';
import type { DocumentDetails } from '@/lib/features/details/details';
import { getDetailsStatus, type DetailsStatus } from '@/lib/features/details/detailsStatus';
import { listReminders, type Reminder } from '@/lib/features/reminders/reminders';
import type { Runtime } from '@/lib/runtime/runtime';
import type { PermissionStatus } from '@/lib/services/permission';

import { createQueryFn, libraryApi } from './libraryApi';

export interface DetailsSummary {
  details: DocumentDetails;
  status: DetailsStatus | null;
  /** Null if the reminder is off, or the document has no expiry. */
  reminder: Reminder | null;
  hasSchedulingFailed: boolean;
}

async function getDetailsSummary(runtime: Runtime, id: string): Promise<DetailsSummary | null> {
  const details = await getDetails(runtime.database, id);
  if (!details) return null;
  const reminders = details.reminderDayCount === null ? [] : await listReminders(runtime);
  return {
    details,
    status: await getDetailsStatus(runtime.database, id, details),
    reminder: reminders.find(({ documentId }) => documentId === id) ?? null,
    hasSchedulingFailed: runtime.reminderScheduler.hasFailed(id),
  };
}

async function hasUpcomingReminder(runtime: Runtime): Promise<boolean> {
  return (await listReminders(runtime)).some(({ time }) => time > runtime.clock.getTime());
}

export const {
  useGetDetailsSummaryQuery,
  useHasUpcomingReminderQuery,
  useGetNotificationPermissionQuery,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDetailsSummary: build.query<DetailsSummary | null, string>({
      queryFn: createQueryFn(getDetailsSummary),
      providesTags: (_result, _error, id) => [
        { type: 'Document', id },
        { type: 'Recognition', id },
      ],
    }),

    hasUpcomingReminder: build.query<boolean, void>({
      queryFn: createQueryFn(hasUpcomingReminder),
      providesTags: ['DocumentList'],
    }),

    getNotificationPermission: build.query<PermissionStatus, void>({
      queryFn: createQueryFn(({ notificationPermission }) => notificationPermission.getStatus()),
      // No event reports a change, so a cache entry without a subscriber can be stale.
      keepUnusedDataFor: 0,
    }),
  }),
});
