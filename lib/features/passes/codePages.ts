import type { SqlReader } from '@/lib/database/database';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { parseSourcePath } from '@/lib/features/drafts/sourcePaths';
import type { Page } from '@/lib/features/pages/page';

/** A page that has at least one code. */
export interface CodePage extends Pick<Page, 'ocrStatus' | 'ocrText' | 'ocrLanguage' | 'lines'> {
  codes: DetectedCode[];
  /** When the page was added to the library. It determines the year of a date that has none. */
  addedAt: number;
}

type CodePageRow = Pick<Page, 'id' | 'sourcePath' | 'ocrStatus' | 'ocrText' | 'ocrLanguage'> & {
  linesJson: string;
};

/** Lists the pages of `codes` in order, each with those of `codes` that are on it. */
export async function listCodePages(
  reader: SqlReader,
  document: LibraryDocument,
  codes: readonly DetectedCode[],
): Promise<CodePage[]> {
  if (codes.length === 0) return [];
  const rows = await reader.query<CodePageRow>(
    `SELECT id, source_path AS sourcePath, ocr_status AS ocrStatus, ocr_text AS ocrText,
       ocr_language AS ocrLanguage,
       -- The bounds on a page that is rotated away from upright do not yield the text's rows.
       iif(coalesce(upright_rotation, rotation) = rotation, lines_json, '[]') AS linesJson
     FROM pages WHERE id IN (SELECT value FROM json_each(?)) ORDER BY order_index`,
    [JSON.stringify(codes.map(({ pageId }) => pageId))],
  );
  return rows.map(({ id, sourcePath, linesJson, ...textFields }) => ({
    ...textFields,
    lines: JSON.parse(linesJson) as Page['lines'],
    codes: codes.filter(({ pageId }) => pageId === id),
    // Not `document.createdAt`: a merge or a split creates a document, and pages can be added
    // later.
    addedAt: parseSourcePath(sourcePath)?.addedAt ?? document.createdAt,
  }));
}
