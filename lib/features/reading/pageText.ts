import type { SqlReader } from '@/lib/database/database';
import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';

export interface PageText {
  pageId: string;
  /** A page whose recognition is running counts as pending. */
  status: 'pending' | 'done' | 'failed';
  /** Empty unless `status` is done: an edited page's previous text could be cropped away. */
  text: string;
  /** The other reading of the lines that have two. Empty whenever `text` is. */
  alternateText: string;
  hasLinkAnnotations: boolean;
}

type PageTextRow = Omit<PageText, 'hasLinkAnnotations'> & { linkAnnotationCount: number };

const PAGE_TEXT_COLUMNS = `
  id AS pageId, iif(ocr_status = 'running', 'pending', ocr_status) AS status,
  iif(ocr_status = 'done', ocr_text, '') AS text,
  iif(ocr_status = 'done', alternate_text, '') AS alternateText,
  json_array_length(link_annotations_json) AS linkAnnotationCount`;

function parseRow({ linkAnnotationCount, ...row }: PageTextRow): PageText {
  return { ...row, text: joinWrappedLines(row.text), hasLinkAnnotations: linkAnnotationCount > 0 };
}

export async function listPageTexts(reader: SqlReader, documentId: string): Promise<PageText[]> {
  const rows = await reader.query<PageTextRow>(
    `SELECT ${PAGE_TEXT_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return rows.map(parseRow);
}

export async function getPageText(reader: SqlReader, pageId: string): Promise<PageText | null> {
  const [row] = await reader.query<PageTextRow>(
    `SELECT ${PAGE_TEXT_COLUMNS} FROM pages WHERE id = ?`,
    [pageId],
  );
  return row ? parseRow(row) : null;
}

export function hasText(page: PageText): boolean {
  return /\S/.test(page.text);
}

/** Joins the `pages` that have text, with a blank line between them. */
export function joinPageTexts(pages: readonly PageText[]): string {
  return pages
    .filter(hasText)
    .map((page) => page.text)
    .join('\n\n');
}
