import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const watchStrings: Dictionary['watchStrings'] = {
  status: { pending: 'Ausstehend', sent: 'Gesendet', failed: 'Fehler', empty: 'Leer' },
  badge: { pending: 'Ausstehend', sent: 'Auf der Watch', failed: 'Fehler', empty: 'Leer' },
  formatStatusLabel: (status, detail) => `Watch-Status: ${status}. ${detail}`,
  notices: {
    awaitingCodes: 'Wartet, bis die Codes gefunden sind.',
    empty: 'Dieses Objekt ist jetzt leer. Wähle, was stattdessen gesendet wird.',
    codesDeleted: 'Es hat jetzt keinen Code. Der gesendete ist nicht mehr im Dokument.',
  },
  outdatedCopy:
    'Deine Watch behält die frühere Kopie nicht, da sie Inhalte hat, die du entfernt hast.',
  syncErrors: {
    timeout: 'Die Watch hat nicht geantwortet. Öffne Wristfolio auf deiner Watch.',
    transferFailed: 'Die Übertragung wurde unterbrochen.',
    storageFull:
      'Der Speicher der Watch ist voll. Entferne ein Objekt oder gib dort Speicher frei.',
    writeFailed: 'Die Watch konnte es nicht sichern.',
    malformed: 'Es kam beschädigt an.',
    unsupportedVersion: 'Aktualisiere Wristfolio auf deiner Watch.',
    tooLarge: 'Entferne Seiten oder wähle „Kompakt“',
    itemOverBudget: 'Entferne Seiten oder wähle „Kompakt“',
    totalOverBudget: 'Entferne ein anderes Objekt von deiner Watch, um Platz zu schaffen',
    phoneStorageFull: 'Dein Smartphone hat nicht genug Speicher, um es vorzubereiten.',
    payloadFailed:
      'Eine Seite konnte nicht vorbereitet werden. Versuche es erneut oder lass sie weg.',
  },
  contents: {
    formatClipCount: (count) =>
      formatPlural(count, { one: '# Ausschnitt', other: '# Ausschnitte' }),
    text: 'Text',
    notes: 'Notizen',
    formatCodeCount: (count) => formatPlural(count, { one: '# Code', other: '# Codes' }),
    titleOnly: 'Nur Titel',
  },
  formatUsage: (byteCount, maxByteCount) =>
    `${commonStrings.formatByteCount(byteCount)} von ${commonStrings.formatByteCount(maxByteCount)}`,

  pairAdvice:
    '„Senden“ merkt sich deine Auswahl. Sie geht an deine Apple Watch, sobald du eine koppelst.',
  appleWatchOnly: 'Die Watch-App gibt es für die Apple Watch mit einem iPhone.',
  installAdvice:
    'Installiere Wristfolio über die App „Watch“ auf deinem iPhone. Was du sendest, wartet bis dahin.',

  previewTitle: 'So sieht es aus',
  previewMessages: {
    clip: 'Ausschnitte kommen zuerst. Funktioniert ohne iPhone.',
    code: 'Öffnet sich mit dem Code. Funktioniert ohne iPhone.',
    denseCode: 'Dieser Code ist zu dicht, um ihn zuverlässig von einer Watch zu scannen.',
    page: 'Füllt die Breite und scrollt. Funktioniert ohne iPhone.',
    text: 'Öffnet sich mit dem Text. Funktioniert ohne iPhone.',
    empty: 'Wähle aus, was ans Handgelenk soll, oder füge einen Ausschnitt hinzu.',
  },
  formatNextDate: (date) => `Rückt eine Woche vor dem Termin (${date}) auf deiner Watch nach oben.`,
  formatCodesHeader: (selectedCount, codeCount) =>
    `Codes · ${formatNumber(selectedCount)} von ${formatNumber(codeCount)}`,
  formatMoreCodes: (count) => formatPlural(count, { one: '# weiterer', other: '# weitere' }),
  pin: 'Oben anheften',
  pinned: 'Angeheftet',
  unpin: 'Lösen',
  formatPagesHeader: (selectedCount, pageCount) =>
    `Seiten · ${formatNumber(selectedCount)} von ${formatNumber(pageCount)}`,
  selectAllCodes: 'Alle wählen: Codes',
  selectNoCodes: 'Keine wählen: Codes',
  range: 'Bereich',
  rangeTitle: 'Seitenbereich',
  rangeFirst: 'Von Seite',
  rangeLast: 'Bis Seite',
  rangeSelect: 'Diese Seiten auswählen',
  rangeAdd: 'Zur Auswahl hinzufügen',
  rangeReversed: 'Darf nicht vor der ersten Seite liegen.',
  formatPageOutOfRange: (pageCount) => `Gib eine Seite von 1 bis ${formatNumber(pageCount)} ein.`,
  imageQuality: 'Bildqualität',
  extractedText: 'Erkannter Text',
  textScopes: { wholeDocument: 'Ganzes Dokument', selectedPages: 'Nur gewählte Seiten' },
  formatTextDescription: (scope, detail) => `${scope} · ${detail}`,
  followsAddedPages: 'Später hinzugefügte Seiten und Codes werden auch gesendet.',
  textRecognizing: 'Texterkennung läuft … Die Watch erhält den Text danach.',
  textFailed: 'Der Text wurde nicht erkannt',
  formatTextLength: (count) => formatPlural(count, { one: '# Zeichen', other: '# Zeichen' }),
  formatTextCut: (maxCount, count) =>
    `Auf ${formatNumber(maxCount)} von ${formatNumber(count)} Zeichen gekürzt`,
  formatCodeName: (formatName, pageNumber) => `${formatName} · Seite ${pageNumber}`,
  codeTooDense: 'Zu dicht für die Watch',
  codeTooDenseAdvice:
    'Er lässt sich am Handgelenk vielleicht nicht scannen. Halte dein iPhone bereit.',
  formatSendPageInstead: (pageNumber) => `Stattdessen Seite ${pageNumber} senden`,
  formatCodeNotRedrawable: (formatName) =>
    `Der Code (${formatName}) lässt sich auf der Watch nicht nachzeichnen.`,
  codes: 'Codes',
  lookingForCodes: 'Codes werden gesucht',
  formatFindingProgress: (finishedCount, pageCount) =>
    formatPlural(pageCount, {
      one: `${formatNumber(finishedCount)} von # Seite geprüft`,
      other: `${formatNumber(finishedCount)} von # Seiten geprüft`,
    }),
  codeScanFailed: 'Einige Seiten konnten nicht auf Codes geprüft werden',
  sizeMeter: 'Größe auf der Watch',
  formatFreeSpace: (byteCount) => `${commonStrings.formatByteCount(byteCount)} frei für die Watch`,
  formatOtherItemsUsage: (byteCount, maxByteCount) =>
    `Deine anderen Objekte auf der Watch belegen ${commonStrings.formatByteCount(byteCount)} von ${commonStrings.formatByteCount(maxByteCount)}.`,
  send: 'Senden',
  sendWithoutWaiting: 'Sofort senden',
  sending: 'Wird an deine Watch gesendet',
  sendingAfterCodes: 'Es geht an deine Watch, sobald die Codes gefunden sind',
  savedForLater: 'Auswahl für später gesichert',
  toolbarAction: 'Watch',
  formatSendingCount: (count) =>
    formatPlural(count, {
      one: '# Dokument wird an deine Watch gesendet',
      other: '# Dokumente werden an deine Watch gesendet',
    }),
  formatTooManyDocuments: (maxCount) =>
    `Wähle bis zu ${formatNumber(maxCount)} Dokumente für deine Watch aus`,
  formatAddedCount: (addedCount, documentCount) =>
    `${formatNumber(addedCount)} von ${formatNumber(documentCount)} für die Watch hinzugefügt`,
  sendOutcomes: {
    totalOverBudget:
      'Nicht gesendet. Entferne ein anderes Objekt von deiner Watch, um Platz zu schaffen.',
    itemOverBudget: 'Nicht gesendet. Es ist zu groß. Wähle, was gesendet wird.',
    needsSelection: 'Nicht gesendet. Es ist lang. Wähle Seiten oder einen Ausschnitt.',
    stillScanning:
      'Nicht gesendet. Es ist lang und wird noch gelesen. Versuche es gleich erneut oder wähle Seiten.',
    awaitingCodes: 'Wird noch gelesen. Es wird gesendet, sobald die Codes gefunden sind.',
    hasItem: 'Schon in der Liste „Auf der Watch“. Deine Auswahl dafür bleibt.',
  },
  removeFromWatch: 'Von der Watch entfernen',
  removing: 'Wird von deiner Watch entfernt',
  removedUnsent: 'Aus der Liste „Auf der Watch“ entfernt',
  formatWaitingRemovals: (count) =>
    formatPlural(count, {
      one: '# Objekt wird noch entfernt',
      other: '# Objekte werden noch entfernt',
    }),
  removalAdvice:
    'Deine Watch zeigt Entferntes vielleicht noch an. Öffne dort Wristfolio, um den Vorgang abzuschließen.',
  removalAdviceWithoutWatch:
    'Das wird abgeschlossen, sobald sich Wristfolio auf deiner Watch wieder verbindet.',

  linkTitles: {
    unknown: 'Apple Watch',
    notPaired: 'Keine Watch gekoppelt',
    appNotInstalled: 'Watch-App nicht installiert',
    paired: 'Watch gekoppelt',
    reachable: 'Watch verbunden',
  },
  linkAdvice: {
    notPaired: 'Deine Objekte gehen an deine Apple Watch, sobald du eine koppelst.',
    appNotInstalled: 'Installiere Wristfolio über die App „Watch“ auf deinem iPhone.',
  },
  pendingAdvice: 'Öffne Wristfolio auf deiner Watch, damit Ausstehendes schneller ankommt.',
  formatUsed: (byteCount, maxByteCount) =>
    `${commonStrings.formatByteCount(byteCount)} von ${commonStrings.formatByteCount(maxByteCount)} belegt`,
  formatItemCount: (count) => formatPlural(count, { one: '# Objekt', other: '# Objekte' }),
  formatStatusCounts: (sentCount, pendingCount, failedCount) =>
    `${sentCount} gesendet, ${pendingCount} ausstehend, ${failedCount} fehlgeschlagen`,
  emptyTitle: 'Noch nichts auf deiner Watch',
  emptyTitleWhileRemoving: 'Keine Objekte für die Watch',
  emptyMessage:
    'Öffne ein Dokument und wähle „An Watch senden“, um Seiten, Text oder Codes am Handgelenk zu haben.',
  emptyMessageOnAndroid:
    'Um eine Watch zu nutzen, erstelle in den Einstellungen ein Backup und stelle es auf einem iPhone wieder her.',
  openLibrary: 'Zur Bibliothek',
  remove: 'Entfernen',
  change: 'Ändern',
  changeSelection: 'Auswahl ändern',
  openDocument: 'Dokument öffnen',
  formatLastSent: (dateTime) => `Zuletzt gesendet am ${dateTime}`,
  formatActionsLabel: (title) => `Weitere Aktionen für ${title}`,
  formatChangeLabel: (title) => `Ändern: ${title}`,
  formatRetryLabel: (title) => `Wiederholen: ${title}`,
  formatRemoveLabel: (title) => `Entfernen: ${title}`,
};
