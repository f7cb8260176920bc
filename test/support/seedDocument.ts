import { buildDocument, buildPage } from '@/dev/samples/records';
import { insertCode } from '@/lib/features/codes/codeRows';
import { insertDocument } from '@/lib/features/documents/documentRows';
import { insertPage } from '@/lib/features/pages/pageRows';
import { indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';

/**
 * Stores a document and its page images. Each entry of `pages` takes a fake image's `text` and
 * `codes`, and any field of `Page`. With `isRecognized: false`, the pages wait for recognition.
 */
export async function seedDocument(
  { database, fileStore, idGenerator, clock },
  { pages: pageOptions = [{}], isRecognized = true, ...fields } = {},
) {
  const document = buildDocument({
    id: idGenerator.createId(),
    title: 'Lease',
    pageCount: pageOptions.length,
    createdAt: clock.getTime(),
    updatedAt: clock.getTime(),
    ...fields,
  });
  const status = isRecognized ? 'done' : 'pending';
  const pages = [];
  const codes = [];

  for (const [orderIndex, options] of pageOptions.entries()) {
    const { text = '', codes: pageCodes = [], ...pageFields } = options;
    const page = buildPage({
      id: idGenerator.createId(),
      documentId: document.id,
      orderIndex,
      codeScanStatus: status,
      ocrStatus: status,
      ocrText: isRecognized ? text : '',
      ...pageFields,
    });
    const image = { width: page.sourceWidth, height: page.sourceHeight, text, codes: pageCodes };
    await fileStore.writeBytes(page.sourcePath, encodeFakeImage(image));
    pages.push(page);
    if (isRecognized) codes.push(...pageCodes.map((code) => createCode(idGenerator, page, code)));
  }

  await database.runTransaction(async (transaction) => {
    await insertDocument(transaction, document);
    for (const page of pages) await insertPage(transaction, page);
    for (const code of codes) await insertCode(transaction, code);
    await indexDocumentInfo(transaction, document.id);
    for (const page of pages) await indexPage(transaction, page.id);
  });
  return { document, pages, codes };
}

function createCode(idGenerator, page, fields) {
  return {
    id: idGenerator.createId(),
    documentId: page.documentId,
    pageId: page.id,
    origin: 'detected',
    payloadBase64: Buffer.from(fields.value).toString('base64'),
    symbologyIdentifier: null,
    isUrl: /^https?:\/\//i.test(fields.value),
    bounds: { x: 0.1, y: 0.1, width: 0.3, height: 0.2 },
    ...fields,
  };
}
