import type { LibraryItem, LibraryItemPage } from './libraryItems';
import { getMonth, type Month, type MonthSummary } from './totals';

export type ListRow = { key: string } & (
  | { kind: 'cards'; items: LibraryItem[]; isGroupedByMonth: boolean }
  /** `summary` is undefined if a date changed during the read. The next read has it. */
  | { kind: 'month'; month: Month; summary: MonthSummary | undefined }
  | { kind: 'similarHeader' }
);

export function isCompleteSearch(pages: readonly LibraryItemPage[] | undefined): boolean {
  return pages?.some(({ isSearch, nextOffset }) => isSearch && nextOffset === null) ?? false;
}

function buildCardRows(
  items: readonly LibraryItem[],
  columnCount: number,
  isGroupedByMonth: boolean,
): ListRow[] {
  return items.flatMap(({ id }, index): ListRow[] => {
    if (index % columnCount !== 0) return [];
    const rowItems = items.slice(index, index + columnCount);
    return [{ kind: 'cards', key: id, items: rowItems, isGroupedByMonth }];
  });
}

function buildMonthRows(
  items: readonly LibraryItem[],
  summaries: readonly MonthSummary[],
  columnCount: number,
): ListRow[] {
  const summariesByMonth = new Map(summaries.map((summary) => [summary.month, summary]));
  const itemsByMonth = new Map<Month, LibraryItem[]>();
  for (const item of items) {
    const month = getMonth(item.date);
    const monthItems = itemsByMonth.get(month) ?? [];
    monthItems.push(item);
    itemsByMonth.set(month, monthItems);
  }
  return [...itemsByMonth].flatMap(([month, monthItems]): ListRow[] => [
    { kind: 'month', key: `month ${month}`, month, summary: summariesByMonth.get(month) },
    ...buildCardRows(monthItems, columnCount, true),
  ]);
}

/** Arranges the loaded `pages`, then `similarItems`, as headers and rows of `columnCount` cards. */
export function buildListRows(
  pages: readonly LibraryItemPage[],
  similarItems: readonly LibraryItem[],
  columnCount: number,
): ListRow[] {
  // Pages and similar matches are read at different times, so a document can be in two of them.
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  const items = [...itemsById.values()];
  const unlistedSimilarItems = similarItems.filter(({ id }) => !itemsById.has(id));

  const summaries = pages.flatMap((page) => page.monthSummaries ?? []);
  const rows = pages[0]?.monthSummaries
    ? buildMonthRows(items, summaries, columnCount)
    : buildCardRows(items, columnCount, false);
  if (!isCompleteSearch(pages) || unlistedSimilarItems.length === 0) return rows;
  return [
    ...rows,
    { kind: 'similarHeader', key: 'similarHeader' },
    ...buildCardRows(unlistedSimilarItems, columnCount, false),
  ];
}
