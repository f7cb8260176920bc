import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const addCodeStrings: Dictionary['addCodeStrings'] = {
  title: 'Code hinzufügen',
  importDescription: 'Nummer einer Karte oder eines Tickets eingeben',
  valueLabel: 'Nummer oder Text',
  valuePlaceholder: 'Wie unter dem Code gedruckt',
  emptyPicture: 'Der Code erscheint hier beim Tippen',
  valueRequired: 'Gib die Nummer oder den Text des Codes ein.',
  valueTooLong: 'Das ist für jeden Code zu lang.',
  duplicate: 'Dieses Dokument hat diesen Code bereits.',
  keepSeparators: 'Leerzeichen und Striche behalten',
  keepSeparatorsDescription: 'Die meisten Karten lassen sie im Code weg',
  formatLabel: 'Format',
  formatHint: 'Wie auf deiner Karte',
  formatFailedCheck: (formatName) =>
    `Die letzte Ziffer passt nicht zu ${formatName}. Wenn deine Karte dieses Format hat, prüfe die Eingabe.`,
  formatDefaultTitle: (time) => `Code ${formatDateTime(time)}`,
  discardMessage: 'Der eingegebene Code ist nicht gesichert.',
  added: 'Code hinzugefügt',
  remove: 'Entfernen',
  removeLabel: 'Diesen Code entfernen',
  removeTitle: 'Diesen Code entfernen?',
  removeMessages: {
    code: 'Du hast diesen Code eingegeben. Die Seiten des Dokuments bleiben unverändert.',
    page: 'Die Seite, die ihn zeigt, wird auch entfernt.',
    document: 'Das Dokument enthält sonst nichts und wird daher nach „Zuletzt gelöscht“ bewegt.',
  },
  removed: 'Code entfernt',
};
