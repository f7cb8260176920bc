import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatCalendarDate } from '../values';

export const reminderStrings: Dictionary['reminderStrings'] = {
  remindMe: 'Me le rappeler',
  off: 'Avant l’expiration',
  needsExpiry: 'Date d’expiration requise',
  tooLate: 'Trop tard pour un rappel',
  notAllowed: 'Notifications désactivées',
  notScheduled: 'Pas encore programmé',
  reminderDate: 'Rappel',
  chooseLeadTime: 'Moment du rappel',
  formatLeadTime(dayCount) {
    if (dayCount === 0) return 'Le jour même';
    return formatPlural(dayCount, { one: '# jour avant', other: '# jours avant' });
  },
  formatPassed: (date) => `Était prévu le ${formatCalendarDate(date)}`,

  permissionTitle: 'Les rappels ne peuvent pas vous parvenir',
  undeterminedMessage: 'Autorisez Wristfolio à envoyer des notifications.',
  deniedMessage: 'Activez les notifications de Wristfolio dans les réglages.',
  allow: 'Autoriser les notifications',
  openSettings: 'Ouvrir les réglages',

  failedTitle: 'Le téléphone n’a pas accepté ce rappel',
  failedMessage: 'Wristfolio réessaie tant que l’app est ouverte.',

  channelName: 'Rappels d’expiration',
  formatNotificationBody: (expiryDate) => `Expire le ${formatCalendarDate(expiryDate)}.`,
  lockedNotificationTitle: 'Rappel d’expiration',
  lockedNotificationBody: 'Touchez pour voir quel document expire.',
  documentWaiting: 'Le document de votre rappel s’ouvrira quand vous aurez terminé ici.',
};
