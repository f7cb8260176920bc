import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const recoveryStrings: Dictionary['recoveryStrings'] = {
  screenTitle: 'Bibliothek retten',
  damagedTitle: 'Deine Bibliothek ist beschädigt',
  damagedMessage:
    'Ein Teil der Datei, die deine Dokumente auflistet, ist nicht lesbar. Deine Seiten sind getrennt gespeichert, und keine wurde gelöscht.',
  recover: 'Meine Seiten retten',
  recoverDescription:
    'Behält, was lesbar ist, und bietet die übrigen Seiten zum erneuten Sichern an',
  restore: 'Backup wiederherstellen',
  restoreDescription: 'Rettet zuerst und öffnet dann „Backups“',
  footnote:
    'Beim Retten wird die alte Datei aufbewahrt. Dokumente auf deiner Watch musst du erneut senden.',
  recovering: 'Deine Bibliothek wird gerettet …',
  open: 'Retten',
  formatOutcome(documentCount) {
    if (documentCount === 0) return 'Kein Dokument war lesbar. Deine Seiten bleiben erhalten.';
    return formatPlural(documentCount, {
      one: '# Dokument gerettet',
      other: '# Dokumente gerettet',
    });
  },
};
