import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';

function parseInfo(fields) {
  const defaultInfo = { title: 'Lease', categoryId: null, notes: '', isFavorite: false };
  return documentInfoSchema.safeParse({ ...defaultInfo, ...fields });
}

it.each(['', '   ', '\u00a0\u3000', '\u200b'])(
  'rejects the blank title %j with the reason',
  (title) => {
    expect(parseInfo({ title }).error.issues[0].message).toBe(
      'Enter a title. It can’t be only spaces.',
    );
  },
);

it.each(['a', '🧾', '🇵🇹', '👨‍👩‍👧', 'e\u0301'])('accepts a title of 80 times %s', (character) => {
  const title = character.repeat(80);

  expect(parseInfo({ title }).data.title).toBe(title);
});

it('rejects a title of 81 characters with the limit', () => {
  expect(parseInfo({ title: '🧾'.repeat(81) }).error.issues[0].message).toBe(
    'Use 80 characters or fewer.',
  );
});

it('keeps a right-to-left title unchanged', () => {
  expect(parseInfo({ title: 'חוזה שכירות 2027' }).data.title).toBe('חוזה שכירות 2027');
});

it('normalizes a multi-line title to one trimmed line', () => {
  expect(parseInfo({ title: ' Lease\r\n2027\0 ' }).data.title).toBe('Lease 2027');
});

it.each([
  [2000, true],
  [2001, false],
])('validates notes of %i characters as %s', (length, expectedValidity) => {
  expect(parseInfo({ notes: 'a'.repeat(length) }).success).toBe(expectedValidity);
});

it('removes NUL from notes and keeps their line breaks', () => {
  expect(parseInfo({ notes: 'a\0\nb' }).data.notes).toBe('a\nb');
});
