import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getEncoderInput } from '@/lib/features/codes/encoderInput';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import type { SyncQuality } from '@/lib/features/settings/settings';

import { addClip, locateClips, type Clip } from './clip';
import type { DocumentParts, SyncOptions } from './syncOptions';
import type { SendRequest, WatchItem, WatchSelection } from './watchItem';

const MAX_PRESELECTED_PAGE_COUNT = 5;
const MAX_PRESELECTED_CODE_COUNT = 10;

const EMPTY_SELECTION: Omit<WatchSelection, 'quality'> = {
  pageIds: [],
  codeIds: [],
  clips: [],
  includeText: false,
  includeNotes: false,
  isPinned: false,
};

/** What the user has changed on Sync to Watch. The rest follows the initial selection. */
export interface SelectionChanges extends Partial<Omit<WatchSelection, 'codeIds'>> {
  /** By code id, so that a code that is found after a change is still preselected. */
  codeChoices?: Readonly<Record<string, boolean>>;
}

/**
 * True if `code` is likely a ticket. An item opens on its code, which does not suit a manual's
 * barcode or link.
 */
function isNonUrlMatrixCode(code: DetectedCode): boolean {
  return !isLinearFormat(code.format) && !code.isUrl;
}

/** Lists those of `codes` that are passes, and others up to `MAX_PRESELECTED_CODE_COUNT` in all. */
function listPreselectedCodes({ pages, codes, passesByCodeId }: DocumentParts): DetectedCode[] {
  const isShort = pages.length <= MAX_PRESELECTED_PAGE_COUNT;
  const isPass = (code: DetectedCode): boolean => Boolean(passesByCodeId[code.id]?.length);
  return codes
    .filter((code) => isShort || isPass(code) || isNonUrlMatrixCode(code))
    .filter((code, index) => isPass(code) || index < MAX_PRESELECTED_CODE_COUNT);
}

/** Omits those of `parts.codes` whose exact payload is unknown, since they cannot be redrawn. */
function listPreselectedCodeIds(parts: DocumentParts): string[] {
  return listPreselectedCodes(parts)
    .filter((code) => getEncoderInput(code))
    .map((code) => code.id);
}

/**
 * Selects the preselected codes, and the pages and text if `parts` has at most
 * `MAX_PRESELECTED_PAGE_COUNT` pages.
 */
function getDefaultSelection(parts: DocumentParts, quality: SyncQuality): WatchSelection {
  const isShort = parts.pages.length <= MAX_PRESELECTED_PAGE_COUNT;
  const codeIds = listPreselectedCodeIds(parts);
  // The page of a code that cannot be redrawn is selected instead.
  const inexactCodes = listPreselectedCodes(parts).filter((code) => !codeIds.includes(code.id));
  return {
    ...EMPTY_SELECTION,
    pageIds: isShort ? parts.pages.map((page) => page.id) : inexactCodes.map((code) => code.pageId),
    codeIds,
    includeText: isShort,
    quality,
  };
}

/** True if `selection` has every page and every preselected code. */
export function isEntireDocumentSelected(
  selection: Pick<WatchSelection, 'pageIds' | 'codeIds'>,
  parts: DocumentParts,
): boolean {
  const pageIds = new Set(selection.pageIds);
  return (
    parts.pages.every((page) => pageIds.has(page.id)) &&
    listPreselectedCodeIds(parts).every((id) => selection.codeIds.includes(id))
  );
}

/**
 * Returns the selection of `item`, with the pages and codes of `parts` that its `FollowRules` add.
 */
export function extendSelection(item: WatchItem, parts: DocumentParts): WatchSelection {
  if (!item.isWhole && !item.isAwaitingCodes) return item;
  const candidateIds = item.isWhole
    ? parts.codes.map((code) => code.id)
    : listPreselectedCodeIds(parts);
  const followedIds = candidateIds.filter((id) => !item.declinedCodeIds.includes(id));
  return {
    ...item,
    pageIds: item.isWhole ? parts.pages.map((page) => page.id) : item.pageIds,
    codeIds: [...new Set([...item.codeIds, ...followedIds])],
  };
}

/**
 * Applies `changes` to the item's selection or the default one. Ids are in the order of `options`.
 */
export function resolveSelection(
  options: SyncOptions,
  defaultQuality: SyncQuality,
  changes: SelectionChanges,
): WatchSelection {
  const initial = options.item
    ? extendSelection(options.item, options)
    : getDefaultSelection(options, defaultQuality);
  const { pageIds, clips, includeText, includeNotes, isPinned, quality, codeChoices } = {
    ...initial,
    ...changes,
  };
  const selectedPageIds = new Set(pageIds);
  return {
    pageIds: options.pages.map((page) => page.id).filter((id) => selectedPageIds.has(id)),
    codeIds: options.codes
      .map((code) => code.id)
      .filter((id) => codeChoices?.[id] ?? initial.codeIds.includes(id)),
    clips: locateClips(clips, options.pages).map(({ clip }) => clip),
    includeText,
    includeNotes: includeNotes && options.libraryDocument.notes !== '',
    isPinned,
    quality,
  };
}

export function isSelectionEmpty(selection: WatchSelection): boolean {
  const { pageIds, codeIds, clips, includeText, includeNotes } = selection;
  return pageIds.length + codeIds.length + clips.length === 0 && !includeText && !includeNotes;
}

/** Adds `clip` to `item`. Without an item, `clip` is the only content, at `defaultQuality`. */
export function createClipRequest(
  item: WatchItem | null,
  clip: Clip,
  defaultQuality: SyncQuality,
): SendRequest & WatchSelection {
  const selection = item ?? { ...EMPTY_SELECTION, quality: defaultQuality };
  return { ...selection, clips: addClip(selection.clips, clip) };
}

/**
 * With `isAwaitingCodes`, the item gains the codes that are found later, and no other of `parts`.
 */
export function createSendRequest(
  parts: DocumentParts,
  selection: WatchSelection,
  isAwaitingCodes: boolean,
): SendRequest {
  const codeIds = parts.codes.map(({ id }) => id);
  const declinedCodeIds = codeIds.filter((id) => !selection.codeIds.includes(id));
  return { ...selection, isAwaitingCodes, declinedCodeIds };
}
