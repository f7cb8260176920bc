import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow, updateRow, type ColumnValues } from '@/lib/database/rowWrites';
import type { Rectangle } from '@/lib/services/geometry';

import type { Page, PageImage } from './page';

export interface PageImageRow extends Omit<PageImage, 'crop'> {
  cropJson: string | null;
}

type PageRow = PageImageRow & Omit<Page, keyof PageImage>;

const PAGE_IMAGE_COLUMNS = `
  id, source_path AS sourcePath, source_width AS sourceWidth, source_height AS sourceHeight,
  rotation, crop_json AS cropJson`;

const PAGE_COLUMNS = `${PAGE_IMAGE_COLUMNS},
  document_id AS documentId, order_index AS orderIndex, code_scan_status AS codeScanStatus,
  ocr_status AS ocrStatus, ocr_language AS ocrLanguage, ocr_text AS ocrText,
  embedded_text AS embeddedText`;

export function parsePageRow<Row extends PageImageRow>({
  cropJson,
  ...columns
}: Row): Omit<Row, 'cropJson'> & Pick<PageImage, 'crop'> {
  return { ...columns, crop: cropJson === null ? null : (JSON.parse(cropJson) as Rectangle) };
}

export function serializeCrop(crop: Rectangle | null): string | null {
  return crop && JSON.stringify(crop);
}

export async function getPage(reader: SqlReader, pageId: string): Promise<Page | null> {
  const [row] = await reader.query<PageRow>(`SELECT ${PAGE_COLUMNS} FROM pages WHERE id = ?`, [
    pageId,
  ]);
  return row ? parsePageRow(row) : null;
}

export async function listPages(reader: SqlReader, documentId: string): Promise<Page[]> {
  const rows = await reader.query<PageRow>(
    `SELECT ${PAGE_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return rows.map(parsePageRow);
}

/** Lists the document's pages in order, without reading their text. */
export async function listPageImages(reader: SqlReader, documentId: string): Promise<PageImage[]> {
  const rows = await reader.query<PageImageRow>(
    `SELECT ${PAGE_IMAGE_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return rows.map(parsePageRow);
}

function serializePage(page: Page): ColumnValues {
  return {
    id: page.id,
    document_id: page.documentId,
    order_index: page.orderIndex,
    source_path: page.sourcePath,
    source_width: page.sourceWidth,
    source_height: page.sourceHeight,
    rotation: page.rotation,
    crop_json: serializeCrop(page.crop),
    code_scan_status: page.codeScanStatus,
    ocr_status: page.ocrStatus,
    ocr_language: page.ocrLanguage,
    ocr_text: page.ocrText,
    embedded_text: page.embeddedText,
  };
}

export function insertPage(transaction: Transaction, page: Page): Promise<void> {
  return insertRow(transaction, 'pages', serializePage(page));
}

/** Overwrites the stored row in place, so that the rows that refer to it survive. */
export function replacePage(transaction: Transaction, page: Page): Promise<void> {
  return updateRow(transaction, 'pages', serializePage(page));
}
