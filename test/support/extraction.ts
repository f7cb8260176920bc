import { extractValues } from '@/lib/features/extraction/extractValues';

const REFERENCE_DATE = '2027-01-10';

/** Returns a page without bounds, as version 1 stored it. Two spaces in `text` separate cells. */
export function createTextPage(text: string, ocrLanguage = null) {
  return { ocrText: text.trim().replace(/^ +/gm, ''), lines: [], ocrLanguage };
}

/** Returns a page in a fixed-width font. `cells` lists `[text, column, row]` in file order. */
export function createPositionedPage(cells) {
  const lines = cells.map(([text, column, row]) => ({
    text,
    bounds: { x: column / 100, y: row / 50, width: text.length / 100, height: 0.015 },
  }));
  const ocrText = cells
    .map(([text, , row], index) => (row === cells[index - 1]?.[2] ? `  ${text}` : `\n${text}`))
    .join('')
    .trim();
  return { ocrText, lines, ocrLanguage: null };
}

/** Extracts the values of `pages`, saved on `REFERENCE_DATE`. A string stands for a text page. */
export function extractPageValues(pages, options = {}) {
  return extractValues(
    [pages].flat().map((page) => (typeof page === 'string' ? createTextPage(page) : page)),
    { regionCode: 'GB', referenceDate: REFERENCE_DATE, ...options },
  );
}

export function createMoney(units: number, currency: string | null = null) {
  return { thousandths: Math.round(units * 1000), currency };
}
