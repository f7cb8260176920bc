import { fromByteArray } from 'base64-js';

import { getModuleMatrix } from '@/lib/features/codes/storedMatrices';
import { getVariantSize } from '@/lib/features/pages/pageFiles';
import { getCodeLabel } from '@/lib/i18n/codes';

import { PROTOCOL_VERSION, type UpsertMessage, type WatchCode, type WatchPage } from './messages';
import { getWatchCodeFormat } from './watchCodeFormat';
import type { WatchContent } from './watchContent';
import { ensureWatchCopy, getWatchVariant, type WatchCopyDependencies } from './watchCopies';

async function encodeWatchCodes({ codes, createdAt }: WatchContent): Promise<WatchCode[]> {
  const watchCodes: WatchCode[] = [];
  for (const code of codes) {
    const moduleMatrix = await getModuleMatrix(code);
    if (!moduleMatrix) continue;
    const format = getWatchCodeFormat(code.format);
    const label = getCodeLabel(code, createdAt);
    watchCodes.push({ format, value: code.value, label, moduleMatrix });
  }
  return watchCodes;
}

/** Returns the upsert's JSON in UTF-8, or null if `isCancelled` became true between two pages. */
export async function buildPayload(
  dependencies: WatchCopyDependencies,
  content: WatchContent,
  revision: number,
  isCancelled: () => boolean,
): Promise<Uint8Array | null> {
  const { itemId, title, updatedAt, quality, text, notes } = content;
  const pages: WatchPage[] = [];
  for (const { image, pageIndex } of content.pages) {
    if (isCancelled()) return null;
    const path = await ensureWatchCopy(dependencies, image, quality);
    const jpegBase64 = fromByteArray(await dependencies.fileStore.readBytes(path));
    const { width, height } = getVariantSize(image, getWatchVariant(quality));
    pages.push({ idx: pageIndex, jpegBase64, w: width, h: height });
  }
  const codes = await encodeWatchCodes(content);

  const message: UpsertMessage = {
    op: 'upsert',
    version: PROTOCOL_VERSION,
    itemId,
    revision,
    title,
    updatedAt,
    pages,
    ...(text !== '' && { text }),
    ...(notes !== '' && { notes }),
    ...(codes.length > 0 && { codes }),
  };
  return new TextEncoder().encode(JSON.stringify(message));
}
