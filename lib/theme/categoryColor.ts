import type { ColorName } from './palette';

const CATEGORY_COLORS = ['primaryText', 'violet', 'pink', 'warning', 'success'] as const;

/** `colorIndex` is null for Uncategorized. */
export function getCategoryColor(colorIndex: number | null): ColorName {
  if (colorIndex === null) return 'textSecondary';
  return CATEGORY_COLORS[colorIndex] ?? 'textSecondary';
}
