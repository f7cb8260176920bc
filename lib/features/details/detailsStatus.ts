import type { SqlReader } from '@/lib/database/database';

import { MANUAL_FLAG_NAMES, type DocumentDetails } from './details';

const DETAIL_NAMES = ['date', 'amount', 'expiry'] as const;

/** The origin of a document's values, or the reason that it has none. */
export type DetailsStatus = 'reading' | 'read' | 'partlyRead' | 'failed' | 'notFound';

/** Returns null if no status applies, as when every value of `details` is manual. */
export async function getDetailsStatus(
  reader: SqlReader,
  documentId: string,
  details: DocumentDetails,
): Promise<DetailsStatus | null> {
  const [analysis] = await reader.query<{ isQueued: number; hasFailedPage: number }>(
    `SELECT EXISTS (SELECT 1 FROM unanalyzed_documents WHERE document_id = ?1) AS isQueued,
       EXISTS (SELECT 1 FROM pages WHERE document_id = ?1 AND ocr_status = 'failed') AS hasFailedPage`,
    [documentId],
  );
  const automaticNames = DETAIL_NAMES.filter((name) => !details[MANUAL_FLAG_NAMES[name]]);
  const readValueCount = automaticNames.filter((name) => details[name] !== null).length;
  const valueCount = DETAIL_NAMES.filter((name) => details[name] !== null).length;

  if (analysis?.isQueued && readValueCount < automaticNames.length) return 'reading';
  if (readValueCount > 0) return readValueCount === valueCount ? 'read' : 'partlyRead';
  if (automaticNames.length < DETAIL_NAMES.length) return null;
  return analysis?.hasFailedPage ? 'failed' : 'notFound';
}
