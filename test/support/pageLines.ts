/**
 * Returns the text fields of a seeded page whose lines are a tenth of the page apart. Each entry
 * of `readings` is a line's text, or `[text, alternateText]`.
 */
export function createPageWithLines(...readings) {
  const lines = readings.map((reading, index) => {
    const [text, alternateText] = [reading].flat();
    return { text, alternateText, bounds: { x: 0.1, y: index / 10, width: 0.5, height: 0.05 } };
  });
  return {
    text: lines.map((line) => line.text).join('\n'),
    alternateText: lines.flatMap((line) => line.alternateText ?? []).join('\n'),
    lines,
  };
}

/**
 * Returns the text fields of a page on which `ocrText` is typed from the top left corner. A letter
 * is 1% of the page's width, a row 2.5% of its height, and two spaces separate a row's cells.
 */
export function layOutText(ocrText: string) {
  const lines = ocrText.split('\n').flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), (match) => {
      const [text] = match;
      const width = (/[\u3000-\u9fff]/.test(text) ? 0.02 : 0.01) * text.length;
      const y = 0.1 + 0.025 * rowIndex;
      return { text, bounds: { x: 0.1 + 0.01 * match.index, y, width, height: 0.02 } };
    }),
  );
  return { ocrText, lines };
}
