import type { SqlReader, Transaction } from '@/lib/database/database';
import { insertRow, updateRow, type ColumnValues } from '@/lib/database/rowWrites';
import type { EciMarker } from '@/lib/services/codeDetector';
import type { Rectangle } from '@/lib/services/geometry';

import type { DetectedCode } from './detectedCode';

interface CodeRow extends Omit<
  DetectedCode,
  'value' | 'eciMarkers' | 'isUrl' | 'bounds' | 'matrix'
> {
  valueJson: string;
  eciMarkersJson: string | null;
  isUrl: number;
  boundsJson: string;
  matrixJson: string | null;
}

const CODE_COLUMNS = `
  codes.id, codes.document_id AS documentId, page_id AS pageId, format, value_json AS valueJson,
  payload_base64 AS payloadBase64, symbology_identifier AS symbologyIdentifier, is_url AS isUrl,
  eci_markers_json AS eciMarkersJson, bounds_json AS boundsJson, origin, matrix_json AS matrixJson`;

function parseCodeRow(row: CodeRow): DetectedCode {
  const { valueJson, eciMarkersJson, isUrl, boundsJson, matrixJson, ...columns } = row;
  return {
    ...columns,
    value: JSON.parse(valueJson) as string,
    ...(eciMarkersJson !== null && { eciMarkers: JSON.parse(eciMarkersJson) as EciMarker[] }),
    isUrl: isUrl === 1,
    bounds: JSON.parse(boundsJson) as Rectangle,
    ...(matrixJson !== null && { matrix: JSON.parse(matrixJson) as DetectedCode['matrix'] }),
  };
}

/** Lists the codes of `documentId` in page order. */
export async function listCodes(reader: SqlReader, documentId: string): Promise<DetectedCode[]> {
  const rows = await reader.query<CodeRow>(
    `SELECT ${CODE_COLUMNS} FROM codes JOIN pages ON pages.id = codes.page_id
     WHERE codes.document_id = ? ORDER BY pages.order_index, codes.rowid`,
    [documentId],
  );
  return rows.map(parseCodeRow);
}

export async function listCodesOfPages(
  reader: SqlReader,
  pageIds: readonly string[],
): Promise<DetectedCode[]> {
  const rows = await reader.query<CodeRow>(
    `SELECT ${CODE_COLUMNS} FROM codes WHERE page_id IN (SELECT value FROM json_each(?))
     ORDER BY rowid`,
    [JSON.stringify(pageIds)],
  );
  return rows.map(parseCodeRow);
}

export async function listPageCodes(reader: SqlReader, pageId: string): Promise<DetectedCode[]> {
  const rows = await reader.query<CodeRow>(
    `SELECT ${CODE_COLUMNS} FROM codes WHERE page_id = ? ORDER BY rowid`,
    [pageId],
  );
  return rows.map(parseCodeRow);
}

/** Lists a comparison key for each typed code of `documentId`: its format and its JSON value. */
export async function listTypedCodeKeys(reader: SqlReader, documentId: string): Promise<string[]> {
  const rows = await reader.query<{ codeKey: string }>(
    `SELECT format || ' ' || value_json AS codeKey FROM codes
     WHERE document_id = ? AND origin = 'typed' ORDER BY rowid`,
    [documentId],
  );
  return rows.map(({ codeKey }) => codeKey);
}

function serializeCode(code: DetectedCode): ColumnValues {
  return {
    id: code.id,
    document_id: code.documentId,
    page_id: code.pageId,
    format: code.format,
    value_json: JSON.stringify(code.value),
    payload_base64: code.payloadBase64,
    symbology_identifier: code.symbologyIdentifier,
    eci_markers_json: code.eciMarkers ? JSON.stringify(code.eciMarkers) : null,
    is_url: Number(code.isUrl),
    bounds_json: JSON.stringify(code.bounds),
    origin: code.origin,
    matrix_json: code.matrix === undefined ? null : JSON.stringify(code.matrix),
  };
}

export function insertCode(transaction: Transaction, code: DetectedCode): Promise<void> {
  return insertRow(transaction, 'codes', serializeCode(code));
}

/** Updates the row of `code.id`, so that the rows that reference it are not deleted. */
export function replaceCode(transaction: Transaction, code: DetectedCode): Promise<void> {
  return updateRow(transaction, 'codes', serializeCode(code));
}
