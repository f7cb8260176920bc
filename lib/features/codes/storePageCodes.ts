import type { Transaction } from '@/lib/database/database';
import type { Page } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { IdGenerator } from '@/lib/services/idGenerator';

import { hasSamePosition } from './codeBounds';
import { insertCode, listPageCodes, replaceCode } from './codeRows';
import type { DetectedCode, FoundCode } from './detectedCode';
import { hasSamePayload } from './payload';

/** Pairs codes with the same payload first, and then corrected reads of the same symbol. */
function matchStoredCodes(
  page: Page,
  foundCodes: readonly FoundCode[],
  storedCodes: readonly DetectedCode[],
): Map<DetectedCode, FoundCode> {
  const isSameSymbol = (first: FoundCode, second: FoundCode): boolean =>
    first.format === second.format &&
    (first.value === second.value ||
      hasSamePosition(first.bounds, second.bounds, getEditedSize(page)));
  const matches = new Map<DetectedCode, FoundCode>();
  const unmatchedCodes = new Set(foundCodes);
  for (const isMatch of [hasSamePayload, isSameSymbol]) {
    for (const storedCode of storedCodes.filter((code) => !matches.has(code))) {
      const foundCode = [...unmatchedCodes].find((code) => isMatch(code, storedCode));
      if (!foundCode) continue;
      matches.set(storedCode, foundCode);
      unmatchedCodes.delete(foundCode);
    }
  }
  return matches;
}

/**
 * Adds `foundCodes` to the page's codes, and returns the stored codes that were not found again. A
 * code that is found again keeps its id, and so stays on the watch.
 */
export async function mergePageCodes(
  transaction: Transaction,
  idGenerator: IdGenerator,
  page: Page,
  foundCodes: readonly FoundCode[],
): Promise<DetectedCode[]> {
  const storedCodes = await listPageCodes(transaction, page.id);
  const matches = matchStoredCodes(page, foundCodes, storedCodes);
  const matchedCodes = new Set(matches.values());
  const pageIds = { documentId: page.documentId, pageId: page.id };

  for (const [{ id }, foundCode] of matches) {
    await replaceCode(transaction, { id, ...pageIds, ...foundCode });
  }
  for (const foundCode of foundCodes.filter((code) => !matchedCodes.has(code))) {
    await insertCode(transaction, { id: idGenerator.createId(), ...pageIds, ...foundCode });
  }
  return storedCodes.filter((code) => !matches.has(code));
}

/** Replaces the page's codes: `mergePageCodes`, and deletes the codes that were not found again. */
export async function storePageCodes(
  transaction: Transaction,
  idGenerator: IdGenerator,
  page: Page,
  foundCodes: readonly FoundCode[],
): Promise<void> {
  for (const { id } of await mergePageCodes(transaction, idGenerator, page, foundCodes)) {
    await transaction.run('DELETE FROM codes WHERE id = ?', [id]);
  }
}
