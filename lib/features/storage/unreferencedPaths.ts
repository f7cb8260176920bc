import type { SqlReader } from '@/lib/database/database';

import { DERIVED_DIRECTORY } from './directories';

/**
 * Returns those of `paths` (source files and derived directories) that no document or draft refers
 * to. The result stays true only while the caller holds `storageMutex`.
 */
export async function selectUnreferencedPaths(
  reader: SqlReader,
  paths: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ path: string }>(
    `WITH input (input_path, page_id) AS (SELECT value, replace(value, ?, '') FROM json_each(?))
     SELECT DISTINCT input_path AS path FROM input
     WHERE NOT EXISTS (SELECT 1 FROM pages WHERE source_path = input_path)
       AND NOT EXISTS (SELECT 1 FROM documents WHERE original_path = input_path)
       AND NOT EXISTS (SELECT 1 FROM draft_files WHERE path = input_path)
       AND NOT EXISTS (SELECT 1 FROM draft_pages WHERE page_json ->> '$.sourcePath' = +input_path)
       AND NOT EXISTS (SELECT 1 FROM pages WHERE id = page_id)
       AND NOT EXISTS (SELECT 1 FROM draft_pages WHERE id = page_id)`,
    [`${DERIVED_DIRECTORY}/`, JSON.stringify(paths)],
  );
  return rows.map((row) => row.path);
}
