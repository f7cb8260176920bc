import { getCodeArea } from '@/lib/features/codes/codeArea';
import { hasBounds } from '@/lib/features/codes/codeBounds';
import { listPageCodes } from '@/lib/features/codes/codeRows';
import type { FoundCode } from '@/lib/features/codes/detectedCode';
import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { QUIET_ZONE_MODULE_COUNTS } from '@/lib/features/codes/moduleMatrix';
import { getModuleMatrix } from '@/lib/features/codes/storedMatrices';
import type { Page, PageImage } from '@/lib/features/pages/page';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

// A detector's bounds can miss the outermost modules.
const EXTRA_MARGIN_MODULE_COUNT = 4;

export type CodeAreaDependencies = Dependencies<
  'codeDetector' | 'database' | 'fileStore' | 'idGenerator' | 'imageProcessor' | 'logger'
>;

export interface CodeArea {
  image: PageImage;
  /** The estimated side of one module, in pixels of `image`. */
  moduleSize: number;
}

/** Lists the stored codes of `page`, or detects them if its code scan is still outstanding. */
async function listCodes(dependencies: CodeAreaDependencies, page: Page): Promise<FoundCode[]> {
  const storedCodes = (await listPageCodes(dependencies.database, page.id)).filter(hasBounds);
  if (page.codeScanStatus === 'done' || page.codeScanStatus === 'failed') return storedCodes;
  return detectPageCodes(dependencies, page).catch((error: unknown) => {
    logError(dependencies.logger, 'detectPageCodes', error);
    return storedCodes;
  });
}

/** Estimates the module size of `code` from its bounds and the dimensions of its matrix. */
async function measureCode(page: Page, code: FoundCode): Promise<CodeArea> {
  const matrix = await getModuleMatrix(code);
  if (!matrix) return { image: getCodeArea(page, code), moduleSize: 1 };
  const pageSize = getEditedSize(page);
  const { width, height } = scaleBounds(code.bounds, pageSize.width, pageSize.height);
  const longSide = Math.max(width, height, 1);
  const moduleSize =
    matrix.rows.length === 1
      ? longSide / matrix.columnCount
      : Math.sqrt((width * height) / (matrix.columnCount * matrix.rows.length));
  const marginModuleCount = QUIET_ZONE_MODULE_COUNTS[code.format] + EXTRA_MARGIN_MODULE_COUNT;
  return {
    image: getCodeArea(page, code, (marginModuleCount * moduleSize) / longSide),
    moduleSize,
  };
}

/** Lists the areas of the codes of `page`, by descending module size. */
export async function listCodeAreas(
  dependencies: CodeAreaDependencies,
  page: Page,
): Promise<CodeArea[]> {
  const areas: CodeArea[] = [];
  for (const code of await listCodes(dependencies, page)) {
    areas.push(await measureCode(page, code));
  }
  return areas.sort((first, second) => second.moduleSize - first.moduleSize);
}
