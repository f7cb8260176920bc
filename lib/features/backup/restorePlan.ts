import type { SqlReader } from '@/lib/database/database';

import type { ArchivedDocument } from './backupArchive';
import { listCopies, type DocumentCopy } from './documentCopies';

export type ConflictResolution = 'keepBoth' | 'keepMine' | 'useBackup';

/** How one archived document relates to the library. */
export interface DocumentPlan {
  document: ArchivedDocument;
  /** A copy with the same pages, title, notes and manual details. It can be in Recently Deleted. */
  identicalCopy: DocumentCopy | undefined;
  /** The copy in the Library that differs, if the Library has no identical one. */
  conflictingCopy: DocumentCopy | undefined;
}

/** True if executing `plan` with `resolution` puts the archived document into the Library. */
export function willRestoreDocument(plan: DocumentPlan, resolution: ConflictResolution): boolean {
  if (plan.conflictingCopy) return resolution !== 'keepMine';
  return plan.identicalCopy?.isInTrash ?? true;
}

function findIdenticalCopy(copies: readonly DocumentCopy[]): DocumentCopy | undefined {
  const identicalCopies = copies.filter((copy) => copy.differences.length === 0);
  return identicalCopies.find((copy) => !copy.isInTrash) ?? identicalCopies[0];
}

/** Compares each of `documents` with the library, by content and never by time. */
export async function planRestore(
  reader: SqlReader,
  documents: readonly ArchivedDocument[],
  reportProgress: (fraction: number) => Promise<void>,
): Promise<DocumentPlan[]> {
  const comparisons = [];
  for (const [index, document] of documents.entries()) {
    await reportProgress(index / documents.length);
    const copies = await listCopies(reader, document);
    comparisons.push({ document, copies, identicalCopy: findIdenticalCopy(copies) });
  }

  // A backup can hold two copies of a document. Neither conflicts with the other's counterpart.
  const archivedIds = new Set(documents.map(({ id }) => id));
  const matchedIds = new Set(comparisons.map(({ identicalCopy }) => identicalCopy?.id));
  return comparisons.map(({ document, copies, identicalCopy }) => {
    const isConflicting = ({ id, isInTrash }: DocumentCopy): boolean =>
      !isInTrash && !matchedIds.has(id) && (id === document.id || !archivedIds.has(id));
    const isInLibrary = identicalCopy?.isInTrash === false;
    const conflictingCopy = isInLibrary ? undefined : copies.find(isConflicting);
    return { document, identicalCopy, conflictingCopy };
  });
}
