// These hold only outstanding pages, so finding the next step costs the same in any library.
export const RECOGNITION_INDEXES = `
  CREATE INDEX pages_awaiting_code_scan ON pages (document_id, order_index)
    WHERE code_scan_status IN ('pending', 'running');
  CREATE INDEX pages_awaiting_ocr ON pages (document_id, order_index)
    WHERE ocr_status IN ('pending', 'running');
`;
