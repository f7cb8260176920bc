import type { SyncQuality } from '@/lib/features/settings/settings';

import { summarizeText, type SyncOptions } from './syncOptions';
import type { WatchSelection } from './watchItem';
import { MAX_TEXT_LENGTH } from './watchText';

/** A typical page in base64. A page counts as at least this much, also before it is measured. */
const MIN_PAGE_BYTES: Record<SyncQuality, number> = { standard: 70_000, compact: 31_000 };

// The title, the ids and the JSON keys.
const ENVELOPE_BYTES = 500;
// A module matrix takes one byte for each module, and a character takes about 20 modules.
const CODE_BASE_BYTES = 600;
const CODE_BYTES_PER_CHARACTER = 24;

/** `measuredByteCounts` holds the base64 size of the selected pages that are measured, by id. */
export function estimatePayloadBytes(
  options: SyncOptions,
  selection: WatchSelection,
  measuredByteCounts: ReadonlyMap<string, number> = new Map(),
): number {
  const { libraryDocument, codes } = options;
  let byteCount = ENVELOPE_BYTES;
  for (const pageId of selection.pageIds) {
    byteCount += Math.max(measuredByteCounts.get(pageId) ?? 0, MIN_PAGE_BYTES[selection.quality]);
  }
  for (const { id, value } of codes) {
    if (!selection.codeIds.includes(id)) continue;
    byteCount += CODE_BASE_BYTES + value.length * CODE_BYTES_PER_CHARACTER;
  }
  if (selection.includeText) {
    const text = summarizeText(options, selection);
    byteCount += Math.ceil(text.byteCount * Math.min(1, MAX_TEXT_LENGTH / text.characterCount));
  }
  if (selection.includeNotes) byteCount += new TextEncoder().encode(libraryDocument.notes).length;
  return byteCount;
}
