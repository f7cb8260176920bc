import type { LibraryDocument } from '@/lib/features/documents/document';
import { limitPixelCount } from '@/lib/features/pages/pageGeometry';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { FileStore } from '@/lib/services/fileStore';

import { createExportedFile, MAX_EXPORT_PIXEL_COUNT, type ExportedFile } from './exportedFile';
import { isBareJpeg, isBarePng } from './imageMetadata';
import { copyPdfWithoutLocations } from './pdfLocations';

const ENCODINGS = { jpg: { format: 'jpeg', quality: 0.95 }, png: { format: 'png' } } as const;

/** Returns the path of the document's imported file, or null if only its pages can be shared. */
export async function findShareableOriginal(
  fileStore: FileStore,
  { originalPath }: Pick<LibraryDocument, 'originalPath'>,
): Promise<string | null> {
  // A TIFF can hold a location, and encoding it anew would keep only its first page.
  if (originalPath === null || /\.tiff?$/.test(originalPath)) return null;
  return (await fileStore.getByteCount(originalPath)) > 0 ? originalPath : null;
}

async function isBareImage(fileStore: FileStore, path: string): Promise<boolean> {
  if (path.endsWith('.jpg')) return isBareJpeg(await fileStore.readBytes(path));
  return path.endsWith('.png') && isBarePng(await fileStore.readBytes(path));
}

/** Copies an image that has no metadata. Any other is encoded anew, which writes only its pixels. */
async function copyImageWithoutMetadata(
  { fileStore, imageProcessor }: Dependencies<'fileStore' | 'imageProcessor'>,
  sourcePath: string,
  outputPath: string,
  extension: keyof typeof ENCODINGS,
): Promise<void> {
  if (await isBareImage(fileStore, sourcePath)) return fileStore.copy(sourcePath, outputPath);
  const sourceUri = fileStore.getUri(sourcePath);
  const outputUri = await imageProcessor.transformImage(sourceUri, {
    rotation: 0,
    corners: null,
    filter: 'original',
    outputSize: limitPixelCount(
      await imageProcessor.getImageSize(sourceUri),
      MAX_EXPORT_PIXEL_COUNT,
    ),
    isGrayscale: false,
    encoding: ENCODINGS[extension],
  });
  await fileStore.moveIn(outputUri, outputPath);
}

/** Exports the imported file at `originalPath` under the title of `document`, without a location. */
export function exportImportedFile(
  dependencies: Dependencies<'fileStore' | 'idGenerator' | 'imageProcessor'>,
  document: Pick<LibraryDocument, 'id' | 'title'>,
  originalPath: string,
  signal: AbortSignal,
): Promise<ExportedFile> {
  if (originalPath.endsWith('.pdf')) {
    return createExportedFile(dependencies, document, 'pdf', signal, (path) =>
      copyPdfWithoutLocations(dependencies.fileStore, originalPath, path, signal),
    );
  }
  const walletFormat = getWalletFormat(originalPath);
  if (walletFormat) {
    // Any change would break the issuer's signature, without which Wallet refuses the pass.
    return createExportedFile(dependencies, document, walletFormat, signal, (path) =>
      dependencies.fileStore.copy(originalPath, path),
    );
  }
  const extension = /\.(png|gif)$/.test(originalPath) ? 'png' : 'jpg';
  return createExportedFile(dependencies, document, extension, signal, (path) =>
    copyImageWithoutMetadata(dependencies, originalPath, path, extension),
  );
}
