import type Tesseract from 'tesseract.js';

import type { RecognizedLine, TextRecognizer } from '@/lib/services/textRecognizer';

import { readBlob } from './blobs';
import { importEngine, loadOnce } from './loadOnce';

const getWorker = loadOnce(async () => {
  const { default: tesseract } = await importEngine<{ default: typeof Tesseract }>(
    'tesseract/tesseract.esm.min.js',
  );
  const worker = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    workerPath: '/engines/tesseract/worker.min.js',
    corePath: '/engines/tesseract',
    langPath: '/engines/tesseract',
    workerBlobURL: false,
    cacheMethod: 'none',
    // Without a handler, a failed job is also thrown as an uncaught error.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: tesseract.PSM.AUTO,
    debug_file: '/dev/null',
  });
  return worker;
});

function mapLine({ text, bbox, confidence }: Tesseract.Line): RecognizedLine {
  return {
    text: text.trim(),
    bounds: { x: bbox.x0, y: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
    confidence: confidence / 100,
    language: null,
  };
}

export const textRecognizer: TextRecognizer = {
  async recognizeLines(uri) {
    const worker = await getWorker();
    const { data } = await worker.recognize(await readBlob(uri), {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .map(mapLine)
      .filter((line) => line.text !== '');
  },
};
