/**
 * Returns the text fields of a seeded page whose lines are a tenth of the page apart. A line is
 * its text, or its text and its alternate reading.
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
