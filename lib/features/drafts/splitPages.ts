import { getDetails } from '@/lib/features/details/detailRows';
import type { DocumentInfo, LibraryDocument } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { insertDocument } from '@/lib/features/documents/documentRows';
import { indexDocumentInfo } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { captureStrings } from '@/lib/i18n/strings';

import type { Draft } from './draft';
import { commitAndDeleteFiles, deleteStaleVariants } from './draftCleanup';
import { getDefaultInfo } from './draftTitles';
import { movePages, orderPages } from './movePages';
import { assertDraftSavable } from './savedPages';
import type { SaveDependencies } from './saveDraft';
import { applyPageEdits, getSourceType, hasSavedPage, writeDocument } from './savePageEdits';
import { assignReminder } from './splitReminder';

/**
 * Returns the initial information for pages that are split from `document`. Only its title and
 * category are inherited.
 */
export function getSplitInfo(draft: Draft, document: LibraryDocument | null): DocumentInfo {
  const defaultInfo = getDefaultInfo(draft);
  if (!document) return defaultInfo;
  const numberedTitle = captureStrings.formatNumberedTitle(document.title, 2);
  const isUsable =
    !document.hasDefaultTitle && documentInfoSchema.shape.title.safeParse(numberedTitle).success;
  const title = isUsable ? numberedTitle : defaultInfo.title;
  return { ...defaultInfo, title, categoryId: document.categoryId };
}

/**
 * Saves the Edit Pages `draft`, moves `pageIds` to a new document with `info` in the same
 * transaction, and returns that document's id. Rejects like `savePageEdits`, and if either document
 * would be empty.
 */
export async function splitPages(
  dependencies: SaveDependencies & Dependencies<'locale'>,
  draft: Draft,
  pageIds: readonly string[],
  info: DocumentInfo,
): Promise<string> {
  const validInfo = documentInfoSchema.parse(info);
  const movedPages = draft.pages.filter(({ id }) => pageIds.includes(id));
  if (movedPages.length === 0 || movedPages.length === draft.pages.length) {
    throw new RangeError(`pageIds names ${movedPages.length} of ${draft.pages.length} pages`);
  }
  assertDraftSavable(draft);
  await deleteStaleVariants(dependencies, draft.pages);
  const time = dependencies.clock.getTime();

  const oldDocumentId = await commitAndDeleteFiles(dependencies, async (transaction) => {
    // Read first, because deleting or cropping a page clears the extracted expiry.
    const details = draft.documentId && (await getDetails(transaction, draft.documentId));
    const { document, mergedDraft } = await applyPageEdits(transaction, draft, time);
    const movedDraft = { ...draft, pages: movedPages };
    const keptPages = mergedDraft.pages.filter(({ id }) => !pageIds.includes(id));
    const keptDraft = { ...draft, pages: keptPages };
    // The original would disclose the remaining pages, so it moves only if none of its pages
    // remains.
    const shouldMoveOriginal = hasSavedPage(movedDraft) && !hasSavedPage(keptDraft);
    const originalPath = shouldMoveOriginal ? document.originalPath : null;
    await insertDocument(transaction, {
      ...validInfo,
      id: draft.id,
      hasDefaultTitle: validInfo.title === getDefaultInfo(draft).title,
      pageCount: movedPages.length,
      sourceType: getSourceType(document, movedDraft),
      originalPath,
      isEdited: originalPath !== null,
      createdAt: time,
      updatedAt: time,
      lastOpenedAt: null,
    });
    await indexDocumentInfo(transaction, draft.id);
    await movePages(transaction, movedPages, draft.id);
    await orderPages(transaction, keptPages);
    await writeDocument(transaction, document, keptDraft, time);
    if (details) {
      const regionCode = dependencies.locale.getRegionCode();
      await assignReminder(transaction, [document.id, draft.id], details, regionCode);
    }
    return document.id;
  });

  dependencies.events.emit('documentsChanged', { documentIds: [oldDocumentId, draft.id] });
  return draft.id;
}
