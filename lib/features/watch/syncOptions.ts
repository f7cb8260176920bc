import type { SqlReader } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { listPageImages } from '@/lib/features/pages/pageRows';
import {
  getRecognitionSummary,
  isOutstanding,
  type RecognitionSummary,
} from '@/lib/features/recognition/recognitionStatus';

import type { WatchItem } from './watchItem';
import { getOtherItemsByteCount, getWatchItem } from './watchItemRows';
import { PAGE_SEPARATOR } from './watchText';

const EXCERPT_LENGTH = 120;

/** Describes the document's whole text, before the cap. */
interface TextSummary {
  characterCount: number;
  byteCount: number;
  excerpt: string;
}

/** What the owner can choose from on Sync to Watch. */
export interface SyncOptions {
  libraryDocument: LibraryDocument;
  pages: PageImage[];
  codes: DetectedCode[];
  text: TextSummary;
  recognition: RecognitionSummary;
  item: WatchItem | null;
  otherItemsByteCount: number;
}

async function getTextSummary(reader: SqlReader, documentId: string): Promise<TextSummary> {
  const [summary] = await reader.query<TextSummary>(
    `SELECT length(text) AS characterCount, length(CAST(text AS BLOB)) AS byteCount,
       substr(text, 1, ${EXCERPT_LENGTH}) AS excerpt
     FROM (
       SELECT group_concat(ocr_text, ?) AS text
       FROM (SELECT ocr_text FROM pages WHERE document_id = ? AND ocr_text != '' ORDER BY order_index)
     ) WHERE text IS NOT NULL`,
    [PAGE_SEPARATOR, documentId],
  );
  return summary ?? { characterCount: 0, byteCount: 0, excerpt: '' };
}

/** Call it in a transaction: `codes` must be complete when `recognition` says that they are. */
export async function getSyncOptions(
  reader: SqlReader,
  documentId: string,
): Promise<SyncOptions | null> {
  const libraryDocument = await getDocument(reader, documentId);
  if (!libraryDocument) return null;
  return {
    libraryDocument,
    pages: await listPageImages(reader, documentId),
    codes: await listCodes(reader, documentId),
    text: await getTextSummary(reader, documentId),
    recognition: await getRecognitionSummary(reader, documentId),
    item: await getWatchItem(reader, documentId),
    otherItemsByteCount: await getOtherItemsByteCount(reader, documentId),
  };
}

export function isFindingCodes({ recognition }: SyncOptions): boolean {
  return isOutstanding(recognition.codeScanStatus);
}
