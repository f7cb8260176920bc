import type { SqlReader } from '@/lib/database/database';

export async function countWatchItems(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>('SELECT count(*) AS count FROM watch_items');
  return row?.count ?? 0;
}

export async function getWatchItemStatus(
  reader: SqlReader,
  documentId: string,
): Promise<WatchItemStatus | null> {
  const [row] = await reader.query<{ status: WatchItemStatus }>(
    'SELECT status FROM watch_items WHERE document_id = ?',
    [documentId],
  );
  return row?.status ?? null;
}

export type WatchItemStatus = 'pending' | 'sent' | 'failed';
