import type { SqlReader } from '@/lib/database/database';
import { listCodes } from '@/lib/features/codes/codeRows';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { encodeCode } from '@/lib/features/codes/encodeCode';
import { getEncoderInput } from '@/lib/features/codes/encoderInput';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import type { SyncQuality } from '@/lib/features/settings/settings';

import type { SyncOptions } from './syncOptions';
import type { WatchSelection } from './watchItem';

const MAX_PRESELECTED_PAGE_COUNT = 5;
const MAX_PRESELECTED_CODE_COUNT = 10;

/** What the owner has changed on Sync to Watch. The rest follows the initial selection. */
export interface SelectionChanges extends Partial<Omit<WatchSelection, 'codeIds'>> {
  /** By code id, so that a code that is found after a change is still preselected. */
  codeChoices?: Readonly<Record<string, boolean>>;
}

/** An item opens on its code, which suits a booking's pass but not a manual's barcode or link. */
function isLikelyTicket(code: DetectedCode): boolean {
  return !isLinearFormat(code.format) && !code.isUrl;
}

/** A short document goes whole, except its notes. Of a long one, only its tickets are ticked. */
function getDefaultSelection({ pages, codes }: SyncOptions, quality: SyncQuality): WatchSelection {
  const isShort = pages.length <= MAX_PRESELECTED_PAGE_COUNT;
  const firstCodes = (isShort ? codes : codes.filter(isLikelyTicket)).slice(
    0,
    MAX_PRESELECTED_CODE_COUNT,
  );
  // A code whose exact payload is unknown cannot be redrawn, so its page stands in for it.
  const inexactCodes = firstCodes.filter((code) => !getEncoderInput(code));
  return {
    pageIds: isShort ? pages.map((page) => page.id) : inexactCodes.map((code) => code.pageId),
    codeIds: firstCodes.filter((code) => !inexactCodes.includes(code)).map((code) => code.id),
    includeText: isShort,
    includeNotes: false,
    quality,
  };
}

/** Applies `changes` to the item's selection or the default one. The ids are in page order. */
export function resolveSelection(
  options: SyncOptions,
  defaultQuality: SyncQuality,
  changes: SelectionChanges,
): WatchSelection {
  const initial = options.item ?? getDefaultSelection(options, defaultQuality);
  const { pageIds, includeText, includeNotes, quality, codeChoices } = { ...initial, ...changes };
  const selectedPageIds = new Set(pageIds);
  return {
    pageIds: options.pages.map((page) => page.id).filter((id) => selectedPageIds.has(id)),
    codeIds: options.codes
      .map((code) => code.id)
      .filter((id) => codeChoices?.[id] ?? initial.codeIds.includes(id)),
    includeText,
    includeNotes: includeNotes && options.libraryDocument.notes !== '',
    quality,
  };
}

export function isSelectionEmpty(selection: WatchSelection): boolean {
  const { pageIds, codeIds, includeText, includeNotes } = selection;
  return pageIds.length === 0 && codeIds.length === 0 && !includeText && !includeNotes;
}

/** Returns those of the document's `codeIds` that the watch can redraw. */
export async function filterDrawableCodes(
  reader: SqlReader,
  documentId: string,
  codeIds: readonly string[],
): Promise<string[]> {
  const drawableCodeIds: string[] = [];
  for (const code of await listCodes(reader, documentId)) {
    if (codeIds.includes(code.id) && (await encodeCode(code))) drawableCodeIds.push(code.id);
  }
  return drawableCodeIds;
}
