import { DamagedEntryError } from '@/lib/foundation/zip/zipErrors';
import { logError, type Logger } from '@/lib/services/logger';

import type { DocumentRecord } from './backupFormat';

/** A part of the library that an export or a restore skipped. */
export type Omission =
  | { type: 'categories' }
  | { type: 'unidentifiedDocuments'; count: number }
  | { type: 'document' | 'original'; title: string }
  | { type: 'images' | 'text'; title: string; pageNumbers: number[] };

/** Logs a `DamagedEntryError` of `operation` and resolves with null. Other errors are rethrown. */
export async function skipDamagedEntry<Result>(
  logger: Logger,
  operation: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof DamagedEntryError)) throw error;
    logError(logger, 'readBackupEntry', error);
    return null;
  }
}

/** Lists the page images and the original of `record` whose path is in `missingPaths`. */
export function listFileOmissions(
  { title, originalPath, pages }: DocumentRecord,
  missingPaths: ReadonlySet<string>,
): Omission[] {
  const omissions: Omission[] = [];
  const pageNumbers = pages.flatMap((page, index) =>
    missingPaths.has(page.sourcePath) ? [index + 1] : [],
  );
  if (pageNumbers.length > 0) omissions.push({ type: 'images', title, pageNumbers });

  // An imported image is both the original and a page's source.
  const hasSeparateOriginal =
    originalPath !== null && pages.every((page) => page.sourcePath !== originalPath);
  if (hasSeparateOriginal && missingPaths.has(originalPath))
    omissions.push({ type: 'original', title });
  return omissions;
}

export function listTextOmissions({ title }: DocumentRecord, pageNumbers: number[]): Omission[] {
  return pageNumbers.length > 0 ? [{ type: 'text', title, pageNumbers }] : [];
}
