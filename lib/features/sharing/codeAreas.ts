import { getCodeArea } from '@/lib/features/codes/codeArea';
import { listPageCodes } from '@/lib/features/codes/codeRows';
import type { FoundCode } from '@/lib/features/codes/detectedCode';
import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { encodeCode } from '@/lib/features/codes/encodeCode';
import type { Page, PageImage } from '@/lib/features/pages/page';
import { scaleBounds } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { logError } from '@/lib/services/logger';

export type CodeAreaDependencies = Dependencies<
  'codeDetector' | 'database' | 'fileStore' | 'idGenerator' | 'imageProcessor' | 'logger'
>;

export interface CodeArea {
  image: PageImage;
  /** The estimated side of one module, in pixels of `image`. */
  moduleSize: number;
}

/** A page can be shared before the recognition queue reaches it. */
async function listCodes(dependencies: CodeAreaDependencies, page: Page): Promise<FoundCode[]> {
  const storedCodes = await listPageCodes(dependencies.database, page.id);
  if (page.codeScanStatus === 'done' || page.codeScanStatus === 'failed') return storedCodes;
  return detectPageCodes(dependencies, page).catch((error: unknown) => {
    logError(dependencies.logger, 'detectPageCodes', error);
    return storedCodes;
  });
}

/** Divides the bounds by the modules that the payload needs. Returns 1 where those are unknown. */
async function estimateModuleSize(page: Page, code: FoundCode): Promise<number> {
  const matrix = await encodeCode(code);
  if (!matrix) return 1;
  const pageSize = getEditedSize(page);
  const { width, height } = scaleBounds(code.bounds, pageSize.width, pageSize.height);
  return matrix.rows.length === 1
    ? Math.max(width, height) / matrix.columnCount
    : Math.sqrt((width * height) / (matrix.columnCount * matrix.rows.length));
}

/** Lists the areas of the page's codes, from the coarsest to the densest. */
export async function listCodeAreas(
  dependencies: CodeAreaDependencies,
  page: Page,
): Promise<CodeArea[]> {
  const areas: CodeArea[] = [];
  for (const code of await listCodes(dependencies, page)) {
    areas.push({
      image: getCodeArea(page, code),
      moduleSize: await estimateModuleSize(page, code),
    });
  }
  return areas.sort((first, second) => second.moduleSize - first.moduleSize);
}
