import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { getDetails } from '@/lib/features/details/detailRows';
import { applyReadValues, type DocumentDetails } from '@/lib/features/details/details';
import { getDocument } from '@/lib/features/documents/documentRows';
import { getPage, listWalletPasses } from '@/lib/features/pages/pageRows';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import { extractValues, selectReadPages } from './extractValues';
import type { PageText } from './parsedPage';

async function listReadPages(reader: SqlReader, documentId: string): Promise<PageText[]> {
  const pageIds = await queryIds(
    reader,
    'SELECT id FROM pages WHERE document_id = ? ORDER BY order_index',
    [documentId],
  );
  const pages = await Promise.all(selectReadPages(pageIds).map((id) => getPage(reader, id)));
  return pages.flatMap((page) => {
    // A Wallet pass has structured values, and its page also contains the issuer's terms.
    if (!page || page.walletPass) return [];
    // If the user rotated the page away from upright, its bounds do not yield the text's rows.
    const isUpright = (page.uprightRotation ?? page.rotation) === page.rotation;
    return isUpright ? page : { ...page, lines: [] };
  });
}

/** Returns the stored details of `documentId`, with each non-manual value extracted again. */
export async function extractDetails(
  reader: SqlReader,
  documentId: string,
  regionCode: string | null,
): Promise<DocumentDetails | null> {
  const document = await getDocument(reader, documentId);
  const details = await getDetails(reader, documentId);
  if (!document || !details) return null;

  const values = extractValues(await listReadPages(reader, documentId), {
    regionCode,
    referenceDate: getLocalDate(document.createdAt),
    manualDate: details.isDateManual ? details.date : null,
  });
  const [walletPage] = await listWalletPasses(reader, documentId);
  const walletPass = walletPage?.pass;
  // A ticket's expiry only determines when Wallet hides it.
  const isTicket = walletPass?.style === 'boardingPass' || walletPass?.style === 'eventTicket';
  const expiryDate = isTicket ? null : walletPass?.expiryDate;
  const readValues = {
    date: walletPass?.date ?? values.date,
    amount: values.amount,
    expiry: expiryDate ? { date: expiryDate, wording: null } : values.expiry,
  };
  return applyReadValues(details, readValues);
}
