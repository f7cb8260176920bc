import type { SqlReader } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listPages } from '@/lib/features/pages/pageRows';
import type { RecognitionStatus } from '@/lib/features/pages/page';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { documentRecordSchema, type DocumentRecord } from './backupFormat';

function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.'));
}

/** Nothing is running on the phone that restores the page. */
function getArchivedStatus(status: RecognitionStatus): RecognitionStatus {
  return status === 'running' ? 'pending' : status;
}

async function readRows(
  reader: SqlReader,
  documentId: string,
): Promise<Omit<DocumentRecord, 'fileNames'> | null> {
  const document = await getDocument(reader, documentId);
  const codes = await listCodes(reader, documentId);
  const pages = (await listPages(reader, documentId)).map((page) => ({
    ...page,
    codeScanStatus: getArchivedStatus(page.codeScanStatus),
    ocrStatus: getArchivedStatus(page.ocrStatus),
    codes: codes.filter((code) => code.pageId === page.id),
  }));
  return document && { ...document, pages };
}

/** Returns the document as a backup stores it, or null if it was deleted meanwhile. */
export async function readDocumentRecord(
  { database, fileStore }: Dependencies<'database' | 'fileStore'>,
  documentId: string,
): Promise<DocumentRecord | null> {
  const rows = await database.runTransaction((transaction) => readRows(transaction, documentId));
  if (!rows) return null;

  const baseNames = new Map<string, string>();
  if (rows.originalPath !== null) baseNames.set(rows.originalPath, 'original');
  for (const [index, page] of rows.pages.entries()) {
    baseNames.set(page.sourcePath, `page-${String(index + 1).padStart(3, '0')}`);
  }

  const fileNames: Record<string, string> = {};
  for (const [path, baseName] of baseNames) {
    // A page whose file is missing keeps its text and codes.
    if (await fileStore.exists(path)) fileNames[path] = baseName + getExtension(path);
  }
  // Parsing drops the fields that the format derives, and proves that the record can be restored.
  return documentRecordSchema.parse({ ...rows, fileNames });
}

/** Returns the document's information, text and codes for a person to read without the app. */
export function formatDocumentText(
  record: DocumentRecord,
  categoryName: string | undefined,
): string {
  const pageSections = record.pages.flatMap((page, index) => [
    `--- Page ${index + 1} ---`,
    page.ocrText,
    ...page.codes.map((code) => `Code (${code.format}): ${JSON.stringify(code.value)}`),
  ]);
  const sections = [
    record.title,
    categoryName && `Category: ${categoryName}`,
    record.notes && `Notes: ${record.notes}`,
    ...pageSections,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
