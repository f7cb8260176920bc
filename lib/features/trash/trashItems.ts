import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { PAGE_IMAGE_COLUMNS, parsePageRow, type PageImageRow } from '@/lib/features/pages/pageRows';
import { clamp } from '@/lib/foundation/math/clamp';

import { DAY_MS, RETENTION_DAY_COUNT } from './retention';

const ITEMS_PER_PAGE = 30;

/** The data of one card in Recently Deleted. */
export interface TrashItem extends Pick<LibraryDocument, 'id' | 'title' | 'pageCount'> {
  /** In 1..`RETENTION_DAY_COUNT`. */
  remainingDayCount: number;
  firstPage: PageImage;
}

export interface TrashItemPage {
  items: TrashItem[];
  totalCount: number;
  /** Null on the last page. */
  nextOffset: number | null;
}

interface ItemRow extends PageImageRow, Pick<TrashItem, 'title' | 'pageCount'> {
  documentId: string;
  remainingMs: number;
}

export async function getTrashCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ entryCount: number }>(
    'SELECT count(*) AS entryCount FROM trash_entries',
  );
  return row?.entryCount ?? 0;
}

export function listTrashedIds(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, 'SELECT document_id AS id FROM trash_entries');
}

/**
 * Lists up to `ITEMS_PER_PAGE` items of Recently Deleted from `offset`, the latest deletion first.
 */
export async function listTrashItems(reader: SqlReader, offset = 0): Promise<TrashItemPage> {
  const rows = await reader.query<ItemRow>(
    `WITH entries AS (
       SELECT trash_entries.row_id AS entryRowId, id AS documentId, title, page_count AS pageCount,
         remaining_ms AS remainingMs
       FROM trash_entries CROSS JOIN documents ON id = document_id
       ORDER BY entryRowId DESC LIMIT ? OFFSET ?)
     SELECT documentId, title, pageCount, remainingMs, ${PAGE_IMAGE_COLUMNS}
     FROM entries CROSS JOIN pages ON row_id =
       (SELECT row_id FROM pages WHERE document_id = documentId ORDER BY order_index LIMIT 1)
     ORDER BY entryRowId DESC`,
    [ITEMS_PER_PAGE, offset],
  );
  const items = rows.map(({ documentId, title, pageCount, remainingMs, ...page }) => ({
    id: documentId,
    title,
    pageCount,
    remainingDayCount: clamp(Math.ceil(remainingMs / DAY_MS), 1, RETENTION_DAY_COUNT),
    firstPage: parsePageRow(page),
  }));
  const totalCount = await getTrashCount(reader);
  const nextOffset = offset + ITEMS_PER_PAGE < totalCount ? offset + ITEMS_PER_PAGE : null;
  return { items, totalCount, nextOffset };
}
