import type { Transaction } from '@/lib/database/database';
import { queryAsJson } from '@/lib/database/queryAsJson';
import { updateRow } from '@/lib/database/rowWrites';
import { listPageCodes } from '@/lib/features/codes/codeRows';
import { listCodeSearchTerms } from '@/lib/features/codes/codeSearchTerms';

import { listDehyphenatedTokens } from './hyphenation';
import { listNumberTokens } from './phraseMatches';
import { listTokenValues, type Token } from './tokens';
import { addWords } from './vocabulary';

export const SEARCH_TABLE_NAMES = ['search_text', 'search_titles'] as const;

// A private-use character. No query token can equal it, so no phrase matches across two fields.
const FIELD_SEPARATOR = '\ue000';

interface IndexRow {
  documentRowId: number;
  fields: readonly string[];
}

function listDistinctValues(tokens: readonly Token[]): string[] {
  return [...new Set(tokens.map(({ value }) => value))];
}

/** Returns the index row of `fields` as `tokens`. `wordLists` omits the derived number tokens. */
function tokenizeFields(fields: readonly string[]): { tokens: string; wordLists: string[][] } {
  const wordLists = [
    ...fields.map(listTokenValues),
    listDistinctValues(fields.flatMap(listDehyphenatedTokens)),
  ];
  const tokens = [...wordLists, listDistinctValues(fields.flatMap(listNumberTokens))]
    .filter((values) => values.length > 0)
    .map((values) => values.join(' '))
    .join(` ${FIELD_SEPARATOR} `);
  return { tokens, wordLists };
}

/** Upserts `rows`, skipping unchanged ones. `rowIdSql` computes the rowid from `documentRowId`. */
async function writeIndexRows(
  transaction: Transaction,
  tableName: (typeof SEARCH_TABLE_NAMES)[number],
  rowIdSql: string,
  rows: readonly IndexRow[],
): Promise<void> {
  const tokenizedRows = rows.map(({ documentRowId, fields }) => ({
    documentRowId,
    ...tokenizeFields(fields),
  }));
  await addWords(
    transaction,
    tokenizedRows.flatMap(({ wordLists }) => wordLists),
  );
  await transaction.run(
    `WITH input AS (
       SELECT value ->> 'documentRowId' AS documentRowId, value ->> 'tokens' AS newTokens
       FROM json_each(?))
     INSERT OR REPLACE INTO ${tableName} (rowid, tokens)
     SELECT ${rowIdSql}, newTokens FROM input
     WHERE newTokens <> coalesce((SELECT tokens FROM ${tableName} WHERE rowid = ${rowIdSql}), '')`,
    [JSON.stringify(tokenizedRows, ['documentRowId', 'tokens'])],
  );
}

/** Indexes the title and notes of each of `documentIds`. */
export async function indexDocumentsInfo(
  transaction: Transaction,
  documentIds: readonly string[],
): Promise<void> {
  const documents = await queryAsJson<{ documentRowId: number; title: string; notes: string }>(
    transaction,
    ['documentRowId', 'title', 'notes'],
    `SELECT row_id AS documentRowId, title, notes FROM documents
     WHERE id IN (SELECT value FROM json_each(?)) ORDER BY row_id`,
    [JSON.stringify(documentIds)],
  );
  const titleRows = documents.map(({ documentRowId, title }) => ({
    documentRowId,
    fields: [title],
  }));
  const infoRows = documents.map(({ documentRowId, title, notes }) => ({
    documentRowId,
    fields: [title, notes],
  }));
  await writeIndexRows(transaction, 'search_titles', 'documentRowId', titleRows);
  await writeIndexRows(transaction, 'search_text', 'documentRowId << 32', infoRows);
}

/** Must be called after inserting `documentId` or changing its title or notes. */
export function indexDocumentInfo(transaction: Transaction, documentId: string): Promise<void> {
  return indexDocumentsInfo(transaction, [documentId]);
}

/** Must be called after inserting or renaming `categoryId`. Its documents need no reindexing. */
export async function indexCategory(transaction: Transaction, categoryId: string): Promise<void> {
  const [category] = await transaction.query<{ name: string }>(
    'SELECT name FROM categories WHERE id = ?',
    [categoryId],
  );
  if (!category) return;
  const { tokens, wordLists } = tokenizeFields([category.name]);
  await addWords(transaction, wordLists);
  await updateRow(transaction, 'categories', { id: categoryId, search_tokens: tokens });
}

/** Must be called after changing the text or codes of `pageId`. Triggers handle deletions. */
export async function indexPage(transaction: Transaction, pageId: string): Promise<void> {
  const [page] = await transaction.query<{
    documentRowId: number;
    rowId: number;
    text: string;
    alternateText: string;
  }>(
    `SELECT documents.row_id AS documentRowId, pages.row_id AS rowId, ocr_text AS text,
       alternate_text AS alternateText
     FROM pages JOIN documents ON documents.id = document_id WHERE pages.id = ?`,
    [pageId],
  );
  if (!page) return;
  const codes = await listPageCodes(transaction, pageId);
  const fields = [page.text, page.alternateText, ...codes.flatMap(listCodeSearchTerms)];
  await writeIndexRows(transaction, 'search_text', `(documentRowId << 32) + ${page.rowId}`, [
    { documentRowId: page.documentRowId, fields },
  ]);
}

/** Must be called before changing the `document_id` of `pageIds`, which is part of their rowid. */
export async function moveIndexedPages(
  transaction: Transaction,
  pageIds: readonly string[],
  toDocumentId: string,
): Promise<void> {
  await transaction.run(
    `UPDATE search_text
     SET rowid = (SELECT row_id << 32 FROM documents WHERE id = ?2) + (rowid & 0xffffffff)
     WHERE rowid IN (
       SELECT (documents.row_id << 32) + pages.row_id
       FROM pages JOIN documents ON documents.id = document_id
       WHERE pages.id IN (SELECT value FROM json_each(?1)))`,
    [JSON.stringify(pageIds), toDocumentId],
  );
}
