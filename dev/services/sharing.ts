import { createIncomingFile, createTemporaryUri, readBlob } from '@/dev/engines/blobs';
import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import type { IncomingFile } from '@/lib/services/fileStore';
import type { ShareReceiver, ShareSheet } from '@/lib/services/sharing';

const shares = createBufferedEmitter<IncomingFile[]>();

/** Delivers `files` to the app as the system's share action does. */
export function shareFiles(files: File[]): void {
  if (files.length > 0) shares.emit(files.map(createIncomingFile));
}

/** Calls `onDrop` with the files that are dropped on this window. */
export function acceptDroppedFiles(onDrop: (files: File[]) => void): void {
  addEventListener('dragover', (event) => event.preventDefault());
  addEventListener('drop', (event) => {
    event.preventDefault();
    onDrop([...(event.dataTransfer?.files ?? [])]);
  });
}

export const shareReceiver: ShareReceiver = { subscribe: shares.subscribe };

/** Shares by download. */
export const shareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = createTemporaryUri(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
    return 'closed';
  },
};
