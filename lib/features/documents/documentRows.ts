import type { SqlReader, Transaction } from '@/lib/database/database';
import { foldText } from '@/lib/features/search/foldText';

import type { LibraryDocument } from './document';

type BooleanField = 'hasDefaultTitle' | 'isFavorite' | 'isEdited';
type DocumentRow = Omit<LibraryDocument, BooleanField> & Record<BooleanField, number>;

export function getTitleSortKey(title: string): string {
  return foldText(title);
}

export async function getDocument(
  reader: SqlReader,
  documentId: string,
): Promise<LibraryDocument | null> {
  const [row] = await reader.query<DocumentRow>(
    `SELECT id, title, has_default_title AS hasDefaultTitle, category_id AS categoryId, notes,
       is_favorite AS isFavorite, page_count AS pageCount, source_type AS sourceType,
       original_path AS originalPath, is_edited AS isEdited, created_at AS createdAt,
       updated_at AS updatedAt, last_opened_at AS lastOpenedAt
     FROM documents WHERE id = ?`,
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

export async function insertDocument(
  transaction: Transaction,
  document: LibraryDocument,
): Promise<void> {
  await transaction.run(
    `INSERT INTO documents (
       id, title, title_sort_key, has_default_title, category_id, notes, is_favorite, page_count,
       source_type, original_path, is_edited, created_at, updated_at, last_opened_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      document.id,
      document.title,
      getTitleSortKey(document.title),
      Number(document.hasDefaultTitle),
      document.categoryId,
      document.notes,
      Number(document.isFavorite),
      document.pageCount,
      document.sourceType,
      document.originalPath,
      Number(document.isEdited),
      document.createdAt,
      document.updatedAt,
      document.lastOpenedAt,
    ],
  );
}
