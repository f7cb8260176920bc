import type { SqlReader } from '@/lib/database/database';
import type { PageImage } from '@/lib/features/pages/page';
import { parsePageRow, type PageImageRow } from '@/lib/features/pages/pageRows';

import { getDisplayStatus, type DisplayStatus } from './itemStatus';
import type { WatchItem } from './watchItem';
import { getWatchItem, ITEM_COLUMNS, parseItemRow, type WatchItemRow } from './watchItemRows';

export interface WatchItemSummary extends WatchItem {
  title: string;
  firstPage: PageImage;
}

export async function countWatchItems(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>('SELECT count(*) AS count FROM watch_items');
  return row?.count ?? 0;
}

export async function getWatchItemStatus(
  reader: SqlReader,
  documentId: string,
): Promise<DisplayStatus | null> {
  const item = await getWatchItem(reader, documentId);
  return item && getDisplayStatus(item);
}

/** Lists the failed items first, then the pinned ones, and otherwise the latest added. */
export async function listWatchItemSummaries(reader: SqlReader): Promise<WatchItemSummary[]> {
  const rows = await reader.query<WatchItemRow & { title: string; firstPageJson: string }>(
    `SELECT ${ITEM_COLUMNS}, title,
       (SELECT json_object(
          'id', id, 'sourcePath', source_path, 'sourceWidth', source_width,
          'sourceHeight', source_height, 'rotation', rotation, 'cornersJson', corners_json,
          'filter', filter_name, 'isRotationManual', is_rotation_manual
        ) FROM pages WHERE document_id = documents.id ORDER BY order_index LIMIT 1
       ) AS firstPageJson
     FROM watch_items JOIN documents ON documents.id = watch_items.document_id
     ORDER BY status = 'failed' DESC, is_pinned DESC, watch_items.rowid DESC`,
  );
  return rows.map(({ title, firstPageJson, ...itemRow }) => ({
    ...parseItemRow(itemRow),
    title,
    firstPage: parsePageRow(JSON.parse(firstPageJson) as PageImageRow),
  }));
}
