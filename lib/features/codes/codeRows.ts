import type { SqlReader, Transaction } from '@/lib/database/database';
import type { Rectangle } from '@/lib/services/geometry';

import type { DetectedCode } from './detectedCode';

interface CodeRow extends Omit<DetectedCode, 'value' | 'isUrl' | 'bounds'> {
  valueJson: string;
  isUrl: number;
  boundsJson: string;
}

const CODE_COLUMNS = `
  codes.id, codes.document_id AS documentId, page_id AS pageId, format, value_json AS valueJson,
  payload_base64 AS payloadBase64, symbology_identifier AS symbologyIdentifier, is_url AS isUrl,
  bounds_json AS boundsJson`;

function parseCodeRow({ valueJson, isUrl, boundsJson, ...columns }: CodeRow): DetectedCode {
  return {
    ...columns,
    value: JSON.parse(valueJson) as string,
    isUrl: isUrl === 1,
    bounds: JSON.parse(boundsJson) as Rectangle,
  };
}

/** Lists the document's codes in page order. */
export async function listCodes(reader: SqlReader, documentId: string): Promise<DetectedCode[]> {
  const rows = await reader.query<CodeRow>(
    `SELECT ${CODE_COLUMNS} FROM codes JOIN pages ON pages.id = codes.page_id
     WHERE codes.document_id = ? ORDER BY pages.order_index, codes.rowid`,
    [documentId],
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

export async function insertCode(transaction: Transaction, code: DetectedCode): Promise<void> {
  await transaction.run(
    `INSERT INTO codes (
       id, document_id, page_id, format, value_json, payload_base64, symbology_identifier, is_url,
       bounds_json
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      code.id,
      code.documentId,
      code.pageId,
      code.format,
      JSON.stringify(code.value),
      code.payloadBase64,
      code.symbologyIdentifier,
      Number(code.isUrl),
      JSON.stringify(code.bounds),
    ],
  );
}
