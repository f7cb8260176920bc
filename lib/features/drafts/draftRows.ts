import type { SqlReader, Transaction } from '@/lib/database/database';
import type { DocumentInfo } from '@/lib/features/documents/document';
import type { TextLayer } from '@/lib/features/pages/pageTextFields';

import type { Draft, DraftFile, DraftPage } from './draft';

type DraftRow = Pick<Draft, 'id' | 'documentId' | 'initialPagesKey' | 'createdAt'> & {
  infoJson: string | null;
};

async function readDraft(reader: SqlReader, { infoJson, ...columns }: DraftRow): Promise<Draft> {
  const files = await reader.query<DraftFile>(
    `SELECT id, name, path, source_type AS sourceType, page_count AS pageCount,
       imported_page_count AS importedPageCount
     FROM draft_files WHERE draft_id = ? ORDER BY row_id`,
    [columns.id],
  );
  const pageRows = await reader.query<{ pageJson: string }>(
    `SELECT page_json AS pageJson FROM draft_pages
     WHERE draft_id = ? AND order_index IS NOT NULL ORDER BY order_index, row_id`,
    [columns.id],
  );
  return {
    ...columns,
    info: infoJson === null ? null : (JSON.parse(infoJson) as DocumentInfo),
    files,
    pages: pageRows.map((row) => JSON.parse(row.pageJson) as DraftPage),
    deletions: [],
  };
}

/** Lists the stored drafts, oldest first. */
export async function listDrafts(reader: SqlReader): Promise<Draft[]> {
  const rows = await reader.query<DraftRow>(
    `SELECT id, document_id AS documentId, initial_pages_key AS initialPagesKey,
       info_json AS infoJson, created_at AS createdAt
     FROM drafts ORDER BY created_at`,
  );
  return Promise.all(rows.map((row) => readDraft(reader, row)));
}

/** Writes only the rows whose position or edits differ from the stored ones. */
async function upsertPages(transaction: Transaction, draft: Draft): Promise<void> {
  const entries = [
    ...draft.pages.map((page, orderIndex) => ({ page, orderIndex })),
    ...draft.deletions.flat().map(({ page }) => ({ page, orderIndex: null })),
  ];
  await transaction.run(
    `INSERT INTO draft_pages (id, draft_id, file_id, order_index, page_json)
     SELECT value ->> '$.page.id', ?, value ->> '$.page.origin.fileId', value ->> '$.orderIndex',
       value -> '$.page'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET order_index = excluded.order_index, page_json = excluded.page_json
     WHERE order_index IS NOT excluded.order_index OR page_json <> excluded.page_json`,
    [draft.id, JSON.stringify(entries)],
  );
}

/** Returns false if the draft already has a row. */
async function insertDraftRow(transaction: Transaction, draft: Draft): Promise<boolean> {
  // A discard that failed, or that still waits for its turn, leaves the document's previous draft.
  await transaction.run('DELETE FROM drafts WHERE document_id = ? AND id <> ?', [
    draft.documentId,
    draft.id,
  ]);
  const { changeCount } = await transaction.run(
    `INSERT INTO drafts (id, document_id, initial_pages_key, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [draft.id, draft.documentId, draft.initialPagesKey, draft.createdAt],
  );
  return changeCount > 0;
}

export async function writeDraftEdits(transaction: Transaction, draft: Draft): Promise<void> {
  await insertDraftRow(transaction, draft);
  await upsertPages(transaction, draft);
  await transaction.run('UPDATE drafts SET info_json = ? WHERE id = ?', [
    draft.info && JSON.stringify(draft.info),
    draft.id,
  ]);
}

export async function insertDraftFiles(
  transaction: Transaction,
  draft: Draft,
  files: readonly DraftFile[],
): Promise<void> {
  const isNewDraft = await insertDraftRow(transaction, draft);
  if (isNewDraft) await upsertPages(transaction, draft);
  for (const file of files) {
    await transaction.run(
      `INSERT INTO draft_files (id, draft_id, name, path, source_type, imported_page_count)
       VALUES (?, ?, ?, ?, ?, 0)`,
      [file.id, draft.id, file.name, file.path, file.sourceType],
    );
  }
}

/** Appends `page`, and records the page counts of `file` so that an interrupted import resumes. */
export async function insertImportedPage(
  transaction: Transaction,
  draftId: string,
  file: DraftFile,
  page: DraftPage,
  textLayer: TextLayer | null,
): Promise<void> {
  await transaction.run(
    `INSERT INTO draft_pages (id, draft_id, file_id, order_index, page_json, text_layer_json)
     SELECT ?, ?, ?, coalesce(max(order_index) + 1, 0), ?, ? FROM draft_pages WHERE draft_id = ?`,
    [
      page.id,
      draftId,
      file.id,
      JSON.stringify(page),
      textLayer && JSON.stringify(textLayer),
      draftId,
    ],
  );
  await transaction.run(
    'UPDATE draft_files SET page_count = ?, imported_page_count = ? WHERE id = ?',
    [file.pageCount, file.importedPageCount, file.id],
  );
}

export async function getTextLayer(reader: SqlReader, pageId: string): Promise<TextLayer | null> {
  const [row] = await reader.query<{ json: string | null }>(
    'SELECT text_layer_json AS json FROM draft_pages WHERE id = ?',
    [pageId],
  );
  return row?.json ? (JSON.parse(row.json) as TextLayer) : null;
}

export async function isDraftStored(reader: SqlReader, draftId: string): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM drafts WHERE id = ?', [draftId]);
  return rows.length > 0;
}

export async function deleteDraftRows(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.run('DELETE FROM drafts WHERE id = ?', [draftId]);
}

/** Also deletes the files' pages, and a new document's draft that has no file left. */
export async function deleteDraftFileRows(
  transaction: Transaction,
  fileIds: readonly string[],
): Promise<void> {
  await transaction.run('DELETE FROM draft_files WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(fileIds),
  ]);
  await transaction.run(
    'DELETE FROM drafts WHERE document_id IS NULL AND id NOT IN (SELECT draft_id FROM draft_files)',
  );
}
