import type { SqlReader, Transaction } from '@/lib/database/database';
import { EMPTY_BOUNDS } from '@/lib/features/codes/codeBounds';
import { insertCode, listCodes } from '@/lib/features/codes/codeRows';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isSameCode } from '@/lib/features/codes/payload';
import { getPrintedValue } from '@/lib/features/codes/typedValue';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import {
  advanceUpdatedAt,
  getDocument,
  insertDocument,
} from '@/lib/features/documents/documentRows';
import { deleteIncomingFiles } from '@/lib/features/drafts/discardDraft';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { insertNewPage } from '@/lib/features/drafts/savedPages';
import type { SaveDependencies } from '@/lib/features/drafts/saveDraft';
import { DocumentDeletedError, savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { createSourcePath } from '@/lib/features/drafts/sourcePaths';
import { NO_EDITS, type Page } from '@/lib/features/pages/page';
import { getPage, listPageImages } from '@/lib/features/pages/pageRows';
import { indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';
import { deleteRecordedFiles, recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { createCodeItem, DEFAULT_COLORS, drawPage, PAGE_PADDING } from './drawnPage';

type TypedCodeDependencies = SaveDependencies & Dependencies<'idGenerator' | 'pageDrawer'>;

/**
 * What is removed with a typed code: only the code, the page that was drawn for it, or that page's
 * document.
 */
export type RemovalScope = 'code' | 'page' | 'document';

const CAPTION_FONT_SIZE = 48;

/** True if `page` was drawn for a typed code. Such a page has exactly one. */
function isCodePage(page: Page | null): boolean {
  return page !== null && page.isDrawn && page.walletPass === null;
}

/**
 * Draws a page for `code`, and inserts it into `documentId` at the index that `prepareDocument`
 * returns, in the same transaction. A rejection leaves no file.
 */
async function storeCodePage(
  dependencies: TypedCodeDependencies,
  code: EncodedCode,
  documentId: string,
  prepareDocument: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  const { clock, database, fileStore, idGenerator, storageMutex } = dependencies;
  const { background, foreground: color } = DEFAULT_COLORS;
  const text = getPrintedValue(code);
  const caption = { kind: 'text', text, fontSize: CAPTION_FONT_SIZE, isBold: true, color } as const;
  const rows = [createCodeItem(code), caption].map((item) => ({
    cells: [[item]],
    isCentered: true,
  }));
  const section = { color: background, padding: PAGE_PADDING, rowGap: 36, rows };
  const { size, renderedUri, ...content } = await drawPage(dependencies, [section], code, null);

  const id = idGenerator.createId();
  const name = { id, documentId, index: 0, addedAt: clock.getTime(), isScan: false };
  const sourcePath = createSourcePath({ ...name, extension: 'jpg' });
  const image = { id, sourcePath, sourceWidth: size.width, sourceHeight: size.height, ...NO_EDITS };
  try {
    await storageMutex.runExclusive(async () => {
      await database.runTransaction((transaction) =>
        recordFileDeletions(transaction, [sourcePath]),
      );
      await fileStore.moveIn(renderedUri, sourcePath);
      await database.runTransaction(async (transaction) => {
        const orderIndex = await prepareDocument(transaction);
        await insertNewPage(transaction, { ...image, documentId, orderIndex }, content);
      });
    });
  } finally {
    await deleteIncomingFiles(dependencies, [renderedUri]);
    await deleteRecordedFiles(dependencies);
  }
}

/** Creates a document whose one page shows `code`, and returns its id. */
export async function createCodeDocument(
  dependencies: TypedCodeDependencies,
  code: EncodedCode,
  { title, hasDefaultTitle }: { title: string; hasDefaultTitle: boolean },
): Promise<string> {
  const info = documentInfoSchema.parse({ title, categoryId: null, notes: '', isFavorite: false });
  const id = dependencies.idGenerator.createId();
  const time = dependencies.clock.getTime();
  await storeCodePage(dependencies, code, id, async (transaction) => {
    await insertDocument(transaction, {
      ...info,
      id,
      hasDefaultTitle,
      pageCount: 1,
      sourceType: 'image',
      originalPath: null,
      isEdited: false,
      createdAt: time,
      updatedAt: time,
      lastOpenedAt: null,
    });
    await indexDocumentInfo(transaction, id);
    return 0;
  });
  dependencies.events.emit('documentsChanged', { documentIds: [id] });
  return id;
}

/** Increments the page count of `documentId`, and returns the index of the new page. */
async function incrementPageCount(transaction: Transaction, documentId: string): Promise<number> {
  const document = await getDocument(transaction, documentId);
  if (!document) throw new DocumentDeletedError(documentId);
  await transaction.run(
    `UPDATE documents SET page_count = page_count + 1, is_edited = original_path IS NOT NULL
     WHERE id = ?`,
    [documentId],
  );
  return document.pageCount;
}

/**
 * Adds `code` to the page `pageId` of `documentId`, or to its first page. If that page was drawn
 * for another code, `code` gets a new page. Returns false if the document already has `code`.
 */
export async function addTypedCode(
  dependencies: TypedCodeDependencies,
  code: EncodedCode,
  { documentId, pageId }: { documentId: string; pageId?: string },
): Promise<boolean> {
  const { clock, database, events, idGenerator } = dependencies;
  const codes = await listCodes(database, documentId);
  if (codes.some((storedCode) => isSameCode(storedCode, code))) return false;
  const images = await listPageImages(database, documentId);
  const image = images.find(({ id }) => id === pageId) ?? images[0];
  if (!image) throw new DocumentDeletedError(documentId);

  if (isCodePage(await getPage(database, image.id))) {
    await storeCodePage(dependencies, code, documentId, async (transaction) => {
      await advanceUpdatedAt(transaction, documentId, clock.getTime());
      return incrementPageCount(transaction, documentId);
    });
  } else {
    const ids = { id: idGenerator.createId(), documentId, pageId: image.id };
    await database.runTransaction(async (transaction) => {
      await insertCode(transaction, { ...code, ...ids, origin: 'typed', bounds: EMPTY_BOUNDS });
      await indexPage(transaction, image.id);
      await advanceUpdatedAt(transaction, documentId, clock.getTime());
    });
    events.emit('recognitionChanged', { documentId, pageId: image.id });
  }
  events.emit('documentsChanged', { documentIds: [documentId] });
  return true;
}

export async function getRemovalScope(
  reader: SqlReader,
  { documentId, pageId }: DetectedCode,
): Promise<RemovalScope> {
  if (!isCodePage(await getPage(reader, pageId))) return 'code';
  return (await getDocument(reader, documentId))?.pageCount === 1 ? 'document' : 'page';
}

/** Removes the `getRemovalScope` of `code`. A document moves to Recently Deleted. */
export async function removeTypedCode(
  dependencies: TypedCodeDependencies,
  code: DetectedCode,
): Promise<void> {
  const { clock, database, events } = dependencies;
  const { documentId, pageId } = code;
  const scope = await getRemovalScope(database, code);
  if (scope === 'document') return trashDocuments(dependencies, [documentId]);
  if (scope === 'page') {
    const draft = await createEditDraft(dependencies, documentId);
    const pages = draft.pages.filter(({ id }) => id !== pageId);
    return savePageEdits(dependencies, { ...draft, pages });
  }
  await commitDeletion(dependencies, async (transaction) => {
    await transaction.run(`DELETE FROM codes WHERE id = ? AND origin = 'typed'`, [code.id]);
    await indexPage(transaction, pageId);
    await advanceUpdatedAt(transaction, documentId, clock.getTime());
  });
  events.emit('recognitionChanged', { documentId, pageId });
  events.emit('documentsChanged', { documentIds: [documentId] });
}
