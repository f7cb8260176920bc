import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { Services } from '@/lib/services/services';

import { decodeFakeFile, encodeFakeImage } from './fakeFiles';

type Engines = Pick<
  Services,
  'imageProcessor' | 'pdfRenderer' | 'textRecognizer' | 'codeDetector' | 'cornerDetector'
>;

function readContent(uri: string) {
  return decodeFakeFile(fs.readFileSync(fileURLToPath(uri)));
}

/** Lays out `embeddedText` from the top of the page, in rows of 3% of its height or less. */
function layOutPdfPage({ embeddedText = '', links = [] }) {
  const texts = embeddedText.split('\n');
  const rowHeight = Math.min(0.03, 1 / texts.length);
  const lines = texts.map((text, index) => ({
    text,
    bounds: { x: 0.01, y: index * rowHeight, width: 0.8, height: rowHeight * 0.7 },
  }));
  return { lines, links };
}

/** Engines for the files of `fakeFiles.ts`. `writeCacheFile` returns the new file's URI. */
export function createFakeEngines(writeCacheFile: (bytes: Uint8Array) => string): Engines {
  return {
    imageProcessor: {
      tiffDecoder: {
        getPageCount: async (uri) => readContent(uri).pages.length,
        async getPageHeader(uri, pageIndex) {
          const page = readContent(uri).pages[pageIndex];
          const { width = 1240, height = 1754, horizontalDpi = 0, verticalDpi = 0 } = page;
          return { width, height, horizontalDpi, verticalDpi };
        },
        renderPage: async (uri, pageIndex, outputSize) =>
          writeCacheFile(encodeFakeImage({ ...readContent(uri).pages[pageIndex], ...outputSize })),
      },
      async getImageSize(uri) {
        const { width, height } = readContent(uri);
        return { width, height };
      },
      readPixels: async (_uri, { width, height }) => new Uint8Array(4 * width * height).fill(255),
      transformImage: async (uri, { outputSize }) =>
        writeCacheFile(encodeFakeImage({ ...readContent(uri), ...outputSize })),
    },

    pdfRenderer: {
      async openPdf(uri) {
        let content;
        try {
          content = readContent(uri);
        } catch {
          return { status: 'unreadable' };
        }
        if (content.isLocked) return { status: 'locked' };
        const { pages } = content;
        return {
          status: 'open',
          pdf: {
            pageCount: pages.length,
            getPageSize: async (pageIndex) => ({
              width: pages[pageIndex].width ?? 595,
              height: pages[pageIndex].height ?? 842,
            }),
            renderPage: async (pageIndex, pixelSize) =>
              writeCacheFile(encodeFakeImage({ ...pages[pageIndex], ...pixelSize })),
            getPageContent: async (pageIndex) => layOutPdfPage(pages[pageIndex]),
            close: async () => {},
          },
        };
      },
    },

    textRecognizer: {
      async recognizeLines(uri) {
        const lines: string[] = readContent(uri).text?.split('\n') ?? [];
        return lines.map((text, index) => ({
          text,
          bounds: { x: 40, y: 40 + index * 30, width: text.length * 12, height: 24 },
          confidence: 0.95,
          language: 'en',
        }));
      },
    },

    cornerDetector: { detectCorners: async (uri) => readContent(uri).paper ?? null },

    codeDetector: {
      async detectCodes(uri) {
        return (readContent(uri).codes ?? []).map(({ format, value }, index) => ({
          format,
          value,
          payloadBytes: new Uint8Array(Buffer.from(value)),
          symbologyIdentifier: null,
          bounds: { x: 40, y: 40 + index * 220, width: 200, height: 200 },
        }));
      },
    },
  };
}
