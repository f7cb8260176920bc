import { WALLET_FORMATS } from '@/lib/features/pages/walletPass';
import { SOURCES_DIRECTORY } from '@/lib/features/storage/directories';

/**
 * The fields in a source file's name, which order recovered pages without a database:
 * `<time>_<index>_<scan|file>_<document key>_<file key>[_<page index>].<extension>`.
 */
export interface SourceName {
  addedAt: number;
  isScan: boolean;
  /** Equal for the files that were added to one draft or document. */
  documentKey: string;
}

const KEY_LENGTH = 8;
const SOURCE_NAME_PATTERN = /\/(\d+)_\d+_(scan|file)_([\w-]{8})_/;
const RENDERED_PAGE_SUFFIX_PATTERN = /_\d{3}\.jpg$/;

export function createSourcePath(file: {
  id: string;
  index: number;
  addedAt: number;
  isScan: boolean;
  documentId: string;
  extension: string;
}): string {
  const name = [
    file.addedAt,
    String(file.index).padStart(4, '0'),
    file.isScan ? 'scan' : 'file',
    file.documentId.slice(0, KEY_LENGTH),
    file.id.slice(0, KEY_LENGTH),
  ].join('_');
  return `${SOURCES_DIRECTORY}/${name}.${file.extension}`;
}

/**
 * Returns the fields in the name of `path`, or null for a format version 1 name, which is a UUID.
 */
export function parseSourcePath(path: string): SourceName | null {
  const [, time, kind, documentKey] = SOURCE_NAME_PATTERN.exec(path) ?? [];
  return documentKey ? { addedAt: Number(time), isScan: kind === 'scan', documentKey } : null;
}

/** True if the file at `path` was first added to the draft or document with the id `documentId`. */
export function hasDocumentKey(path: string, documentId: string): boolean {
  return parseSourcePath(path)?.documentKey === documentId.slice(0, KEY_LENGTH);
}

/** Returns the path of the image of `pageIndex` in `filePath`, a PDF, TIFF or Wallet file. */
export function getRenderedPagePath(filePath: string, pageIndex: number): string {
  return filePath.replace(/\.\w+$/, `_${String(pageIndex).padStart(3, '0')}.jpg`);
}

/** Lists the paths from which `getRenderedPagePath` can have made `path`. */
export function listPossibleOriginalPaths(path: string): string[] {
  if (!RENDERED_PAGE_SUFFIX_PATTERN.test(path)) return [];
  return ['pdf', 'tif', ...WALLET_FORMATS].map((extension) =>
    path.replace(RENDERED_PAGE_SUFFIX_PATTERN, `.${extension}`),
  );
}
