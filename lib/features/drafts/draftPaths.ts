import type { SqlReader } from '@/lib/database/database';
import { listPagePaths } from '@/lib/features/pages/pageFiles';

/** Lists the source files and derived directories that any stored draft refers to. */
export async function listDraftPaths(reader: SqlReader): Promise<string[]> {
  const files = await reader.query<{ path: string }>('SELECT path FROM draft_files');
  const pages = await reader.query<{ id: string; sourcePath: string }>(
    `SELECT id, page_json ->> '$.sourcePath' AS sourcePath FROM draft_pages`,
  );
  return [...files.map((file) => file.path), ...pages.flatMap(listPagePaths)];
}
