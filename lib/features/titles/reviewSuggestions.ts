import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryAsJson } from '@/lib/database/queryAsJson';
import { UPDATED_AT_ASSIGNMENT } from '@/lib/features/documents/documentRows';
import { getTitleSortKey } from '@/lib/features/documents/titleSortKey';
import { indexDocumentsInfo } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { setSuggestionsDismissed } from './suggestionRows';

type ReviewDependencies = Dependencies<'clock' | 'database' | 'events'>;

export interface DocumentTitle {
  documentId: string;
  title: string;
}

/** The titles that the user accepted, and the documents whose suggestion the user declined. */
export interface Review {
  titles: readonly DocumentTitle[];
  dismissedIds: readonly string[];
}

/** The changes that `applyReview` made. */
export interface AppliedReview extends Review {
  titles: readonly (DocumentTitle & { defaultTitle: string })[];
}

/** Maps each of `titles` that is in the Library, and meets `condition`, to its stored title. */
async function getStoredTitles(
  reader: SqlReader,
  titles: readonly DocumentTitle[],
  condition: 'has_default_title' | 'NOT has_default_title',
): Promise<Map<string, string>> {
  const rows = await queryAsJson<{ id: string; title: string }>(
    reader,
    ['id', 'title'],
    `SELECT id, title FROM documents
     WHERE id IN (SELECT value FROM json_each(?)) AND +deleted_at IS NULL AND ${condition}`,
    [JSON.stringify(titles.map(({ documentId }) => documentId))],
  );
  return new Map(rows.map(({ id, title }) => [id, title]));
}

async function writeTitles(
  transaction: Transaction,
  titles: readonly DocumentTitle[],
  hasDefaultTitle: boolean,
  updatedAt: number,
): Promise<void> {
  const rows = titles.map(({ documentId, title }) => [documentId, title, getTitleSortKey(title)]);
  await transaction.run(
    `WITH input AS MATERIALIZED (
       SELECT value ->> 0 AS documentId, value ->> 1 AS newTitle, value ->> 2 AS sortKey
       FROM json_each(?))
     UPDATE documents SET title = newTitle, title_sort_key = sortKey, has_default_title = ?,
       ${UPDATED_AT_ASSIGNMENT}
     FROM input WHERE id = documentId`,
    [JSON.stringify(rows), Number(hasDefaultTitle), updatedAt],
  );
  await indexDocumentsInfo(
    transaction,
    titles.map(({ documentId }) => documentId),
  );
}

function emitChanges({ events }: ReviewDependencies, { titles, dismissedIds }: Review): void {
  const documentIds = titles.map(({ documentId }) => documentId);
  if (documentIds.length > 0) events.emit('documentsChanged', { documentIds });
  if (dismissedIds.length > 0) {
    events.emit('detailsChanged', { documentIds: dismissedIds, source: 'user' });
  }
}

/**
 * Applies `review` in one transaction. A document that was renamed or deleted meanwhile is skipped.
 */
export async function applyReview(
  dependencies: ReviewDependencies,
  review: Review,
): Promise<AppliedReview> {
  const { database, clock } = dependencies;
  const appliedReview = await database.runTransaction(async (transaction) => {
    const defaultTitles = await getStoredTitles(transaction, review.titles, 'has_default_title');
    const titles = review.titles.flatMap(({ documentId, title }) => {
      const defaultTitle = defaultTitles.get(documentId);
      return defaultTitle === undefined ? [] : { documentId, title, defaultTitle };
    });
    await writeTitles(transaction, titles, false, clock.getTime());
    await setSuggestionsDismissed(transaction, review.dismissedIds, true);
    return { titles, dismissedIds: review.dismissedIds };
  });
  emitChanges(dependencies, appliedReview);
  return appliedReview;
}

/** Reverts `review`. A document that was renamed after it keeps its title. */
export async function undoReview(
  dependencies: ReviewDependencies,
  review: AppliedReview,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.runTransaction(async (transaction) => {
    const storedTitles = await getStoredTitles(transaction, review.titles, 'NOT has_default_title');
    const defaultTitles = review.titles
      .filter(({ documentId, title }) => storedTitles.get(documentId) === title)
      .map(({ documentId, defaultTitle }) => ({ documentId, title: defaultTitle }));
    await writeTitles(transaction, defaultTitles, true, clock.getTime());
    await setSuggestionsDismissed(transaction, review.dismissedIds, false);
  });
  emitChanges(dependencies, review);
}
