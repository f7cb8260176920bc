import type { IdGenerator } from '@/lib/services/idGenerator';

const COLOR_COUNT = 5;

/** The color depends on `categoryId` alone, so it survives a rename and a restore. */
export function getColorIndex(categoryId: string): number {
  const checksum = [...categoryId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % COLOR_COUNT;
}

/** Draws ids until one has a color that the fewest of `existingIds` have. */
export function createCategoryId(idGenerator: IdGenerator, existingIds: readonly string[]): string {
  const useCounts = Array.from(
    { length: COLOR_COUNT },
    (_, colorIndex) => existingIds.filter((id) => getColorIndex(id) === colorIndex).length,
  );
  while (true) {
    const id = idGenerator.createId();
    if (useCounts[getColorIndex(id)] === Math.min(...useCounts)) return id;
  }
}
