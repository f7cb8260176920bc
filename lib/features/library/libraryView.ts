import type { SqlReader } from '@/lib/database/database';
import {
  countDocuments,
  getDocumentCount,
  getFilterKey,
  type LibraryFilter,
} from '@/lib/database/libraryFilter';
import { queryIds } from '@/lib/database/queryIds';
import { parseQuery, type QueryWord } from '@/lib/features/search/parseQuery';
import { buildSearchCondition } from '@/lib/features/search/searchCondition';
import {
  getRankedPage,
  type DocumentIdPage,
  type RowRange,
} from '@/lib/features/search/searchDocuments';
import { searchSimilarDocuments } from '@/lib/features/search/searchSimilarDocuments';
import type { Settings } from '@/lib/features/settings/settings';

export type LibrarySort = Settings['librarySort'];

/** Determines which documents the Library lists, and their order. */
export interface LibraryView {
  filter: LibraryFilter;
  /** A search ignores it and ranks its results, unless it is `documentDate`. */
  sort: LibrarySort;
  query: string;
}

// Each clause equals an index of each filter, in one direction. NULL is last in descending order.
const ORDER_CLAUSES: Record<LibrarySort, string> = {
  newest: 'created_at DESC, row_id DESC',
  title: 'title_sort_key, row_id',
  recentlyOpened: 'last_opened_at DESC, created_at DESC, row_id DESC',
  documentDate: 'document_date DESC, created_at DESC, row_id DESC',
};

const ALL_ROWS: RowRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export function isSearchView(view: LibraryView): boolean {
  return parseQuery(view.query).length > 0;
}

/** Returns a key that changes if `filter`, `sort` or `query` does. */
export function getViewKey({ filter, sort, query }: LibraryView): string {
  return `${getFilterKey(filter)} ${sort} ${query}`;
}

export async function listDocumentIds(
  reader: SqlReader,
  view: LibraryView,
  range: RowRange = ALL_ROWS,
  words: readonly QueryWord[] = parseQuery(view.query),
): Promise<DocumentIdPage> {
  const isSearch = words.length > 0;
  if (isSearch && view.sort !== 'documentDate') {
    return getRankedPage(reader, words, view.filter, range);
  }

  const condition = buildSearchCondition(words, view.filter);
  const documentIds = await queryIds(
    reader,
    `SELECT id FROM documents WHERE ${condition.sql}
     ORDER BY ${ORDER_CLAUSES[view.sort]} LIMIT ? OFFSET ?`,
    [...condition.parameters, range.limit, range.offset],
  );
  return {
    documentIds,
    totalCount: isSearch
      ? await countDocuments(reader, condition)
      : await getDocumentCount(reader, view.filter),
  };
}

export interface ViewIds {
  /** Every listed document, similar matches included. */
  listedIds: string[];
  /** The ids that Select all adds: the exact results, or the similar matches if there are none. */
  primaryIds: string[];
}

export async function listViewIds(reader: SqlReader, view: LibraryView): Promise<ViewIds> {
  const { documentIds } = await listDocumentIds(reader, view);
  const { documentIds: similarIds } = await searchSimilarDocuments(reader, view, ALL_ROWS);
  return {
    listedIds: documentIds.concat(similarIds),
    primaryIds: documentIds.length > 0 ? documentIds : similarIds,
  };
}
