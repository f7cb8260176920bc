import type { IncomingFile } from './fileStore';

export interface ShareReceiver {
  /**
   * Calls `listener` for each share, including one that arrived before the subscription. The
   * platform can deliver the same share twice. Returns the unsubscribe function.
   */
  subscribe(listener: (files: IncomingFile[]) => void): () => void;
}

export interface ShareSheet {
  /** Recipients see the last segment of `uri` as the file's name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface LinkOpener {
  /** Opens `url` in the in-app browser. The caller checks that its scheme is http or https. */
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
