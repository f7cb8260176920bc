import { listPages, replacePage } from '@/lib/features/pages/pageRows';
import { createRecognitionQueue } from '@/lib/features/recognition/recognitionQueue';
import { getRecognitionSummary } from '@/lib/features/recognition/recognitionStatus';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

export const TICKET = { text: 'Gate B12', codes: [{ format: 'qr', value: 'admit-one' }] };
// An edited page is read through a temporary image.
export const ROTATED_TICKET = { ...TICKET, rotation: 90 };
export const EMBEDDED_TEXT = 'The tenant shall pay the rent on the first day. '.repeat(3).trim();

/** Creates a stopped recognition queue on an empty library, with helpers that act on it. */
export async function createQueueFixture() {
  const dependencies = await createTestDependencies();
  const recognizeLines = jest.spyOn(dependencies.textRecognizer, 'recognizeLines');
  const queue = createRecognitionQueue(dependencies);
  registerCleanup(queue.stop);

  async function saveDocument(pages) {
    const { document } = await seedDocument(dependencies, { pages, isRecognized: false });
    dependencies.events.emit('documentsChanged', { documentIds: [document.id] });
    return document.id;
  }

  async function editFirstPage(documentId, changes) {
    const [page] = await listPages(dependencies.database, documentId);
    const editedPage = { ...page, ...changes, ocrStatus: 'pending', codeScanStatus: 'pending' };
    await dependencies.database.runTransaction((transaction) =>
      replacePage(transaction, editedPage),
    );
    dependencies.events.emit('documentsChanged', { documentIds: [documentId] });
  }

  async function runQueue() {
    await queue.start();
    await queue.waitUntilIdle();
  }

  async function listTexts(documentId) {
    return (await listPages(dependencies.database, documentId)).map((page) => page.ocrText);
  }

  function getSummary(documentId) {
    return getRecognitionSummary(dependencies.database, documentId);
  }

  /** Runs `interruption` inside the next OCR call, which then returns one line: "stale". */
  function interruptNextOcr(interruption) {
    recognizeLines.mockImplementationOnce(async () => {
      await interruption();
      const bounds = { x: 0, y: 0, width: 100, height: 20 };
      return [{ text: 'stale', bounds, confidence: 1, language: null }];
    });
  }

  function recordChangedDocumentIds() {
    const documentIds = [];
    dependencies.events.on('recognitionChanged', ({ documentId }) => documentIds.push(documentId));
    return documentIds;
  }

  return {
    dependencies,
    queue,
    recognizeLines,
    saveDocument,
    editFirstPage,
    runQueue,
    listTexts,
    getSummary,
    interruptNextOcr,
    recordChangedDocumentIds,
  };
}
