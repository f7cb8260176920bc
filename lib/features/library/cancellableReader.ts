import type { SqlReader } from '@/lib/database/database';
import { throwIfCancelled } from '@/lib/foundation/errors/cancellation';

/** Once `signal` aborts, the reader starts no statement and rejects with `CancellationError`. */
export function createCancellableReader(reader: SqlReader, signal: AbortSignal): SqlReader {
  return {
    async query(sql, parameters) {
      throwIfCancelled(signal);
      return reader.query(sql, parameters);
    },
  };
}
