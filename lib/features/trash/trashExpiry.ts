import { queryIds } from '@/lib/database/queryIds';
import {
  deleteRecordedFiles,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import { commitDeletion } from '@/lib/features/storage/reclaimSpace';
import { createBackgroundLoop, type BackgroundLoop } from '@/lib/foundation/async/backgroundLoop';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { DAY_MS } from './retention';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

// A clock change is indistinguishable from elapsed time, so one update counts at most this
// duration. The limit applies in both directions, so a clock change and its correction cancel out.
const MAX_STEP_MS = 7 * DAY_MS;

const ELAPSED_MS = `max(-${MAX_STEP_MS}, min(?1 - checked_at, ${MAX_STEP_MS}))`;

/**
 * An entry's `remaining_ms` at the time `?1`. A value above `DAY_MS` drops to no less than
 * `DAY_MS`.
 */
const REMAINING_MS = `max(remaining_ms - ${ELAPSED_MS}, iif(remaining_ms > ${DAY_MS}, ${DAY_MS}, 0))`;

const SELECT_EXPIRED_IDS = `SELECT document_id AS id FROM trash_entries WHERE ${REMAINING_MS} = 0`;

async function deleteExpiredDocuments(
  dependencies: DeletionDependencies,
  time: number,
): Promise<void> {
  if ((await queryIds(dependencies.database, SELECT_EXPIRED_IDS, [time])).length === 0) return;
  // The transaction selects again, because a document can have been restored meanwhile.
  const documentIds = await commitDeletion(dependencies, (transaction) =>
    queryIds(
      transaction,
      `DELETE FROM documents WHERE id IN (${SELECT_EXPIRED_IDS}) RETURNING id`,
      [time],
    ),
  );
  dependencies.events.emit('documentsChanged', { documentIds });
  await deleteRecordedFiles(dependencies);
}

async function updateRemainingTimes(
  { database, events }: Dependencies<'database' | 'events'>,
  time: number,
): Promise<void> {
  if ((await database.query('SELECT 1 FROM trash_entries LIMIT 1')).length === 0) return;
  await database.runTransaction((transaction) =>
    transaction.run(`UPDATE trash_entries SET remaining_ms = ${REMAINING_MS}, checked_at = ?1`, [
      time,
    ]),
  );
  events.emit('trashTimesChanged');
}

/**
 * Expires Recently Deleted at start, on each return to the foreground, and every
 * `CHECK_INTERVAL_MS`.
 */
export function createTrashExpiry(
  dependencies: DeletionDependencies & Dependencies<'appLifecycle' | 'clock'>,
): BackgroundLoop {
  const { appLifecycle, clock } = dependencies;
  let cancelTimer = (): void => {};

  const loop: BackgroundLoop = createBackgroundLoop(dependencies, 'expireTrash', async () => {
    cancelTimer();
    cancelTimer = clock.schedule(loop.requestPass, CHECK_INTERVAL_MS);
    const time = clock.getTime();
    // The deletion runs first, because it frees the storage that the update needs.
    await deleteExpiredDocuments(dependencies, time);
    await updateRemainingTimes(dependencies, time);
  });
  appLifecycle.subscribe((state) => {
    if (state === 'active') loop.requestPass();
  });

  return {
    ...loop,
    async stop() {
      await loop.stop();
      cancelTimer();
    },
  };
}
