import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow, type ColumnValues } from '@/lib/database/rowWrites';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError, type Logger } from '@/lib/services/logger';

// Every rowid on a damaged database page fails. After this many consecutive failures, the rest of
// the table is treated as unreadable.
const MAX_CONSECUTIVE_FAILURE_COUNT = 2000;

/**
 * Throws `SyntaxError` if a JSON value in `columns` is truncated, as by a zeroed last overflow
 * page.
 */
function assertValidJson(columns: ColumnValues): void {
  for (const [name, value] of Object.entries(columns)) {
    if (name.endsWith('_json') && value !== null) JSON.parse(String(value));
  }
}

/**
 * Copies each readable row of `tableName` from `source` to `transaction`. It seeks by rowid, so it
 * uses no index and continues after a damaged database page. Returns false if a row was skipped.
 */
export async function copyReadableRows(
  source: SqlReader,
  transaction: Transaction,
  tableName: string,
  logger: Logger,
): Promise<boolean> {
  try {
    // Without the table's schema, every rowid would fail.
    await source.query(`SELECT * FROM ${tableName} LIMIT 0`);
  } catch (error) {
    logError(logger, 'readTableSchema', error);
    return false;
  }

  let nextRowId = 0;
  let consecutiveFailureCount = 0;
  let isComplete = true;

  while (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
    try {
      const [row] = await source.query<ColumnValues & { sourceRowId: number }>(
        `SELECT rowid AS sourceRowId, * FROM ${tableName} WHERE rowid >= ? ORDER BY rowid LIMIT 1`,
        [nextRowId],
      );
      if (!row) break;
      const { sourceRowId, ...columns } = row;
      nextRowId = Math.max(nextRowId, sourceRowId);
      assertValidJson(columns);
      await insertRow(transaction, tableName, columns);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      if (isComplete) logError(logger, 'copyReadableRows', error);
      isComplete = false;
      consecutiveFailureCount++;
    }
    nextRowId++;
  }
  return isComplete;
}
