import fs from 'node:fs';

import { selectLanguage } from '@/dev/watch/core/watchStrings';

// A string literal that starts with a capital or has a space between letters. A symbol's name, such
// as "doc.text", has neither.
const USER_TEXT_PATTERN = /"(?:\p{Lu}[^"\n]*|[^"\n]*\p{L} \p{L}[^"\n]*)"/u;

const VIEW_PATHS = [
  ...fs.readdirSync('targets/watch/Views').map((name) => `targets/watch/Views/${name}`),
  'targets/_shared/ItemCardView.swift',
  'targets/watch-widget/NextItemView.swift',
  'targets/watch-widget/NextItemWidget.swift',
];

it.each([
  [['de-AT', 'en'], 'de-AT', 'Heute'],
  [['it-IT', 'fr'], 'fr', 'Aujourd’hui'],
  [['it-IT'], 'en-US', 'Today'],
])('selects for the languages %j the locale %s', (languageTags, locale, today) => {
  expect(selectLanguage(languageTags)).toMatchObject({ locale, strings: { today } });
});

it.each(VIEW_PATHS)('has no literal user text in %s', (path) => {
  const literals = fs.readFileSync(path, 'utf8').match(/"[^"\n]*"/g) ?? [];

  expect(literals.filter((literal) => USER_TEXT_PATTERN.test(literal))).toEqual([]);
});
