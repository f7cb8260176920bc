import type { SqlReader } from '@/lib/database/database';

/** Lists the source files and derived directories that a draft or a waiting share refers to. */
export async function listDraftPaths(_reader: SqlReader): Promise<string[]> {
  return [];
}
