import type { Transaction } from '@/lib/database/database';

import { listCodes, replaceCode } from './codeRows';
import type { DetectedCode } from './detectedCode';
import { encodeCode } from './encodeCode';
import type { ModuleMatrix } from './moduleMatrix';
import type { CodeContent } from './payload';

/** Returns `code.matrix`, and calls the encoder only if it is undefined. */
export async function getModuleMatrix(
  code: CodeContent & Pick<DetectedCode, 'matrix'>,
): Promise<ModuleMatrix | null> {
  return code.matrix === undefined ? encodeCode(code) : code.matrix;
}

/** Encodes the codes of `documentId` that an upgrade or a restore stored without a matrix. */
export async function storeMissingMatrices(
  transaction: Transaction,
  documentId: string,
): Promise<void> {
  for (const code of await listCodes(transaction, documentId)) {
    if (code.matrix !== undefined) continue;
    await replaceCode(transaction, { ...code, matrix: await encodeCode(code) });
  }
}
