import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema, MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import { captureStrings } from '@/lib/i18n/strings';

import { listUsedFiles, type Draft, type DraftFile, type DraftInfo, type DraftPage } from './draft';

export function getDefaultInfo(draft: Draft): DocumentInfo {
  const title = captureStrings.formatDefaultTitle(draft.createdAt);
  return { title, categoryId: null, notes: '', isFavorite: false };
}

export function omitDefaultTitle(draft: Draft, info: DocumentInfo): DraftInfo {
  const { title, ...otherInfo } = info;
  return title === getDefaultInfo(draft).title ? otherInfo : info;
}

/** Returns the file that all of `pages` were imported from, or null for several files or a scan. */
export function getOriginalFile(draft: Draft, pages: readonly DraftPage[]): DraftFile | null {
  const [file, ...otherFiles] = listUsedFiles(draft, pages);
  return file && file.sourceType !== 'scan' && otherFiles.length === 0 ? file : null;
}

/**
 * Returns the base name of the original file of `pages` as a title, or null if it is not a valid
 * one.
 */
export function getFileTitle(draft: Draft, pages: readonly DraftPage[]): string | null {
  const fileName = getOriginalFile(draft, pages)?.name ?? '';
  const baseName = fileName
    .normalize()
    .replace(/\.(pdf|jpe?g|png|gif|webp|avif|hei[cf]|tiff?|pkpass(es)?)$/i, '');
  const title = [...baseName].slice(0, MAX_TITLE_LENGTH).join('');
  return documentInfoSchema.shape.title.safeParse(title).data ?? null;
}
