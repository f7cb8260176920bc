import type { SqlReader } from '@/lib/database/database';
import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';

export interface PageText {
  pageId: string;
  /** A page whose recognition is running counts as pending. */
  status: 'pending' | 'done' | 'failed';
  /** Empty unless `status` is done: an edited page's previous text could be cropped away. */
  text: string;
}

const PAGE_TEXT_COLUMNS = `
  id AS pageId, iif(ocr_status = 'running', 'pending', ocr_status) AS status,
  iif(ocr_status = 'done', ocr_text, '') AS text`;

function rewrapPage(page: PageText): PageText {
  return { ...page, text: joinWrappedLines(page.text) };
}

export async function listPageTexts(reader: SqlReader, documentId: string): Promise<PageText[]> {
  const pages = await reader.query<PageText>(
    `SELECT ${PAGE_TEXT_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return pages.map(rewrapPage);
}

export async function getPageText(reader: SqlReader, pageId: string): Promise<PageText | null> {
  const [pageText] = await reader.query<PageText>(
    `SELECT ${PAGE_TEXT_COLUMNS} FROM pages WHERE id = ?`,
    [pageId],
  );
  return pageText ? rewrapPage(pageText) : null;
}

export function hasText(page: PageText): boolean {
  return /\S/.test(page.text);
}

/** Joins the pages that have text, with a blank line between them. */
export function joinPageTexts(pages: readonly PageText[]): string {
  return pages
    .filter(hasText)
    .map((page) => page.text)
    .join('\n\n');
}
