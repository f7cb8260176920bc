import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow, updateRow, type ColumnValues } from '@/lib/database/rowWrites';

import type { Page, PageImage } from './page';
import type { PageLine } from './pageTextFields';
import type { WalletPass } from './walletPass';

export interface PageImageRow extends Omit<PageImage, 'corners' | 'isRotationManual'> {
  cornersJson: string | null;
  isRotationManual: number;
}

type JsonFields = Pick<
  Page,
  'lines' | 'embeddedBounds' | 'linkAnnotations' | 'pdfPageSize' | 'walletPass'
>;

interface PageRow extends PageImageRow, Omit<Page, keyof PageImage | keyof JsonFields | 'isDrawn'> {
  linesJson: string;
  embeddedBoundsJson: string | null;
  linkAnnotationsJson: string;
  pdfPageSizeJson: string | null;
  isDrawn: number;
  walletPassJson: string | null;
}

export const PAGE_EDIT_COLUMNS = `
  rotation, corners_json AS cornersJson, filter_name AS "filter",
  is_rotation_manual AS isRotationManual`;

export const PAGE_IMAGE_COLUMNS = `
  id, source_path AS sourcePath, source_width AS sourceWidth, source_height AS sourceHeight,
  ${PAGE_EDIT_COLUMNS}`;

const PAGE_COLUMNS = `${PAGE_IMAGE_COLUMNS},
  document_id AS documentId, order_index AS orderIndex, code_scan_status AS codeScanStatus,
  ocr_status AS ocrStatus, ocr_language AS ocrLanguage, ocr_text AS ocrText,
  embedded_text AS embeddedText, background_ocr_status AS backgroundOcrStatus,
  background_code_scan_status AS backgroundCodeScanStatus, upright_rotation AS uprightRotation,
  link_annotations_json AS linkAnnotationsJson, alternate_text AS alternateText,
  lines_json AS linesJson, embedded_bounds_json AS embeddedBoundsJson,
  pdf_page_size_json AS pdfPageSizeJson, is_drawn AS isDrawn, wallet_pass_json AS walletPassJson`;

export function parsePageRow<Row extends PageImageRow>({
  cornersJson,
  isRotationManual,
  ...columns
}: Row): Omit<Row, 'cornersJson' | 'isRotationManual'> &
  Pick<PageImage, 'corners' | 'isRotationManual'> {
  return {
    ...columns,
    corners: JSON.parse(cornersJson ?? 'null') as PageImage['corners'],
    isRotationManual: isRotationManual === 1,
  };
}

function parsePage({
  linesJson,
  embeddedBoundsJson,
  linkAnnotationsJson,
  pdfPageSizeJson,
  isDrawn,
  walletPassJson,
  ...row
}: PageRow): Page {
  return {
    ...parsePageRow(row),
    lines: JSON.parse(linesJson) as Page['lines'],
    embeddedBounds: JSON.parse(embeddedBoundsJson ?? 'null') as Page['embeddedBounds'],
    linkAnnotations: JSON.parse(linkAnnotationsJson) as Page['linkAnnotations'],
    pdfPageSize: JSON.parse(pdfPageSizeJson ?? 'null') as Page['pdfPageSize'],
    isDrawn: isDrawn === 1,
    walletPass: JSON.parse(walletPassJson ?? 'null') as Page['walletPass'],
  };
}

export async function getPage(reader: SqlReader, pageId: string): Promise<Page | null> {
  const [row] = await reader.query<PageRow>(`SELECT ${PAGE_COLUMNS} FROM pages WHERE id = ?`, [
    pageId,
  ]);
  return row ? parsePage(row) : null;
}

export async function listPages(reader: SqlReader, documentId: string): Promise<Page[]> {
  const rows = await reader.query<PageRow>(
    `SELECT ${PAGE_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return rows.map(parsePage);
}

/** Lists the lines of `pageId` in reading order, with bounds in fractions of the edited page. */
export async function listPageLines(reader: SqlReader, pageId: string): Promise<PageLine[]> {
  const [row] = await reader.query<{ linesJson: string }>(
    'SELECT lines_json AS linesJson FROM pages WHERE id = ?',
    [pageId],
  );
  return row ? (JSON.parse(row.linesJson) as PageLine[]) : [];
}

/** Lists the pages of `documentId` in order, without their text columns. */
export async function listPageImages(reader: SqlReader, documentId: string): Promise<PageImage[]> {
  const rows = await reader.query<PageImageRow>(
    `SELECT ${PAGE_IMAGE_COLUMNS} FROM pages WHERE document_id = ? ORDER BY order_index`,
    [documentId],
  );
  return rows.map(parsePageRow);
}

/**
 * Lists the passes of the pages of `documentId` that were drawn from a Wallet file, in page order.
 */
export async function listWalletPasses(
  reader: SqlReader,
  documentId: string,
): Promise<{ pageId: string; pass: WalletPass }[]> {
  const rows = await reader.query<{ pageId: string; passJson: string }>(
    `SELECT id AS pageId, wallet_pass_json AS passJson FROM pages
     WHERE document_id = ? AND wallet_pass_json IS NOT NULL ORDER BY order_index`,
    [documentId],
  );
  return rows.map(({ pageId, passJson }) => ({ pageId, pass: JSON.parse(passJson) as WalletPass }));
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
    corners_json: page.corners && JSON.stringify(page.corners),
    filter_name: page.filter,
    is_rotation_manual: Number(page.isRotationManual),
    code_scan_status: page.codeScanStatus,
    ocr_status: page.ocrStatus,
    ocr_language: page.ocrLanguage,
    ocr_text: page.ocrText,
    embedded_text: page.embeddedText,
    background_ocr_status: page.backgroundOcrStatus,
    background_code_scan_status: page.backgroundCodeScanStatus,
    upright_rotation: page.uprightRotation,
    link_annotations_json: JSON.stringify(page.linkAnnotations),
    alternate_text: page.alternateText,
    lines_json: JSON.stringify(page.lines),
    embedded_bounds_json: page.embeddedBounds && JSON.stringify(page.embeddedBounds),
    pdf_page_size_json: page.pdfPageSize && JSON.stringify(page.pdfPageSize),
    is_drawn: Number(page.isDrawn),
    wallet_pass_json: page.walletPass && JSON.stringify(page.walletPass),
  };
}

export function insertPage(transaction: Transaction, page: Page): Promise<void> {
  return insertRow(transaction, 'pages', serializePage(page));
}

/** Updates the row of `page`, which preserves the rows that refer to it. */
export function replacePage(transaction: Transaction, page: Page): Promise<void> {
  return updateRow(transaction, 'pages', serializePage(page));
}
