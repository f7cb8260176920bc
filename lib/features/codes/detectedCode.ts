import type { CodeDetection } from '@/lib/services/codeDetector';
import type { Rectangle } from '@/lib/services/geometry';

export interface DetectedCode extends Omit<CodeDetection, 'bounds' | 'payloadBytes'> {
  id: string;
  documentId: string;
  pageId: string;
  /** The exact payload, or null for a non-ASCII code that version 1 found on Android. */
  payloadBase64: string | null;
  /** True if `value` is an http or https URL. */
  isUrl: boolean;
  /** In fractions, from 0 to 1, of the edited page's width and height. */
  bounds: Rectangle;
}

export type FoundCode = Omit<DetectedCode, 'id' | 'documentId' | 'pageId'>;
