import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { formatPlural } from './plural';
import { formatCalendarDate } from '../values';

export const reminderStrings = {
  remindMe: 'Remind me',
  off: 'Before it expires',
  needsExpiry: 'Needs an expiry date',
  tooLate: 'Too late for a reminder',
  notAllowed: 'Notifications are off',
  notScheduled: 'Not scheduled yet',
  reminderDate: 'Reminder',
  chooseLeadTime: 'When to remind you',
  formatLeadTime(dayCount: number): string {
    if (dayCount === 0) return 'On the day';
    return formatPlural(dayCount, { one: '# day before', other: '# days before' });
  },
  formatPassed: (date: CalendarDate) => `Was set for ${formatCalendarDate(date)}`,

  permissionTitle: 'Reminders can’t reach you',
  undeterminedMessage: 'Allow Wristfolio to send notifications.',
  deniedMessage: 'Turn on notifications for Wristfolio in Settings.',
  allow: 'Allow notifications',
  openSettings: 'Open Settings',

  failedTitle: 'The phone didn’t accept this reminder',
  failedMessage: 'Wristfolio tries again while it is open.',

  channelName: 'Expiry reminders',
  formatNotificationBody: (expiryDate: CalendarDate) =>
    `Expires on ${formatCalendarDate(expiryDate)}.`,
  lockedNotificationTitle: 'Expiry reminder',
  lockedNotificationBody: 'Tap to see which document is expiring.',
  documentWaiting: 'Your reminder’s document opens when you finish here.',
};
