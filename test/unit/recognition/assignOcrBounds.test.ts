import { assignOcrBounds } from '@/lib/features/recognition/assignOcrBounds';
import {
  createLine,
  createLines,
  mergeToRows,
  PROSE,
  SCAN,
  shiftLetters,
} from '@/test/support/mergedReadings';

describe('embedded text that was stored without bounds', () => {
  it('takes the bounds of its lines from OCR, in any order', () => {
    const ocrLines = createLines(['Miller Versicherung', ...PROSE]);

    const lines = assignOcrBounds([PROSE[1], 'Müller Versicherung'], ocrLines);

    expect(lines.map((line) => line.bounds)).toEqual([ocrLines[2].bounds, ocrLines[0].bounds]);
  });

  it('assigns different bounds to each of its duplicate lines', () => {
    const texts = Array(20).fill('Total 12.00');
    const ocrLines = createLines(texts);

    const lines = assignOcrBounds(texts, ocrLines);

    expect(lines.map((line) => line.bounds)).toEqual(ocrLines.map((line) => line.bounds));
  });

  it('is replaced if it is glyph ids', () => {
    const ocrLines = createLines(SCAN);

    expect(mergeToRows(assignOcrBounds(SCAN.map(shiftLetters), ocrLines), ocrLines).rows).toEqual(
      SCAN,
    );
  });

  it('has a row once that OCR read as two cells', () => {
    const ocrLines = [createLine('Free range eggs', 0), createLine('3.99', 0, { x: 400 })];

    const { rows } = mergeToRows(assignOcrBounds(['Free range eggs 3.99'], ocrLines), ocrLines);

    expect(rows).toEqual(['Free range eggs 3.99']);
  });
});
