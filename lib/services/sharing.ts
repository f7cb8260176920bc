import type { IncomingFile } from './fileStore';

export interface ShareReceiver {
  /**
   * Calls `listener` for each share, including one that arrived before the subscription. The
   * platform can deliver the same share twice. Returns the unsubscribe function.
   */
  subscribe(listener: (files: IncomingFile[]) => void): () => void;
}

export interface ShareSheet {
  /**
   * Recipients see the last segment of `uri` as the file's name. Only iOS reports `cancelled`, and
   * there the promise stays pending if the user cancels inside the chosen activity.
   */
  shareFile(uri: string, mimeType: string): Promise<'closed' | 'cancelled'>;
}

export interface LinkOpener {
  /** Opens `url` in the in-app browser. The caller checks that its scheme is http or https. */
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
