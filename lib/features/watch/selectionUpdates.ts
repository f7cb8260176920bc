import type { Transaction } from '@/lib/database/database';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getModuleMatrix } from '@/lib/features/codes/storedMatrices';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { getRecognitionSummary, isOutstanding } from '@/lib/features/recognition/recognitionStatus';

import { locateClips } from './clip';
import { extendSelection, isEntireDocumentSelected } from './selection';
import { readDocumentParts } from './syncOptions';
import type { SendRequest, WatchItem } from './watchItem';
import { saveClips, saveSelection, type ItemTarget } from './watchItemRows';

/** Returns those of `codeIds` that the watch can redraw. */
async function filterDrawableCodes(
  codes: readonly DetectedCode[],
  codeIds: readonly string[],
): Promise<string[]> {
  const drawableCodeIds: string[] = [];
  for (const code of codes) {
    if (codeIds.includes(code.id) && (await getModuleMatrix(code))) drawableCodeIds.push(code.id);
  }
  return drawableCodeIds;
}

/** Stores `request`, and derives the rules that it leaves out from the document's current parts. */
export async function storeRequest(
  transaction: Transaction,
  target: ItemTarget,
  request: SendRequest,
): Promise<void> {
  const parts = await readDocumentParts(transaction, target.documentId);
  const codeIds = await filterDrawableCodes(parts.codes, request.codeIds);
  const { isAwaitingCodes = false } = request;
  await saveSelection(transaction, target, {
    ...request,
    codeIds,
    isWhole: request.isWhole ?? (!isAwaitingCodes && isEntireDocumentSelected(request, parts)),
    declinedCodeIds: isAwaitingCodes
      ? request.declinedCodeIds
      : parts.codes.map((code) => code.id).filter((id) => !codeIds.includes(id)),
    hadCodes: request.hadCodes === true || codeIds.length > 0,
  });
}

/** Adds the pages and codes that `item` follows, and starts or ends its wait for the code scan. */
async function addFollowedParts(transaction: Transaction, item: WatchItem): Promise<void> {
  if (!item.isWhole && !item.isAwaitingCodes) return;
  const { id: newItemId, documentId, payloadBytes: estimatedByteCount } = item;
  const parts = await readDocumentParts(transaction, documentId);
  const { pageIds, codeIds } = extendSelection(item, parts);
  const { codeScanStatus } = await getRecognitionSummary(transaction, documentId);

  const hasNewPages = pageIds.length > item.pageIds.length;
  const hasNewCodes = codeIds.length > item.codeIds.length;
  const isAwaitingCodes = (item.isAwaitingCodes || hasNewPages) && isOutstanding(codeScanStatus);
  if (!hasNewPages && !hasNewCodes && isAwaitingCodes === item.isAwaitingCodes) return;

  // `storeRequest` derives an undefined `isWhole` once `isAwaitingCodes` is false.
  const isWhole = item.isWhole || undefined;
  await storeRequest(
    transaction,
    { newItemId, documentId, estimatedByteCount },
    { ...item, pageIds, codeIds, isAwaitingCodes, isWhole },
  );
}

async function deleteCroppedClips(transaction: Transaction, item: WatchItem): Promise<void> {
  if (item.clips.length === 0) return;
  const pages = await listPageImages(transaction, item.documentId);
  const clips = locateClips(item.clips, pages).map(({ clip }) => clip);
  if (clips.length < item.clips.length) await saveClips(transaction, item.id, clips);
}

/** Reconciles the stored selection of `item` with its document's pages and codes. */
export async function updateSelection(transaction: Transaction, item: WatchItem): Promise<void> {
  await addFollowedParts(transaction, item);
  await deleteCroppedClips(transaction, item);
}
