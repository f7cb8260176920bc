import { readPageContent } from '@/dev/engines/pdfPageContent';

const FONT_SIZE = 10;

/** Returns the text of each line of a page whose `items` are `[text, x]` pairs on one baseline. */
async function readLineTexts(dir, items) {
  const { lines } = await readPageContent({
    getViewport: () => ({ width: 100, height: 100, convertToViewportPoint: (x, y) => [x, y] }),
    getAnnotations: async () => [],
    getTextContent: async () => ({
      items: items.map(([str, x]) => ({
        str,
        dir,
        width: FONT_SIZE,
        height: FONT_SIZE,
        transform: [FONT_SIZE, 0, 0, FONT_SIZE, x, 50],
      })),
    }),
  });
  return lines.map((line) => line.text);
}

it('joins left-to-right items in their stored order', async () => {
  const texts = await readLineTexts('ltr', [
    ['Gate', 10],
    [' ', 20],
    ['B12', 25],
  ]);

  expect(texts).toEqual(['Gate B12']);
});

it('restores the logical order of right-to-left glyphs that are stored in visual order', async () => {
  const texts = await readLineTexts('rtl', [
    ['ג', 10],
    ['ב', 20],
    ['א', 30],
  ]);

  expect(texts).toEqual(['אבג']);
});

it('keeps the order of right-to-left glyphs that are stored in logical order', async () => {
  const texts = await readLineTexts('rtl', [
    ['א', 30],
    ['ב', 20],
    ['ג', 10],
  ]);

  expect(texts).toEqual(['אבג']);
});
