import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import {
  DETAIL_VALUE_COLUMNS,
  parseDetailValues,
  type DetailValueRow,
} from '@/lib/features/details/detailRows';
import type { DetailValues } from '@/lib/features/details/details';

export interface TitleSuggestion extends Pick<DetailValues, 'date' | 'amount'> {
  documentId: string;
  title: string;
  createdAt: number;
}

export interface SuggestionSummary {
  suggestionCount: number;
  /** True if a document that can get a suggestion is still queued for analysis. */
  hasPendingDocuments: boolean;
}

export interface StoredSuggestion {
  title: string | null;
  isDismissed: boolean;
}

const ACCEPTS_SUGGESTION =
  'has_default_title = 1 AND is_suggestion_dismissed = 0 AND deleted_at IS NULL';
// The condition of the index `documents_with_suggestion`.
const SUGGESTED_DOCUMENTS = `documents INDEXED BY documents_with_suggestion
  WHERE ${ACCEPTS_SUGGESTION} AND suggested_title IS NOT NULL`;
const PENDING_DOCUMENTS = `unanalyzed_documents CROSS JOIN documents ON id = document_id
  WHERE ${ACCEPTS_SUGGESTION}`;

export async function getSuggestionSummary(reader: SqlReader): Promise<SuggestionSummary> {
  const [row] = await reader.query<Record<keyof SuggestionSummary, number>>(
    `SELECT (SELECT count(*) FROM ${SUGGESTED_DOCUMENTS}) AS suggestionCount,
       EXISTS (SELECT 1 FROM ${PENDING_DOCUMENTS}) AS hasPendingDocuments`,
  );
  return {
    suggestionCount: row?.suggestionCount ?? 0,
    hasPendingDocuments: row?.hasPendingDocuments === 1,
  };
}

/** Lists the newest import first, and the documents of one import in their order. */
export async function listSuggestions(reader: SqlReader): Promise<TitleSuggestion[]> {
  const rows = await reader.query<DetailValueRow & Omit<TitleSuggestion, 'date' | 'amount'>>(
    `SELECT id AS documentId, suggested_title AS title, created_at AS createdAt,
       ${DETAIL_VALUE_COLUMNS}
     FROM ${SUGGESTED_DOCUMENTS} ORDER BY created_at DESC, row_id`,
  );
  return rows.map((row) => {
    const { date, amount } = parseDetailValues(row);
    const { documentId, title, createdAt } = row;
    return { documentId, title, createdAt, date, amount };
  });
}

/** Lists the documents that have a suggestion, and those that can still get one. */
export function listBannerDocumentIds(reader: SqlReader): Promise<string[]> {
  return queryIds(
    reader,
    `SELECT id FROM ${SUGGESTED_DOCUMENTS} UNION SELECT id FROM ${PENDING_DOCUMENTS}`,
  );
}

export async function getStoredSuggestion(
  reader: SqlReader,
  documentId: string,
): Promise<StoredSuggestion> {
  const [row] = await reader.query<{ title: string | null; isDismissed: number }>(
    `SELECT suggested_title AS title, is_suggestion_dismissed AS isDismissed
     FROM documents WHERE id = ?`,
    [documentId],
  );
  return { title: row?.title ?? null, isDismissed: row?.isDismissed === 1 };
}

export async function setSuggestionsDismissed(
  transaction: Transaction,
  documentIds: readonly string[],
  isDismissed: boolean,
): Promise<void> {
  await transaction.run(
    `UPDATE documents SET is_suggestion_dismissed = ?
     WHERE id IN (SELECT value FROM json_each(?))`,
    [Number(isDismissed), JSON.stringify(documentIds)],
  );
}
