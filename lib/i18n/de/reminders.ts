import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatCalendarDate } from '../values';

export const reminderStrings: Dictionary['reminderStrings'] = {
  remindMe: 'Erinnern',
  off: 'Vor dem Ablauf',
  needsExpiry: 'Ablaufdatum erforderlich',
  tooLate: 'Zu spät für eine Erinnerung',
  notAllowed: 'Mitteilungen sind aus',
  notScheduled: 'Noch nicht geplant',
  reminderDate: 'Erinnerung',
  chooseLeadTime: 'Zeitpunkt der Erinnerung',
  formatLeadTime(dayCount) {
    if (dayCount === 0) return 'Am selben Tag';
    return formatPlural(dayCount, { one: '# Tag vorher', other: '# Tage vorher' });
  },
  formatPassed: (date) => `War für den ${formatCalendarDate(date)} geplant`,

  permissionTitle: 'Erinnerungen erreichen dich nicht',
  undeterminedMessage: 'Erlaube Wristfolio, Mitteilungen zu senden.',
  deniedMessage: 'Aktiviere Mitteilungen für Wristfolio in den Einstellungen.',
  allow: 'Mitteilungen erlauben',
  openSettings: 'Einstellungen öffnen',

  failedTitle: 'Das Smartphone hat diese Erinnerung nicht angenommen',
  failedMessage: 'Wristfolio versucht es erneut, solange die App geöffnet ist.',

  channelName: 'Ablauferinnerungen',
  formatNotificationBody: (expiryDate) => `Läuft am ${formatCalendarDate(expiryDate)} ab.`,
  lockedNotificationTitle: 'Ablauferinnerung',
  lockedNotificationBody: 'Tippe, um zu sehen, welches Dokument abläuft.',
  documentWaiting: 'Das Dokument deiner Erinnerung öffnet sich, wenn du hier fertig bist.',
};
