import type { Transaction } from '@/lib/database/database';
import type { Page } from '@/lib/features/pages/page';
import type { IdGenerator } from '@/lib/services/idGenerator';

import { insertCode, listPageCodes, replaceCode } from './codeRows';
import type { FoundCode } from './detectPageCodes';
import { hasSamePayload } from './payload';

/** Replaces the page's codes. A code that is found again keeps its id, and so stays on the watch. */
export async function storePageCodes(
  transaction: Transaction,
  idGenerator: IdGenerator,
  page: Page,
  foundCodes: readonly FoundCode[],
): Promise<void> {
  const storedCodes = await listPageCodes(transaction, page.id);

  for (const storedCode of storedCodes) {
    const foundCode = foundCodes.find((code) => hasSamePayload(code, storedCode));
    if (foundCode) await replaceCode(transaction, { ...storedCode, ...foundCode });
    else await transaction.run('DELETE FROM codes WHERE id = ?', [storedCode.id]);
  }

  for (const foundCode of foundCodes) {
    if (storedCodes.some((code) => hasSamePayload(code, foundCode))) continue;
    const ids = { id: idGenerator.createId(), documentId: page.documentId, pageId: page.id };
    await insertCode(transaction, { ...ids, ...foundCode });
  }
}
