import { indexDocumentsInfo } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';

import type { DocumentInfo } from './document';
import { getTitleSortKey } from './titleSortKey';

/** Applies the defined fields of `changes` to each document. Unknown ids are ignored. */
export async function updateDocuments(
  { database, events, clock }: Dependencies<'database' | 'events' | 'clock'>,
  documentIds: readonly string[],
  { title, categoryId, notes, isFavorite }: Partial<DocumentInfo>,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.run(
      `UPDATE documents SET
         title = coalesce(?1, title),
         has_default_title = has_default_title AND title = coalesce(?1, title),
         title_sort_key = coalesce(?2, title_sort_key),
         category_id = iif(?3, ?4, category_id),
         notes = coalesce(?5, notes),
         is_favorite = coalesce(?6, is_favorite),
         updated_at = max(?7, updated_at + 1)
       WHERE id IN (SELECT value FROM json_each(?8))`,
      [
        title ?? null,
        title === undefined ? null : getTitleSortKey(title),
        Number(categoryId !== undefined),
        categoryId ?? null,
        notes ?? null,
        isFavorite === undefined ? null : Number(isFavorite),
        clock.getTime(),
        JSON.stringify(documentIds),
      ],
    );
    const hasSearchableChange = [title, categoryId, notes].some((value) => value !== undefined);
    if (hasSearchableChange) await indexDocumentsInfo(transaction, documentIds);
  });
  events.emit('documentsChanged', { documentIds });
}

/** Moves the document to the top of Recently opened. It does not count as an edit. */
export async function markDocumentOpened(
  { database, events, clock }: Dependencies<'database' | 'events' | 'clock'>,
  documentId: string,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run('UPDATE documents SET last_opened_at = ? WHERE id = ?', [
      clock.getTime(),
      documentId,
    ]),
  );
  events.emit('documentOpened', { documentId });
}
