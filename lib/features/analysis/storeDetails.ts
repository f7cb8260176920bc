import type { SqlReader, Transaction } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { getDetails, writeDetails } from '@/lib/features/details/detailRows';
import { applyReadValues } from '@/lib/features/details/details';
import { getDocument } from '@/lib/features/documents/documentRows';
import { extractValues, selectReadPages } from '@/lib/features/extraction/extractValues';
import type { PageText } from '@/lib/features/extraction/parsedPage';
import { getPage, listWalletPasses } from '@/lib/features/pages/pageRows';
import { getLocalDate } from '@/lib/foundation/values/calendarDate';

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

/** Reads the date, amount and expiry of `documentId`, and stores those that are not manual. */
export async function storeDetails(
  transaction: Transaction,
  documentId: string,
  regionCode: string | null,
): Promise<void> {
  const document = await getDocument(transaction, documentId);
  const details = await getDetails(transaction, documentId);
  if (!document || !details) return;

  const values = extractValues(await listReadPages(transaction, documentId), {
    regionCode,
    referenceDate: getLocalDate(document.createdAt),
    manualDate: details.isDateManual ? details.date : null,
  });
  const [walletPage] = await listWalletPasses(transaction, documentId);
  const walletPass = walletPage?.pass;
  // A ticket's expiry only determines when Wallet hides it.
  const isTicket = walletPass?.style === 'boardingPass' || walletPass?.style === 'eventTicket';
  const expiryDate = isTicket ? null : walletPass?.expiryDate;
  const readValues = {
    date: walletPass?.date ?? values.date,
    amount: values.amount,
    expiry: expiryDate ? { date: expiryDate, wording: null } : values.expiry,
  };
  await writeDetails(transaction, documentId, applyReadValues(details, readValues));
}
