import type { SqlReader, Transaction } from '@/lib/database/database';

import type {
  Draft,
  DraftFile,
  DraftInfo,
  DraftPage,
  PageContent,
  ImportFailure,
  SaveMode,
} from './draft';

type DraftRow = Pick<Draft, 'id' | 'documentId' | 'initialPagesKey' | 'createdAt'> & {
  infoJson: string | null;
  saveModeJson: string;
  failuresJson: string;
  isRecovered: number;
};

async function readDraft(reader: SqlReader, row: DraftRow): Promise<Draft> {
  const { infoJson, saveModeJson, failuresJson, isRecovered, ...columns } = row;
  const files = await reader.query<DraftFile>(
    `SELECT id, name, path, source_type AS sourceType, page_count AS pageCount,
       imported_page_count AS importedPageCount, incoming_uri AS incomingUri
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
    info: infoJson === null ? null : (JSON.parse(infoJson) as DraftInfo),
    saveMode: JSON.parse(saveModeJson) as SaveMode,
    isRecovered: isRecovered === 1,
    failures: JSON.parse(failuresJson) as ImportFailure[],
    files,
    pages: pageRows.map(({ pageJson }) => JSON.parse(pageJson) as DraftPage),
    deletions: [],
  };
}

/** Lists the stored drafts, oldest first. */
export async function listDrafts(reader: SqlReader): Promise<Draft[]> {
  const rows = await reader.query<DraftRow>(
    `SELECT id, document_id AS documentId, initial_pages_key AS initialPagesKey,
       info_json AS infoJson, save_mode_json AS saveModeJson, refusals_json AS failuresJson,
       is_recovered AS isRecovered, created_at AS createdAt
     FROM drafts ORDER BY created_at`,
  );
  return Promise.all(rows.map((row) => readDraft(reader, row)));
}

/** Writes the pages of `draft` whose index or edits differ from their rows. */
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

/**
 * Inserts and deletes rows to match `draft.files`. Only `storePageCounts` updates an existing row.
 */
async function writeFiles(transaction: Transaction, draft: Draft): Promise<void> {
  const parameters = [draft.id, JSON.stringify(draft.files)];
  await transaction.run(
    `DELETE FROM draft_files
     WHERE draft_id = ? AND id NOT IN (SELECT value ->> '$.id' FROM json_each(?))`,
    parameters,
  );
  await transaction.run(
    `INSERT INTO draft_files
       (id, draft_id, name, path, incoming_uri, source_type, imported_page_count)
     SELECT value ->> '$.id', ?, value ->> '$.name', value ->> '$.path', value ->> '$.incomingUri',
       value ->> '$.sourceType', 0
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO NOTHING`,
    parameters,
  );
}

/**
 * Makes the stored rows match `draft`, regardless of earlier failed writes. The draft of a new
 * document has no rows while it has no file.
 */
export async function writeDraft(transaction: Transaction, draft: Draft): Promise<void> {
  if (draft.documentId === null && draft.files.length === 0) {
    return deleteDraftRows(transaction, draft.id);
  }
  // An unfinished discard leaves the row of the document's previous draft.
  await transaction.run('DELETE FROM drafts WHERE document_id = ? AND id <> ?', [
    draft.documentId,
    draft.id,
  ]);
  await transaction.run(
    `INSERT INTO drafts (id, document_id, initial_pages_key, created_at, is_recovered, info_json,
       save_mode_json, refusals_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET info_json = excluded.info_json,
       save_mode_json = excluded.save_mode_json, refusals_json = excluded.refusals_json`,
    [
      draft.id,
      draft.documentId,
      draft.initialPagesKey,
      draft.createdAt,
      Number(draft.isRecovered),
      draft.info && JSON.stringify(draft.info),
      JSON.stringify(draft.saveMode),
      JSON.stringify(draft.failures),
    ],
  );
  await writeFiles(transaction, draft);
  await upsertPages(transaction, draft);
}

export async function storePageCounts(transaction: Transaction, file: DraftFile): Promise<void> {
  await transaction.run(
    'UPDATE draft_files SET page_count = ?, imported_page_count = ?, incoming_uri = NULL WHERE id = ?',
    [file.pageCount, file.importedPageCount, file.id],
  );
}

/** Appends `page`, and records the page counts of `file` so that an interrupted import resumes. */
export async function insertImportedPage(
  transaction: Transaction,
  draft: Draft,
  file: DraftFile,
  page: DraftPage,
  { textLayer, codes }: PageContent,
): Promise<void> {
  const fileRows = await transaction.query('SELECT 1 FROM draft_files WHERE id = ?', [file.id]);
  if (fileRows.length === 0) await writeDraft(transaction, draft);
  await transaction.run(
    `INSERT INTO draft_pages (id, draft_id, file_id, order_index, page_json, text_layer_json, codes_json)
     SELECT ?, ?, ?, coalesce(max(order_index) + 1, 0), ?, ?, ? FROM draft_pages WHERE draft_id = ?`,
    [
      page.id,
      draft.id,
      file.id,
      JSON.stringify(page),
      textLayer && JSON.stringify(textLayer),
      JSON.stringify(codes),
      draft.id,
    ],
  );
  await storePageCounts(transaction, file);
}

export async function getPageContent(reader: SqlReader, pageId: string): Promise<PageContent> {
  const [row] = await reader.query<{ textLayerJson: string | null; codesJson: string }>(
    'SELECT text_layer_json AS textLayerJson, codes_json AS codesJson FROM draft_pages WHERE id = ?',
    [pageId],
  );
  return {
    textLayer: JSON.parse(row?.textLayerJson ?? 'null') as PageContent['textLayer'],
    codes: JSON.parse(row?.codesJson ?? '[]') as PageContent['codes'],
  };
}

export async function isDraftStored(reader: SqlReader, draftId: string): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM drafts WHERE id = ?', [draftId]);
  return rows.length > 0;
}

export async function deleteDraftRows(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.run('DELETE FROM drafts WHERE id = ?', [draftId]);
}

/**
 * True if `documentId` has a row. That includes Recently Deleted, whose drafts are kept for a
 * restore.
 */
export async function hasDocumentRow(reader: SqlReader, documentId: string): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM documents WHERE id = ?', [documentId]);
  return rows.length > 0;
}
