import type { PageImage } from '@/lib/features/pages/page';
import { cropPage } from '@/lib/features/pages/pageBounds';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';

import type { DetectedCode } from './detectedCode';

const MARGIN_RATIO = 0.15;

/** Returns `page` cropped to `bounds` plus a margin of `marginRatio` times their long side. */
export function getCodeArea(
  page: PageImage,
  { bounds }: Pick<DetectedCode, 'bounds'>,
  marginRatio = MARGIN_RATIO,
): PageImage {
  const pageSize = getEditedSize(page);
  const margin =
    marginRatio * Math.max(bounds.width * pageSize.width, bounds.height * pageSize.height, 1);
  const left = Math.max(0, Math.floor(bounds.x * pageSize.width - margin));
  const top = Math.max(0, Math.floor(bounds.y * pageSize.height - margin));
  const right = Math.min(pageSize.width, (bounds.x + bounds.width) * pageSize.width + margin);
  const bottom = Math.min(pageSize.height, (bounds.y + bounds.height) * pageSize.height + margin);
  return cropPage(page, {
    x: left,
    y: top,
    width: Math.ceil(right) - left,
    height: Math.ceil(bottom) - top,
  });
}
