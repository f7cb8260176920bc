import {
  truncateTexts,
  composeWatchText,
  listTextPages,
  MAX_TEXT_LENGTH,
} from '@/lib/features/watch/watchText';

const PAGES = [
  { id: 'a', text: 'One' },
  { id: 'b', text: '' },
  { id: 'c', text: 'Three' },
  { id: 'd', text: 'Four' },
];

it('contains the selected pages in page order, each under its heading', () => {
  expect(composeWatchText(listTextPages(PAGES, ['d', 'c']))).toBe('Page 3\nThree\n\nPage 4\nFour');
});

it('contains every page that has text when none is selected', () => {
  expect(composeWatchText(listTextPages(PAGES, []))).toBe(
    'Page 1\nOne\n\nPage 3\nThree\n\nPage 4\nFour',
  );
});

it('is empty when the selected page has no text', () => {
  expect(composeWatchText(listTextPages(PAGES, ['b']))).toBe('');
});

it('has no heading for a one-page document', () => {
  expect(composeWatchText(listTextPages([PAGES[0]], ['a']))).toBe('One');
});

it('counts a surrogate pair as one character', () => {
  const text = '😀'.repeat(MAX_TEXT_LENGTH);

  expect(truncateTexts([text])).toEqual([text]);
});

it.each(['e\u0301', '🇵🇹', '👩‍👩‍👧'])('does not split %s at MAX_TEXT_LENGTH', (character) => {
  const prefix = 'a'.repeat(MAX_TEXT_LENGTH - 1);

  expect(truncateTexts([prefix + character])).toEqual([prefix]);
});
