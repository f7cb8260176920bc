import { composeWatchText, MAX_TEXT_LENGTH } from '@/lib/features/watch/watchText';

const createPage = (text: string, isSelected = false) => ({ text, isSelected });

it('keeps page order and skips empty pages under the cap', () => {
  const pages = [createPage('One'), createPage(''), createPage('Three', true)];

  expect(composeWatchText(pages)).toBe('One\n\nThree');
});

it('puts the selected pages first over the cap', () => {
  const text = composeWatchText([createPage('a'.repeat(30_000)), createPage('Descaling', true)]);

  expect(text).toBe('Descaling\n\n'.padEnd(20_000, 'a'));
});

it('counts a surrogate pair as one character', () => {
  const text = '😀'.repeat(MAX_TEXT_LENGTH);

  expect(composeWatchText([createPage(text)])).toBe(text);
});

it.each(['e\u0301', '🇵🇹', '👩‍👩‍👧'])('does not split %s at the cap', (character) => {
  const prefix = 'a'.repeat(MAX_TEXT_LENGTH - 1);

  expect(composeWatchText([createPage(prefix + character)])).toBe(prefix);
});
