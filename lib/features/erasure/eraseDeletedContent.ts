import type { Database, SqlReader } from '@/lib/database/database';
import { rebuildSearchIndex } from '@/lib/features/search/rebuildSearchIndex';
import type { ShouldContinue } from '@/lib/foundation/async/backgroundLoop';

/** Returns the number of deletions that triggers have recorded since the last erasure. */
export async function getErasureRequestCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ requestCount: number }>(
    'SELECT request_count AS requestCount FROM erasure_requests',
  );
  return row?.requestCount ?? 0;
}

/**
 * Removes every byte of deleted rows from the search index, the database file and its log. The
 * requests are cleared last, so they persist after a kill, a failure or a false `shouldContinue`.
 */
export async function eraseDeletedContent(
  database: Database,
  shouldContinue: ShouldContinue,
): Promise<void> {
  const requestCount = await getErasureRequestCount(database);
  if (requestCount === 0) return;
  if (!(await rebuildSearchIndex(database, shouldContinue)) || !(await shouldContinue())) return;
  await database.vacuum();
  await database.truncateLog();
  // A deletion that was committed meanwhile keeps its request.
  await database.runTransaction((transaction) =>
    transaction.run('UPDATE erasure_requests SET request_count = request_count - ?', [
      requestCount,
    ]),
  );
}
