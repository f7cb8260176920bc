import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatCalendarDate } from '../values';

export const reminderStrings: Dictionary['reminderStrings'] = {
  remindMe: 'Recordármelo',
  off: 'Antes de que venza',
  needsExpiry: 'Requiere una fecha de vencimiento',
  tooLate: 'Ya es tarde para un recordatorio',
  notAllowed: 'Notificaciones desactivadas',
  notScheduled: 'Aún sin programar',
  reminderDate: 'Recordatorio',
  chooseLeadTime: 'Cuándo recordártelo',
  formatLeadTime(dayCount) {
    if (dayCount === 0) return 'El mismo día';
    return formatPlural(dayCount, { one: '# día antes', other: '# días antes' });
  },
  formatPassed: (date) => `Estaba previsto para el ${formatCalendarDate(date)}`,

  permissionTitle: 'No puedes recibir recordatorios',
  undeterminedMessage: 'Permite que Wristfolio envíe notificaciones.',
  deniedMessage: 'Activa las notificaciones de Wristfolio en Ajustes.',
  allow: 'Permitir notificaciones',
  openSettings: 'Abrir Ajustes',

  failedTitle: 'El teléfono no aceptó este recordatorio',
  failedMessage: 'Wristfolio volverá a intentarlo mientras la app esté abierta.',

  channelName: 'Recordatorios de vencimiento',
  formatNotificationBody: (expiryDate) => `Vence el ${formatCalendarDate(expiryDate)}.`,
  lockedNotificationTitle: 'Recordatorio de vencimiento',
  lockedNotificationBody: 'Toca para ver qué documento está por vencer.',
  documentWaiting: 'El documento de tu recordatorio se abrirá cuando termines aquí.',
};
