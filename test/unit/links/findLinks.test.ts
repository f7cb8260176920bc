import { findLinks } from '@/lib/features/links/findLinks';

it.each([
  ['See https://example.com/checkin.', 'https://example.com/checkin'],
  ['Terms (https://example.com/terms) apply', 'https://example.com/terms'],
  ['Read https://example.com/a_(b), then sign', 'https://example.com/a_(b)'],
  ['VISIT WWW.EXAMPLE.DE TODAY', 'WWW.EXAMPLE.DE'],
  ['Survey at example.com!', 'example.com'],
])('finds the link in "%s" without punctuation', (text, expectedLink) => {
  const links = findLinks(text).map(({ start, end }) => text.slice(start, end));

  expect(links).toEqual([expectedLink]);
});

it('gives a link without a scheme an https target', () => {
  expect(findLinks('www.example.com/a')[0].value).toBe('https://www.example.com/a');
});

it.each(['Total 12.99', 'à la fin.de ce mois', 'alex@example.com'])(
  'finds no link in "%s"',
  (text) => expect(findLinks(text)).toEqual([]),
);
