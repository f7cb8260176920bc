import type { SqlReader } from '@/lib/database/database';

import { parseWebUrl } from './parseWebUrl';

/** Lists the distinct http(s) targets of the PDF link annotations of `pageId`. */
export async function listAnnotationUrls(reader: SqlReader, pageId: string): Promise<string[]> {
  const rows = await reader.query<{ url: string }>(
    `SELECT value ->> 'url' AS url FROM pages, json_each(link_annotations_json)
     WHERE pages.id = ? ORDER BY key`,
    [pageId],
  );
  return [...new Set(rows.flatMap(({ url }) => parseWebUrl(url) ?? []))];
}
