import { splitIntoSegments } from '@/lib/features/reading/textSegments';

it('returns plain text as one segment', () => {
  expect(splitIntoSegments('Rent', [], [])).toEqual([{ start: 0, text: 'Rent' }]);
});

it('keeps the entire link on each part of it that a match splits', () => {
  const link = { start: 4, end: 15, value: 'https://example.com' };
  const match = { start: 4, end: 8 };

  const segments = splitIntoSegments('See example.com', [link], [match]);

  expect(segments).toEqual([
    { start: 0, text: 'See ' },
    { start: 4, text: 'exam', link, match },
    { start: 8, text: 'ple.com', link },
  ]);
});
