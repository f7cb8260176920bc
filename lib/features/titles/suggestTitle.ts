import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { listCodes } from '@/lib/features/codes/codeRows';
import { describeCode } from '@/lib/features/codes/describeCode';
import { MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import { getDocument } from '@/lib/features/documents/documentRows';
import { getPage, listWalletPasses } from '@/lib/features/pages/pageRows';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { getBoardingPassTitle } from '@/lib/i18n/codes';
import { formatWalletPassTitle } from '@/lib/i18n/titles';

import { findPageTitle } from './findPageTitle';

async function findPassTitle(reader: SqlReader, documentId: string): Promise<string | null> {
  const [walletPage] = await listWalletPasses(reader, documentId);
  if (walletPage) return formatWalletPassTitle(walletPage.pass);

  const document = await getDocument(reader, documentId);
  for (const code of await listCodes(reader, documentId)) {
    const description = describeCode(code, document?.createdAt);
    if (description.kind === 'boardingPass') return getBoardingPassTitle(description);
  }
  return null;
}

async function findTextTitle(reader: SqlReader, documentId: string): Promise<string | null> {
  const [pageId] = await queryIds(
    reader,
    `SELECT id FROM pages WHERE document_id = ? AND ocr_text <> '' ORDER BY order_index LIMIT 1`,
    [documentId],
  );
  const page = pageId === undefined ? null : await getPage(reader, pageId);
  return page && findPageTitle(page);
}

/**
 * Returns a title from the first pass of `documentId`, or else from its first page with text, or
 * null.
 */
export async function suggestTitle(reader: SqlReader, documentId: string): Promise<string | null> {
  const title =
    (await findPassTitle(reader, documentId)) ?? (await findTextTitle(reader, documentId));
  return truncateText(normalizeLine(title ?? ''), MAX_TITLE_LENGTH) || null;
}

export async function storeSuggestedTitle(
  transaction: Transaction,
  documentId: string,
): Promise<void> {
  await transaction.run('UPDATE documents SET suggested_title = ? WHERE id = ?', [
    await suggestTitle(transaction, documentId),
    documentId,
  ]);
}
