import { applyCorrection } from '@/lib/features/drafts/corrections';
import type { Draft, DraftFile, DraftPage } from '@/lib/features/drafts/draft';
import { isRecoveredFile } from '@/lib/features/drafts/recoveredFiles';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { getSourceSize } from '@/lib/features/pages/pageGeometry';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { logError } from '@/lib/services/logger';

export type CorrectionDependencies = Dependencies<
  'cornerDetector' | 'fileStore' | 'imageProcessor' | 'logger'
>;

/**
 * True if `file` is eligible for `correctPhoto`. Scans are already straightened, and a recovered
 * file of `draft` can be a scan.
 */
export function isCorrectableFile(draft: Draft, file: DraftFile): boolean {
  const hasRenderedPages = file.path.endsWith('.tif') || getWalletFormat(file.path) !== null;
  return file.sourceType === 'image' && !hasRenderedPages && !isRecoveredFile(draft, file);
}

/**
 * Returns `page` with `applyCorrection` and a rendered thumbnail if the corner detection is
 * confident. Otherwise, or if a step fails, returns `page` unchanged. Rejects only if storage is
 * full.
 */
export async function correctPhoto(
  dependencies: CorrectionDependencies,
  page: DraftPage,
): Promise<DraftPage> {
  const { cornerDetector, fileStore, logger } = dependencies;
  try {
    const uri = fileStore.getUri(page.sourcePath);
    const detection = await cornerDetector.detectCorners(uri, getSourceSize(page));
    if (!detection?.isConfident) return page;
    const correctedPage = applyCorrection(page, detection.corners);
    await ensureVariant(dependencies, correctedPage, 'thumbnail');
    return correctedPage;
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    logError(logger, 'correctPhoto', error);
    return page;
  }
}
