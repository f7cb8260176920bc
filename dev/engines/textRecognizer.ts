import type Tesseract from 'tesseract.js';

import type { RecognizedLine, TextRecognizer } from '@/lib/services/textRecognizer';

import { readBlob } from './blobs';
import { importEngine, loadOnce } from './loadOnce';

// An image narrower than legal paper, such as a till receipt, is read as one block. Tesseract's
// layout analysis would drop some of its amounts as noise.
const MAX_PAGE_ASPECT_RATIO = 1.66;

const getEngine = loadOnce(async () => {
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
  // Like the phone's engines, it then depends on the pixels alone and not on a file's metadata.
  await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });
  return { worker, PSM: tesseract.PSM };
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
  async recognizeLines(uri, { width, height }) {
    const { worker, PSM } = await getEngine();
    const options: Partial<Tesseract.RecognizeOptions & Tesseract.WorkerParams> = {
      tessedit_pageseg_mode: height / width > MAX_PAGE_ASPECT_RATIO ? PSM.SINGLE_BLOCK : PSM.AUTO,
    };
    const { data } = await worker.recognize(await readBlob(uri), options, {
      text: false,
      blocks: true,
    });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .map(mapLine)
      .filter((line) => line.text !== '');
  },
};
