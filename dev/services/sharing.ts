import { createIncomingFile, createTemporaryUri, readBlob } from '@/dev/engines/blobs';
import type { IncomingFile } from '@/lib/services/fileStore';
import type { ShareReceiver, ShareSheet } from '@/lib/services/sharing';

const listeners = new Set<(files: IncomingFile[]) => void>();
const undeliveredShares: IncomingFile[][] = [];

function deliverShares(): void {
  if (listeners.size === 0) return;
  for (const files of undeliveredShares.splice(0)) listeners.forEach((listener) => listener(files));
}

/** Hands `files` to the app as the system's share action does. */
export function shareFiles(files: File[]): void {
  if (files.length === 0) return;
  undeliveredShares.push(files.map(createIncomingFile));
  deliverShares();
}

/** Calls `onDrop` with the files that are dropped on this window. */
export function acceptDroppedFiles(onDrop: (files: File[]) => void): void {
  addEventListener('dragover', (event) => event.preventDefault());
  addEventListener('drop', (event) => {
    event.preventDefault();
    onDrop([...(event.dataTransfer?.files ?? [])]);
  });
}

export const shareReceiver: ShareReceiver = {
  subscribe(listener) {
    listeners.add(listener);
    deliverShares();
    return () => listeners.delete(listener);
  },
};

/** Shares by download. */
export const shareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = createTemporaryUri(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
  },
};
