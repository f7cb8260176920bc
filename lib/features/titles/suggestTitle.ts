import type { SqlReader } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import { describeCode } from '@/lib/features/codes/describeCode';
import { getDocument } from '@/lib/features/documents/documentRows';
import { getBoardingPassTitle } from '@/lib/i18n/codes';

import { findHeading } from './findHeading';

/** Suggests a title from the document's first boarding pass, or else from its heading. */
export async function suggestTitle(reader: SqlReader, documentId: string): Promise<string | null> {
  const document = await getDocument(reader, documentId);
  if (!document) return null;

  for (const code of await listCodes(reader, documentId)) {
    const description = describeCode(code, document.createdAt);
    if (description.kind === 'boardingPass') return getBoardingPassTitle(description);
  }

  const [page] = await reader.query<{ text: string }>(
    `SELECT ocr_text AS text FROM pages WHERE document_id = ? AND ocr_text <> ''
     ORDER BY order_index LIMIT 1`,
    [documentId],
  );
  return page ? findHeading(page.text) : null;
}
