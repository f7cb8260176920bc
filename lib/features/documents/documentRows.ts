import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow, type ColumnValues } from '@/lib/database/rowWrites';

import type { LibraryDocument } from './document';
import { getTitleSortKey } from './titleSortKey';

/** Its parameter is the current time. `updated_at` increases even if the clock was set back. */
export const UPDATED_AT_ASSIGNMENT = 'updated_at = max(?, updated_at + 1)';

type BooleanField = 'hasDefaultTitle' | 'isFavorite' | 'isEdited';
type DocumentRow = Omit<LibraryDocument, BooleanField> & Record<BooleanField, number>;

/** Returns null for a document in Recently Deleted, as for an unknown `documentId`. */
export async function getDocument(
  reader: SqlReader,
  documentId: string,
): Promise<LibraryDocument | null> {
  const [row] = await reader.query<DocumentRow>(
    `SELECT id, title, has_default_title AS hasDefaultTitle, category_id AS categoryId, notes,
       is_favorite AS isFavorite, page_count AS pageCount, source_type AS sourceType,
       original_path AS originalPath, is_edited AS isEdited, created_at AS createdAt,
       updated_at AS updatedAt, last_opened_at AS lastOpenedAt
     FROM documents WHERE id = ? AND deleted_at IS NULL`,
    [documentId],
  );
  if (!row) return null;
  return {
    ...row,
    hasDefaultTitle: row.hasDefaultTitle === 1,
    isFavorite: row.isFavorite === 1,
    isEdited: row.isEdited === 1,
  };
}

function serializeDocument(document: LibraryDocument): ColumnValues {
  return {
    id: document.id,
    title: document.title,
    title_sort_key: getTitleSortKey(document.title),
    has_default_title: Number(document.hasDefaultTitle),
    category_id: document.categoryId,
    notes: document.notes,
    is_favorite: Number(document.isFavorite),
    page_count: document.pageCount,
    source_type: document.sourceType,
    original_path: document.originalPath,
    is_edited: Number(document.isEdited),
    created_at: document.createdAt,
    updated_at: document.updatedAt,
    last_opened_at: document.lastOpenedAt,
  };
}

export function insertDocument(transaction: Transaction, document: LibraryDocument): Promise<void> {
  return insertRow(transaction, 'documents', serializeDocument(document));
}

/** Applies `UPDATED_AT_ASSIGNMENT` with `time` to `documentId`. */
export async function advanceUpdatedAt(
  transaction: Transaction,
  documentId: string,
  time: number,
): Promise<void> {
  await transaction.run(`UPDATE documents SET ${UPDATED_AT_ASSIGNMENT} WHERE id = ?`, [
    time,
    documentId,
  ]);
}
