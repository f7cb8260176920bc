import { build } from 'esbuild';
import fs from 'node:fs/promises';
import path from 'node:path';

import { PAGE_FONT_PATHS } from '@/dev/engines/pageFonts';

import { MODULES_DIRECTORY, PREVIEW_DIRECTORY, PUBLIC_DIRECTORY } from './paths';

const ENGINES_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'engines');

const WORKER_ENTRIES = [
  'sqlite/sqliteWorker.ts',
  'engines/imageWorker.ts',
  'engines/skiaWorker.ts',
  'engines/zxingWorker.ts',
];

/** Paths in node_modules, by the subdirectory of the engines directory that they are copied to. */
const ENGINE_FILES = {
  '.': [
    '@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
    'canvaskit-wasm/bin/full/canvaskit.wasm',
    'zxing-wasm/dist/reader/zxing_reader.wasm',
  ],
  fonts: Object.values(PAGE_FONT_PATHS).flat(),
  pdfjs: [
    'pdfjs-dist/legacy/build/pdf.min.mjs',
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    'pdfjs-dist/cmaps',
    'pdfjs-dist/iccs',
    'pdfjs-dist/standard_fonts',
    'pdfjs-dist/wasm',
  ],
  tesseract: [
    'tesseract.js/dist/tesseract.esm.min.js',
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
};

/** Fills dev/public/engines, so that the preview loads nothing from a CDN. */
export async function prepareEngines(): Promise<void> {
  for (const [subdirectory, modulePaths] of Object.entries(ENGINE_FILES)) {
    for (const modulePath of modulePaths) {
      const outputPath = path.join(ENGINES_DIRECTORY, subdirectory, path.basename(modulePath));
      await fs.cp(path.join(MODULES_DIRECTORY, modulePath), outputPath, { recursive: true });
    }
  }
  await build({
    absWorkingDir: PREVIEW_DIRECTORY,
    entryPoints: WORKER_ENTRIES,
    entryNames: '[name]',
    outdir: ENGINES_DIRECTORY,
    bundle: true,
    format: 'esm',
    minify: true,
    // Skia's headless build is written for Node too. A worker reaches neither module.
    define: { global: 'globalThis' },
    external: ['fs', 'path'],
  });
}
