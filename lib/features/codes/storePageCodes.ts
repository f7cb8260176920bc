import type { Transaction } from '@/lib/database/database';
import type { Page } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { IdGenerator } from '@/lib/services/idGenerator';

import { hasSamePosition } from './codeBounds';
import { insertCode, listPageCodes, replaceCode } from './codeRows';
import type { DetectedCode, FoundCode } from './detectedCode';
import { hasSamePayload, isSameCode } from './payload';

/** Pairs `storedCodes` with `foundCodes` by payload first, then by symbology and position. */
function matchStoredCodes(
  page: Page,
  foundCodes: readonly FoundCode[],
  storedCodes: readonly DetectedCode[],
): Map<DetectedCode, FoundCode> {
  const isSameSymbol = (foundCode: FoundCode, storedCode: DetectedCode): boolean =>
    isSameCode(foundCode, storedCode) ||
    (storedCode.origin === 'detected' &&
      foundCode.format === storedCode.format &&
      hasSamePosition(foundCode.bounds, storedCode.bounds, getEditedSize(page)));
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
 * Adds `foundCodes` to the codes of `page`, and returns the detected codes that were not found
 * again. A code that is found again keeps its id, which watch items reference. A typed or imported
 * one takes only its bounds from the detector.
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
  const createCode = (id: string, foundCode: FoundCode): DetectedCode => ({
    id,
    documentId: page.documentId,
    pageId: page.id,
    origin: 'detected',
    ...foundCode,
  });

  for (const [storedCode, foundCode] of matches) {
    const code =
      storedCode.origin === 'detected'
        ? createCode(storedCode.id, foundCode)
        : { ...storedCode, bounds: foundCode.bounds };
    await replaceCode(transaction, code);
  }
  for (const foundCode of foundCodes.filter((code) => !matchedCodes.has(code))) {
    await insertCode(transaction, createCode(idGenerator.createId(), foundCode));
  }
  return storedCodes.filter((code) => code.origin === 'detected' && !matches.has(code));
}

/** Calls `mergePageCodes`, and deletes the detected codes that are not among `foundCodes`. */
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
