import type { LibraryDocument } from '@/lib/features/documents/document';
import { NO_EDITS, type Page } from '@/lib/features/pages/page';
import { EMPTY_TEXT_FIELDS } from '@/lib/features/pages/pageTextFields';

/** Returns an uncategorized scan of one page, with `fields` in place of the defaults. */
export function buildDocument(
  fields: Pick<LibraryDocument, 'id' | 'title'> & Partial<LibraryDocument>,
): LibraryDocument {
  return {
    hasDefaultTitle: false,
    categoryId: null,
    notes: '',
    isFavorite: false,
    pageCount: 1,
    sourceType: 'scan',
    originalPath: null,
    isEdited: false,
    createdAt: 0,
    updatedAt: 0,
    lastOpenedAt: null,
    ...fields,
  };
}

/** Returns a recognized, unedited A4 page, with `fields` in place of the defaults. */
export function buildPage(fields: Pick<Page, 'id' | 'documentId'> & Partial<Page>): Page {
  return {
    orderIndex: 0,
    sourcePath: `sources/${fields.id}.jpg`,
    sourceWidth: 1240,
    sourceHeight: 1754,
    ...NO_EDITS,
    codeScanStatus: 'done',
    ocrStatus: 'done',
    ...EMPTY_TEXT_FIELDS,
    ...fields,
  };
}
