import type { SqlReader } from '@/lib/database/database';
import { listTypedCodeKeys } from '@/lib/features/codes/codeRows';
import { getDetails } from '@/lib/features/details/detailRows';
import type { DocumentDetails } from '@/lib/features/details/details';
import { MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { backupStrings } from '@/lib/i18n/strings';

import type { DocumentRecord } from './backupFormat';

export type Difference = 'pages' | 'title' | 'notes' | 'details' | 'codes';

/** A document in the library that is a version of an archived one. */
export interface DocumentCopy {
  id: string;
  title: string;
  isInTrash: boolean;
  isOnWatch: boolean;
  /** True if it has an unsaved Edit Pages draft. */
  hasDraft: boolean;
  /** Empty if the copy is identical to the archived document. */
  differences: Difference[];
}

interface CopyRow {
  id: string;
  title: string;
  notes: string;
  hasDefaultTitle: number;
  isInTrash: number;
  isOnWatch: number;
  hasDraft: number;
}

/**
 * Returns `title` with the suffix for a restored copy, or unchanged if that would exceed
 * `MAX_TITLE_LENGTH`.
 */
export function getRestoredCopyTitle(title: string): string {
  const copyTitle = backupStrings.formatCopyTitle(title);
  return countCharacters(copyTitle) <= MAX_TITLE_LENGTH ? copyTitle : title;
}

function hasSameTitle(row: CopyRow, record: DocumentRecord): boolean {
  return (
    row.title === record.title ||
    row.title === getRestoredCopyTitle(record.title) ||
    record.title === getRestoredCopyTitle(row.title) ||
    (row.hasDefaultTitle === 1 && record.hasDefaultTitle)
  );
}

/**
 * True if `first` and `second` have the same source and edits. Ids are ignored, because a second
 * copy has new ones. An automatic rotation is ignored, because recognition can rotate a page after
 * the backup.
 */
function isSamePage(first: PageImage, second: PageImage | undefined): boolean {
  if (first.sourcePath !== second?.sourcePath) return false;
  const { rotation } = first.isRotationManual || second.isRotationManual ? second : first;
  return getEditKey(first) === getEditKey({ ...second, rotation });
}

function hasSamePages(pages: readonly PageImage[], record: DocumentRecord): boolean {
  return (
    pages.length === record.pages.length &&
    pages.every((page, index) => isSamePage(page, record.pages[index]))
  );
}

/**
 * True if `details` has each manual value of `archived`. Extracted values are ignored, because they
 * derive from the pages.
 */
function hasManualValuesOf(details: DocumentDetails | null, archived: DocumentDetails): boolean {
  const hasAmount =
    details?.amount?.thousandths === archived.amount?.thousandths &&
    details?.amount?.currency === archived.amount?.currency;
  return (
    (!archived.isDateManual || details?.date === archived.date) &&
    (!archived.isAmountManual || hasAmount) &&
    (!archived.isExpiryManual || details?.expiry?.date === archived.expiry?.date)
  );
}

/**
 * Lists the library's copies of `record`, the one with its id first. A copy that an earlier restore
 * added has another id, but the same `createdAt` and a source file in common.
 */
export async function listCopies(
  reader: SqlReader,
  record: DocumentRecord,
): Promise<DocumentCopy[]> {
  const rows = await reader.query<CopyRow>(
    `SELECT id, title, notes, has_default_title AS hasDefaultTitle,
       deleted_at IS NOT NULL AS isInTrash,
       EXISTS (SELECT 1 FROM watch_items WHERE document_id = documents.id) AS isOnWatch,
       EXISTS (SELECT 1 FROM drafts WHERE document_id = documents.id) AS hasDraft
     FROM documents
     WHERE id IN (
         SELECT ?1 UNION
         SELECT document_id FROM pages WHERE source_path IN (SELECT value FROM json_each(?3)))
       AND (id = ?1 OR created_at = ?2)
     ORDER BY id = ?1 DESC, row_id DESC`,
    [record.id, record.createdAt, JSON.stringify(record.pages.map((page) => page.sourcePath))],
  );

  const copies: DocumentCopy[] = [];
  for (const row of rows) {
    const differences: Difference[] = [];
    if (!hasSamePages(await listPageImages(reader, row.id), record)) differences.push('pages');
    if (!hasSameTitle(row, record)) differences.push('title');
    if (row.notes !== record.notes) differences.push('notes');
    if (!hasManualValuesOf(await getDetails(reader, row.id), record.details))
      differences.push('details');
    const codeKeys = await listTypedCodeKeys(reader, row.id);
    if (record.typedCodeKeys.some((key) => !codeKeys.includes(key))) differences.push('codes');
    copies.push({
      id: row.id,
      title: row.title,
      isInTrash: row.isInTrash === 1,
      isOnWatch: row.isOnWatch === 1,
      hasDraft: row.hasDraft === 1,
      differences,
    });
  }
  return copies;
}
