import { selectLeadingFields } from '@/lib/features/passes/leadingFields';

const LIMITS = { maxFieldCount: 3, maxCharacterCount: 18 };

function selectValues(...values) {
  const fields = values.map((value) => ({ label: 'Seat', value }));
  return selectLeadingFields(fields, LIMITS).map(({ value }) => value);
}

it('skips a field that does not fit, and keeps a later one that does', () => {
  expect(selectValues('08:34', 'Jan 15, 2027, 1:34 PM', '7')).toEqual(['08:34', '7']);
});

it('keeps the first field, however long', () => {
  expect(selectValues('Dress Circle Left, Box 12', '7')).toEqual(['Dress Circle Left, Box 12']);
});

it('stops at maxFieldCount', () => {
  expect(selectValues('1', '2', '3', '4')).toEqual(['1', '2', '3']);
});
