import { joinFragments, type SqlFragment } from '@/lib/database/sqlFragment';
import { indexDocumentsInfo } from '@/lib/features/search/searchIndex';
import type { Dependencies } from '@/lib/foundation/dependencies';

import type { DocumentInfo } from './document';
import { UPDATED_AT_ASSIGNMENT } from './documentRows';
import { getTitleSortKey } from './titleSortKey';

/**
 * Lists an assignment for each defined field of `changes` only, because SQLite rewrites every index
 * of an assigned column even if its value is unchanged.
 */
function listAssignments(changes: Partial<DocumentInfo>): SqlFragment[] {
  const { title, categoryId, notes, isFavorite } = changes;
  const assignments: SqlFragment[] = [];
  if (title !== undefined) {
    assignments.push({
      sql: 'title = ?, has_default_title = has_default_title AND title = ?, title_sort_key = ?',
      parameters: [title, title, getTitleSortKey(title)],
    });
  }
  if (categoryId !== undefined)
    assignments.push({ sql: 'category_id = ?', parameters: [categoryId] });
  if (notes !== undefined) assignments.push({ sql: 'notes = ?', parameters: [notes] });
  if (isFavorite !== undefined) {
    assignments.push({ sql: 'is_favorite = ?', parameters: [Number(isFavorite)] });
  }
  return assignments;
}

/** Applies the defined fields of `changes` to each of `documentIds`. Unknown ids are ignored. */
export async function updateDocuments(
  { database, events, clock }: Dependencies<'database' | 'events' | 'clock'>,
  documentIds: readonly string[],
  changes: Partial<DocumentInfo>,
): Promise<void> {
  const timeAssignment = { sql: UPDATED_AT_ASSIGNMENT, parameters: [clock.getTime()] };
  const { sql, parameters } = joinFragments([...listAssignments(changes), timeAssignment], ', ');
  await database.runTransaction(async (transaction) => {
    await transaction.run(
      `UPDATE documents SET ${sql} WHERE id IN (SELECT value FROM json_each(?))`,
      [...parameters, JSON.stringify(documentIds)],
    );
    const hasTextChange = changes.title !== undefined || changes.notes !== undefined;
    if (hasTextChange) await indexDocumentsInfo(transaction, documentIds);
  });
  events.emit('documentsChanged', { documentIds });
}

/** Sets `lastOpenedAt` of `documentId` to the current time. `updatedAt` is unchanged. */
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
