import type { PageImage } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { SyncQuality } from '@/lib/features/settings/settings';
import type { Dependencies } from '@/lib/foundation/dependencies';

import { getClipKey, locateClips, type Clip } from './clip';
import { summarizeText, type SyncOptions } from './syncOptions';
import { getTileLayout, MAX_TILE_SIDES } from './tileLayout';
import { readClipText } from './watchContent';
import { ensureWatchCopy, type CopySource, type WatchCopyDependencies } from './watchCopies';
import type { WatchSelection } from './watchItem';
import { MAX_TEXT_LENGTH } from './watchText';

/** A typical A4 page in base64. A page counts as at least this much, however small its copy is. */
const TYPICAL_TILE_BYTES: Record<SyncQuality, number> = { standard: 70_000, compact: 31_000 };
const TYPICAL_TEXT_CLIP_BYTES = 1000;

// The title, the ids and the JSON keys.
const ENVELOPE_BYTES = 500;
// A module matrix takes one byte for each module, and a character takes about 20 modules.
const CODE_BASE_BYTES = 600;
const CODE_BYTES_PER_CHARACTER = 24;

/** A clip or a page. Its size is known exactly only once it is rendered. */
export interface MeasurablePart extends CopySource {
  /** The clip's key, or the page's id. */
  id: string;
  clip?: Clip;
}

export interface Measurement {
  /** The size in a payload, in which an image is base64. */
  byteCount: number;
  /** Empty for a clip that is sent as text. */
  tilePaths: string[];
}

/** Lists the clips and the pages of `selection`, in the order of the item. */
export function listMeasurableParts(
  { pages }: SyncOptions,
  selection: WatchSelection,
): MeasurablePart[] {
  const pageIds = new Set(selection.pageIds);
  return [
    ...locateClips(selection.clips, pages).map((part) => ({ ...part, id: getClipKey(part.clip) })),
    ...pages.filter(({ id }) => pageIds.has(id)).map((page) => ({ page, id: page.id })),
  ];
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Renders the copy of `part` if it needs one, which also caches it for the payload. */
export async function measurePart(
  dependencies: WatchCopyDependencies & Dependencies<'database'>,
  part: MeasurablePart,
  quality: SyncQuality,
): Promise<Measurement> {
  const text = part.clip ? await readClipText(dependencies.database, part.clip) : '';
  if (text !== '') return { byteCount: countUtf8Bytes(text), tilePaths: [] };

  const tilePaths = await ensureWatchCopy(dependencies, part, quality);
  let byteCount = 0;
  for (const path of tilePaths) {
    byteCount += 4 * Math.ceil((await dependencies.fileStore.getByteCount(path)) / 3);
  }
  return { byteCount, tilePaths };
}

function estimateImageBytes(image: PageImage, quality: SyncQuality): number {
  const { height } = getTileLayout(getEditedSize(image), quality).size;
  return Math.ceil((TYPICAL_TILE_BYTES[quality] * height) / MAX_TILE_SIDES[quality]);
}

function estimatePartBytes({ page, image, clip }: MeasurablePart, quality: SyncQuality): number {
  return clip?.kind === 'text'
    ? TYPICAL_TEXT_CLIP_BYTES
    : estimateImageBytes(image ?? page, quality);
}

/** `measuredByteCounts` holds the size of the clips and pages that are measured, by their `id`. */
export function estimatePayloadBytes(
  options: SyncOptions,
  selection: WatchSelection,
  measuredByteCounts: ReadonlyMap<string, number> = new Map(),
): number {
  const { libraryDocument, codes } = options;
  const { quality } = selection;
  let byteCount = ENVELOPE_BYTES;
  for (const part of listMeasurableParts(options, selection)) {
    const partByteCount = measuredByteCounts.get(part.id) ?? estimatePartBytes(part, quality);
    byteCount += Math.max(partByteCount, part.clip ? 0 : TYPICAL_TILE_BYTES[quality]);
  }
  for (const { id, value } of codes) {
    if (!selection.codeIds.includes(id)) continue;
    byteCount += CODE_BASE_BYTES + value.length * CODE_BYTES_PER_CHARACTER;
  }
  if (selection.includeText) {
    const text = summarizeText(options, selection);
    byteCount += Math.ceil(text.byteCount * Math.min(1, MAX_TEXT_LENGTH / text.characterCount));
  }
  if (selection.includeNotes) byteCount += countUtf8Bytes(libraryDocument.notes);
  return byteCount;
}
