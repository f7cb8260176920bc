// The strings of targets/_shared that the simulated watch shows. test/watch/swiftStrings.test.ts
// compares the two.

const englishStrings = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  pinned: 'Pinned',
  text: 'Text',
  notes: 'Notes',
  contents: 'Contents',
  emptyListTitle: 'Send items from your phone',
  emptyItemTitle: 'Nothing to show',
  emptyItemDetail: 'Choose pages, text or codes on your phone.',
  emptyWidgetTitle: 'Nothing up next',
  emptyWidgetDetail: 'Send a pass or pin an item',
  formatClipName: (number: number) => `Clip ${number}`,
  formatPageName: (number: number) => `Page ${number}`,
  formatPosition: (position: number, count: number) => `${position} of ${count}`,
};

type WatchStrings = typeof englishStrings;

const germanStrings: WatchStrings = {
  today: 'Heute',
  tomorrow: 'Morgen',
  pinned: 'Angeheftet',
  text: 'Text',
  notes: 'Notizen',
  contents: 'Inhalt',
  emptyListTitle: 'Sende Objekte von deinem iPhone',
  emptyItemTitle: 'Kein Inhalt',
  emptyItemDetail: 'Wähle auf deinem iPhone Seiten, Text oder Codes.',
  emptyWidgetTitle: 'Nichts steht an',
  emptyWidgetDetail: 'Karte senden oder anheften',
  formatClipName: (number) => `Ausschnitt ${number}`,
  formatPageName: (number) => `Seite ${number}`,
  formatPosition: (position, count) => `${position} von ${count}`,
};

const spanishStrings: WatchStrings = {
  today: 'Hoy',
  tomorrow: 'Mañana',
  pinned: 'Fijado',
  text: 'Texto',
  notes: 'Notas',
  contents: 'Contenido',
  emptyListTitle: 'Envía elementos desde tu iPhone',
  emptyItemTitle: 'Nada que mostrar',
  emptyItemDetail: 'Elige páginas, texto o códigos en tu iPhone.',
  emptyWidgetTitle: 'Nada previsto',
  emptyWidgetDetail: 'Envía o fija un pase',
  formatClipName: (number) => `Recorte ${number}`,
  formatPageName: (number) => `Página ${number}`,
  formatPosition: (position, count) => `${position} de ${count}`,
};

const frenchStrings: WatchStrings = {
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  pinned: 'Épinglé',
  text: 'Texte',
  notes: 'Notes',
  contents: 'Sommaire',
  emptyListTitle: 'Envoyez des éléments depuis votre iPhone',
  emptyItemTitle: 'Rien à afficher',
  emptyItemDetail: 'Choisissez des pages, du texte ou des codes sur votre iPhone.',
  emptyWidgetTitle: 'Rien à venir',
  emptyWidgetDetail: 'Envoyez ou épinglez une carte',
  formatClipName: (number) => `Extrait ${number}`,
  formatPageName: (number) => `Page ${number}`,
  formatPosition: (position, count) => `${position} sur ${count}`,
};

export const APP_NAME = 'Wristfolio';

export const STRINGS_BY_LANGUAGE_CODE: Record<string, WatchStrings> = {
  en: englishStrings,
  de: germanStrings,
  es: spanishStrings,
  fr: frenchStrings,
};

/** Returns the first of `languageTags` that has strings, or else American English. */
export function selectLanguage(languageTags: readonly string[]): {
  locale: string;
  strings: WatchStrings;
} {
  for (const locale of languageTags) {
    const strings = STRINGS_BY_LANGUAGE_CODE[new Intl.Locale(locale).language];
    if (strings) return { locale, strings };
  }
  return { locale: 'en-US', strings: englishStrings };
}

// Node 20, which runs this module in tests, has no `navigator`.
export const { locale: watchLocale, strings: watchStrings } = selectLanguage(
  globalThis.navigator?.languages ?? [],
);
