import type { ColorName } from './palette';

const CATEGORY_COLORS = ['primaryText', 'violet', 'pink', 'warning', 'success'] as const;

/** The color depends on `categoryId` alone, so it survives a rename and a restore. */
export function getCategoryColor(categoryId: string): ColorName {
  const checksum = [...categoryId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CATEGORY_COLORS[checksum % CATEGORY_COLORS.length] ?? 'primaryText';
}
