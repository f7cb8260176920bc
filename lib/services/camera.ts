import type { IncomingFile } from './fileStore';

export interface DocumentScanner {
  /**
   * Presents the system scanner. Resolves with one image per page, or with none on cancel.
   * Rejects if the device has no scanner.
   */
  scanPages(): Promise<IncomingFile[]>;
}
