import type { LibraryDocument } from '@/lib/features/documents/document';
import { limitPixelCount } from '@/lib/features/pages/pageGeometry';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { FileStore } from '@/lib/services/fileStore';

import { createExportedFile, MAX_EXPORT_PIXEL_COUNT, type ExportedFile } from './exportedFile';
import { isMetadataFreeJpeg, isMetadataFreePng } from './imageMetadata';
import { copyPdfWithoutLocations } from './pdfLocations';

const ENCODINGS = { jpg: { format: 'jpeg', quality: 0.95 }, png: { format: 'png' } } as const;

/** Returns `originalPath`, or null if the file is missing or cannot be shared. */
export async function findShareableOriginal(
  fileStore: FileStore,
  { originalPath }: Pick<LibraryDocument, 'originalPath'>,
): Promise<string | null> {
  // A TIFF can contain a location, and re-encoding it would keep only its first page.
  if (originalPath === null || /\.tiff?$/.test(originalPath)) return null;
  return (await fileStore.getByteCount(originalPath)) > 0 ? originalPath : null;
}

async function isMetadataFreeImage(fileStore: FileStore, path: string): Promise<boolean> {
  if (path.endsWith('.jpg')) return isMetadataFreeJpeg(await fileStore.readBytes(path));
  return path.endsWith('.png') && isMetadataFreePng(await fileStore.readBytes(path));
}

/** Copies `sourcePath` if it has no metadata, and otherwise re-encodes only its pixels. */
async function copyImageWithoutMetadata(
  { fileStore, imageProcessor }: Dependencies<'fileStore' | 'imageProcessor'>,
  sourcePath: string,
  outputPath: string,
  extension: keyof typeof ENCODINGS,
): Promise<void> {
  if (await isMetadataFreeImage(fileStore, sourcePath))
    return fileStore.copy(sourcePath, outputPath);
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
    // Any change would break the issuer's signature, without which Wallet rejects the pass.
    return createExportedFile(dependencies, document, walletFormat, signal, (path) =>
      dependencies.fileStore.copy(originalPath, path),
    );
  }
  const extension = /\.(png|gif)$/.test(originalPath) ? 'png' : 'jpg';
  return createExportedFile(dependencies, document, extension, signal, (path) =>
    copyImageWithoutMetadata(dependencies, originalPath, path, extension),
  );
}
