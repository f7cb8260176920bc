import { DICTIONARIES } from '@/lib/i18n/dictionaries';
import { LANGUAGES } from '@/lib/i18n/locale';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

// Every other parameter takes a number, which a template also accepts in place of a string.
const NUMBER_VALUES = [2_300_000, 1];
const DATE_VALUES = ['2027-03-21', '2028-04-22'];
const PAGE_LIST_VALUES = [[...Array(12).keys()], [1]];
const VALUES_BY_PATH = {
  'backupStrings.omissions.formatImages': PAGE_LIST_VALUES,
  'backupStrings.omissions.formatText': PAGE_LIST_VALUES,
  'clipStrings.formatArea': [0.1, 0.2].map((x) => ({ x, y: 0.3, width: 0.4, height: 0.5 })),
  'reminderStrings.formatNotificationBody': DATE_VALUES,
  'reminderStrings.formatPassed': DATE_VALUES,
};

const NEUTRAL_WORDS = 'Wristfolio Apple Watch PDF Jan AM PM';
// The words that each language spells as English does.
const SHARED_WORDS = {
  de: 'code codes details filter format gate name original scan standard system text version',
  es: 'general original total',
  fr: 'code codes date document documents fi format image notes original page pages photos scan source standard total version wi',
};

/** Lists the strings and string functions in `group`, each with its dot-separated path. */
function listEntries(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'object' ? listEntries(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

const englishEntries = new Map(listEntries(DICTIONARIES.en));

/** Passes the first test value for each parameter, and the second for that at `changedIndex`. */
function renderEntry([path, entry], changedIndex = -1) {
  if (typeof entry === 'string') return entry;
  const values = VALUES_BY_PATH[path] ?? NUMBER_VALUES;
  const { length } = englishEntries.get(path);
  const result = entry(...Array.from({ length }, (_, index) => values[+(index === changedIndex)]));
  return typeof result === 'string' ? result : Object.values(result).join('\n');
}

/** Lists the texts of `language`. A function gives two, so that both plural forms are included. */
function listTexts(language) {
  return listEntries(DICTIONARIES[language]).flatMap((entry) => [
    renderEntry(entry),
    renderEntry(entry, 0),
  ]);
}

it.each(LANGUAGES)('uses every parameter of each string function in "%s"', (language) => {
  const functionEntries = listEntries(DICTIONARIES[language]).filter(
    ([, entry]) => typeof entry === 'function',
  );

  const unusedParameters = functionEntries.flatMap((entry) =>
    [...Array(englishEntries.get(entry[0]).length).keys()]
      .filter((index) => renderEntry(entry, index) === renderEntry(entry))
      .map((index) => `${entry[0]}, parameter ${index}`),
  );

  expect(unusedParameters).toEqual([]);
});

it.each(LANGUAGES)('has no empty text or unresolved placeholder in "%s"', (language) => {
  expect(listTexts(language).filter((text) => /^$|#|undefined|NaN/.test(text))).toEqual([]);
});

it.each(TRANSLATED_LANGUAGES)('leaves no text in English in "%s"', (language) => {
  const englishTexts = listTexts('en');
  const allowedWords = `${NEUTRAL_WORDS} ${SHARED_WORDS[language]}`.toLowerCase().split(' ');

  const untranslatedWords = listTexts(language)
    .filter((text, index) => text === englishTexts[index])
    .flatMap((text) => text.toLowerCase().match(/[a-z]+/g) ?? [])
    .filter((word) => !allowedWords.includes(word));

  expect([...new Set(untranslatedWords)].join(' ')).toBe('');
});

it('puts a no-break space before French double punctuation and inside guillemets', () => {
  const invalidPattern = /[^\u00a0\d][:;?!»]|«[^\u00a0]/;

  expect(listTexts('fr').filter((text) => invalidPattern.test(text))).toEqual([]);
});

it('opens each Spanish question with an inverted question mark', () => {
  const questions = listTexts('es').filter((text) => text.includes('?'));

  expect(questions.filter((text) => !text.includes('¿'))).toEqual([]);
});
