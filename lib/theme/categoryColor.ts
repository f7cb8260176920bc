import { getColorIndex } from '@/lib/features/categories/categoryColorIndex';

import type { ColorName } from './palette';

const CATEGORY_COLORS = ['primaryText', 'violet', 'pink', 'warning', 'success'] as const;

export function getCategoryColor(categoryId: string): ColorName {
  return CATEGORY_COLORS[getColorIndex(categoryId)] ?? 'primaryText';
}
