import type { Transaction } from '@/lib/database/database';

const STATUSES = `('pending', 'running', 'done', 'failed')`;

/**
 * Adds line bounds, the second reading, link annotations and the PDF's page size to pages. The
 * defaults queue every stored page for background recognition without rewriting its row.
 */
export function addPageText(transaction: Transaction): Promise<void> {
  return transaction.execute(`
    ALTER TABLE pages ADD background_ocr_status TEXT NOT NULL DEFAULT 'pending'
      CHECK (background_ocr_status IN ${STATUSES});
    ALTER TABLE pages ADD background_code_scan_status TEXT NOT NULL DEFAULT 'pending'
      CHECK (background_code_scan_status IN ${STATUSES});
    ALTER TABLE pages ADD upright_rotation INTEGER;
    ALTER TABLE pages ADD link_annotations_json TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE pages ADD alternate_text TEXT NOT NULL DEFAULT '';
    ALTER TABLE pages ADD lines_json TEXT NOT NULL DEFAULT '[]';
    ALTER TABLE pages ADD embedded_bounds_json TEXT;
    ALTER TABLE pages ADD pdf_page_size_json TEXT;

    CREATE INDEX pages_awaiting_background_ocr ON pages (document_id, order_index)
      WHERE background_ocr_status IN ('pending', 'running');
    CREATE INDEX pages_awaiting_background_code_scan ON pages (document_id, order_index)
      WHERE background_code_scan_status IN ('pending', 'running');

    -- Version 1 stored no line bounds, so the lines outside a crop cannot be identified.
    UPDATE pages SET embedded_text = NULL WHERE corners_json IS NOT NULL AND embedded_text IS NOT NULL;

    -- Version 1 kept the codes from before a crop until a rescan succeeded. The rescan that is
    -- queued here indexes the page again, whether it succeeds or fails.
    CREATE TEMPORARY TABLE unscanned_pages AS
      SELECT pages.id, (documents.row_id << 32) + pages.row_id AS search_row_id
      FROM pages JOIN documents ON documents.id = document_id
      WHERE corners_json IS NOT NULL AND code_scan_status <> 'done'
        AND pages.id IN (SELECT page_id FROM codes);
    DELETE FROM codes WHERE page_id IN (SELECT id FROM unscanned_pages);
    DELETE FROM watch_item_codes WHERE code_id NOT IN (SELECT id FROM codes);
    DELETE FROM search_text WHERE rowid IN (SELECT search_row_id FROM unscanned_pages);
    UPDATE pages SET code_scan_status = 'pending' WHERE id IN (SELECT id FROM unscanned_pages);
    DROP TABLE unscanned_pages;

    ALTER TABLE draft_pages RENAME embedded_text TO text_layer_json;
    UPDATE draft_pages SET text_layer_json = json_object(
      'embeddedText', text_layer_json, 'embeddedBounds', NULL, 'linkAnnotations', json_array(),
      'pdfPageSize', NULL, 'isDrawn', json('false'), 'walletPass', NULL)
    WHERE text_layer_json IS NOT NULL;
  `);
}
