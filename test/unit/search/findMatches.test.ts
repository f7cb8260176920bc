import {
  findMatches,
  findPhraseMatches,
  findSimilarMatches,
} from '@/lib/features/search/findMatches';

it.each([
  ['marks only the typed prefix', 'Warranty', 'warr', ['Warr']],
  [
    'marks every word and occurrence',
    'seat 4, gate 9, seat 5',
    'gate seat',
    ['seat', 'gate', 'seat'],
  ],
  ['skips the inside of a word', 'reward', 'war', []],
  ['keeps offsets after a letter that folds to two', 'Große Straße 5', 'strasse', ['Straße']],
  ['includes a trailing combining mark', 'cafe\u0301teria', 'cafe', ['cafe\u0301']],
  ['keeps offsets after a surrogate pair', '🎟 Ticket', 'tick', ['Tick']],
  ['marks a phrase with its punctuation', 'Total 12.99 EUR', '12.9', ['12.9']],
  ['marks a substring of Japanese text', '渋谷の夜を', '谷の', ['谷の']],
  ['merges overlapping matches', 'warranty', 'war warran', ['warran']],
  ['marks nothing for a blank query', 'warranty', '  ', []],
])('%s', (_description, text, query, expectedTexts) => {
  const matches = findMatches(text, query);

  expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

it.each([
  ['marks only consecutive words', 'rent late, late\nrent', 'late rent', ['late\nrent']],
  ['matches only the last word as a prefix', 'later rent', 'late rent', []],
  ['requires each repetition of a word', 'no, not no no', 'no no no', []],
  ['skips punctuation between the words', 'Mr. Smith', 'mr smi', ['Mr. Smi']],
  [
    'continues after a number of several words',
    'to 12345678 now',
    '1234 5678 now',
    ['12345678 now'],
  ],
  ['marks nothing for a blank query', 'rent', ' ', []],
])('as a phrase, %s', (_description, text, query, expectedTexts) => {
  const matches = findPhraseMatches(text, query);

  expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

it('marks the exact matches together with the similar words', () => {
  const matches = findSimilarMatches('Laptop warranty', 'lap warrenty');

  expect(matches).toEqual([
    { start: 0, end: 3 },
    { start: 7, end: 15 },
  ]);
});
