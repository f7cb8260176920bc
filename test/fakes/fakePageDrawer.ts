import type { PageDrawer } from '@/lib/services/pageDrawer';

import { encodeFakeImage } from './fakeFiles';

/** Lays out the text items in rows of up to 80 characters, in the top half of the page. */
export function createFakePageDrawer(writeCacheFile: (bytes: Uint8Array) => string): PageDrawer {
  return {
    async drawPage({ width, sections }) {
      const items = sections.flatMap(({ rows }) => rows.flatMap(({ cells }) => cells.flat()));
      const texts = items.flatMap((item) =>
        item.kind === 'text' ? (item.text.match(/.{1,80}/g) ?? []) : [],
      );
      const rowHeight = 0.5 / texts.length;
      const lines = texts.map((text, index) => ({
        text,
        bounds: { x: 0.05, y: index * rowHeight, width: 0.8, height: 0.8 * rowHeight },
      }));
      const hasCode = items.some((item) => item.kind === 'code');
      const codeBounds = hasCode ? { x: 0.25, y: 0.6, width: 0.5, height: 0.3 } : null;
      const size = { width, height: 1800 };
      // A drawn page must skip OCR. If it does not, this text appears in the result.
      const uri = writeCacheFile(encodeFakeImage({ ...size, text: 'Misread by OCR' }));
      return { uri, size, lines, codeBounds };
    },
  };
}
