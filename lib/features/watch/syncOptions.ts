import type { SqlReader } from '@/lib/database/database';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import type { PageImage } from '@/lib/features/pages/page';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { readDocumentCodes } from '@/lib/features/passes/documentCodes';
import type { Pass } from '@/lib/features/passes/pass';
import {
  getRecognitionSummary,
  isOutstanding,
  type RecognitionSummary,
} from '@/lib/features/recognition/recognitionStatus';

import type { WatchItem, WatchSelection } from './watchItem';
import { getOtherItemsByteCount, getWatchItem } from './watchItemRows';
import { listTextPages, PAGE_SEPARATOR } from './watchText';

const EXCERPT_LENGTH = 240;

/** Describes a text before it is truncated to `MAX_TEXT_LENGTH`. */
interface TextSummary {
  characterCount: number;
  byteCount: number;
  excerpt: string;
}

type PageTextSummary = TextSummary & { id: string };

export interface DocumentParts {
  pages: PageImage[];
  /** The most useful code is first. */
  codes: DetectedCode[];
  passesByCodeId: Record<string, Pass[]>;
}

/** What the user can choose from on Sync to Watch. */
export interface SyncOptions extends DocumentParts {
  libraryDocument: LibraryDocument;
  /** One for each of `pages`. */
  pageTexts: PageTextSummary[];
  recognition: RecognitionSummary;
  item: WatchItem | null;
  otherItemsByteCount: number;
}

function listPageTexts(reader: SqlReader, documentId: string): Promise<PageTextSummary[]> {
  return reader.query(
    `SELECT id, length(ocr_text) AS characterCount, length(CAST(ocr_text AS BLOB)) AS byteCount,
       substr(ocr_text, 1, ${EXCERPT_LENGTH}) AS excerpt
     FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
}

/** Describes the text that `selection` has if its `includeText` is true, headings included. */
export function summarizeText({ pageTexts }: SyncOptions, selection: WatchSelection): TextSummary {
  const pages = listTextPages(pageTexts, selection.pageIds).filter((page) => page.byteCount > 0);
  const headingLength = pages.map((page) => page.heading).join(PAGE_SEPARATOR).length;
  return {
    characterCount: pages.reduce((sum, page) => sum + page.characterCount, headingLength),
    byteCount: pages.reduce((sum, page) => sum + page.byteCount, headingLength),
    excerpt: pages[0] ? pages[0].heading + pages[0].excerpt : '',
  };
}

export async function readDocumentParts(
  reader: SqlReader,
  documentId: string,
): Promise<DocumentParts> {
  const { rankedCodes } = await readDocumentCodes(reader, documentId);
  return {
    pages: await listPageImages(reader, documentId),
    codes: rankedCodes.map(({ code }) => code),
    passesByCodeId: Object.fromEntries(rankedCodes.map(({ code, passes }) => [code.id, passes])),
  };
}

/**
 * Returns null if `documentId` is deleted. `reader` must be a transaction, so that `codes` is
 * consistent with `recognition`.
 */
export async function getSyncOptions(
  reader: SqlReader,
  documentId: string,
): Promise<SyncOptions | null> {
  const libraryDocument = await getDocument(reader, documentId);
  if (!libraryDocument) return null;
  return {
    ...(await readDocumentParts(reader, documentId)),
    libraryDocument,
    pageTexts: await listPageTexts(reader, documentId),
    recognition: await getRecognitionSummary(reader, documentId),
    item: await getWatchItem(reader, documentId),
    otherItemsByteCount: await getOtherItemsByteCount(reader, documentId),
  };
}

export function isFindingCodes({ recognition }: SyncOptions): boolean {
  return isOutstanding(recognition.codeScanStatus);
}
