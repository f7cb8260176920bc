import type { SqlReader } from '@/lib/database/database';
import { queryAsJson } from '@/lib/database/queryAsJson';
import {
  DETAIL_VALUE_COLUMNS,
  parseDetailValues,
  type DetailValueRow,
} from '@/lib/features/details/detailRows';
import type { DetailValues } from '@/lib/features/details/details';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { PAGE_EDIT_COLUMNS, parsePageRow, type PageImageRow } from '@/lib/features/pages/pageRows';
import { findWordMatches } from '@/lib/features/search/findMatches';
import { parseQuery, type QueryWord } from '@/lib/features/search/parseQuery';
import { listDatePatterns, matchesDatePattern } from '@/lib/features/search/queryDates';
import { buildSearchCondition } from '@/lib/features/search/searchCondition';
import type {
  DocumentIdPage,
  RowRange,
  SearchRequest,
} from '@/lib/features/search/searchDocuments';
import { searchSimilarDocuments } from '@/lib/features/search/searchSimilarDocuments';
import { getSnippets, type Snippet } from '@/lib/features/search/snippets';
import type { TextRange } from '@/lib/features/search/tokens';

import { createCancellableReader } from './cancellableReader';
import { listDocumentIds, type LibraryView } from './libraryView';
import { listMonthSummaries, type MonthSummary } from './totals';

const PAGE_SIZE = 30;
/** Each keystroke reads and renders this many results. Their cards fill any phone's screen. */
export const FIRST_SEARCH_PAGE_SIZE = 12;

type CardField = 'id' | 'title' | 'isFavorite' | 'pageCount' | 'createdAt';

/** The data of one Library card. */
export interface LibraryItem extends Pick<LibraryDocument, CardField>, DetailValues {
  categoryName: string | null;
  categoryColorIndex: number | null;
  firstPage: PageImage;
  titleMatches: TextRange[];
  snippet: Snippet | null;
  /** True if a date in the query matches `date`. */
  isDateMatch: boolean;
  isSimilarMatch: boolean;
}

export interface LibraryItemPage {
  items: LibraryItem[];
  /** Null on every page of a ranked search but the last. `countResults` supplies it separately. */
  totalCount: number | null;
  isSearch: boolean;
  /** Null on the last page. */
  nextOffset: number | null;
  /**
   * One for each month of `items`, including its documents on other pages. Null unless sorted by
   * date.
   */
  monthSummaries: MonthSummary[] | null;
}

interface ItemRow extends PageImageRow, DetailValueRow {
  documentId: string;
  title: string;
  categoryName: string | null;
  categoryColorIndex: number | null;
  isFavorite: number;
  pageCount: number;
  createdAt: number;
}

const ITEM_COLUMN_NAMES = [
  'documentId',
  'title',
  'categoryName',
  'categoryColorIndex',
  'isFavorite',
  'pageCount',
  'createdAt',
  'documentDate',
  'amountThousandths',
  'amountCurrency',
  'expiryDate',
  'expiryWording',
  'id',
  'sourcePath',
  'sourceWidth',
  'sourceHeight',
  'rotation',
  'cornersJson',
  'filter',
  'isRotationManual',
] as const;

function listItemRows(reader: SqlReader, documentIds: readonly string[]): Promise<ItemRow[]> {
  return queryAsJson<Pick<ItemRow, (typeof ITEM_COLUMN_NAMES)[number]>>(
    reader,
    ITEM_COLUMN_NAMES,
    `SELECT documents.id AS documentId, title, name AS categoryName,
       color_index AS categoryColorIndex,
       is_favorite AS isFavorite, page_count AS pageCount, documents.created_at AS createdAt,
       ${DETAIL_VALUE_COLUMNS},
       pages.id, source_path AS sourcePath, source_width AS sourceWidth,
       source_height AS sourceHeight, ${PAGE_EDIT_COLUMNS}
     FROM json_each(?) AS ids
     CROSS JOIN documents ON documents.id = ids.value
     CROSS JOIN pages ON pages.row_id =
       (SELECT row_id FROM pages WHERE document_id = documents.id ORDER BY order_index LIMIT 1)
     LEFT JOIN categories ON categories.id = category_id
     ORDER BY ids.key`,
    [JSON.stringify(documentIds)],
  );
}

function parseFirstPage(row: ItemRow): PageImage {
  const { id, sourcePath, sourceWidth, sourceHeight } = row;
  const { rotation, cornersJson, filter, isRotationManual } = row;
  const edits = { rotation, cornersJson, filter, isRotationManual };
  return parsePageRow({ id, sourcePath, sourceWidth, sourceHeight, ...edits });
}

/** Reads the items and snippets of `documentIds`. `words` is empty outside a search. */
async function readItemPage(
  reader: SqlReader,
  { documentIds, totalCount }: DocumentIdPage,
  words: readonly QueryWord[],
  { offset, limit }: RowRange,
  isSimilarMatch: boolean,
): Promise<LibraryItemPage> {
  const rows = await listItemRows(reader, documentIds);
  const snippets = await getSnippets(reader, documentIds, words);
  const datePatterns = listDatePatterns(words).flat();

  const items = rows.map((row): LibraryItem => {
    const { documentId, documentDate, title } = row;
    return {
      id: documentId,
      title,
      categoryName: row.categoryName,
      categoryColorIndex: row.categoryColorIndex,
      isFavorite: row.isFavorite === 1,
      pageCount: row.pageCount,
      createdAt: row.createdAt,
      ...parseDetailValues(row),
      firstPage: parseFirstPage(row),
      titleMatches: findWordMatches(title, words),
      snippet: snippets.get(documentId) ?? null,
      isDateMatch:
        documentDate !== null &&
        datePatterns.some((pattern) => matchesDatePattern(documentDate, pattern)),
      isSimilarMatch,
    };
  });
  const nextOffset = offset + limit < (totalCount ?? Infinity) ? offset + limit : null;
  return { items, totalCount, isSearch: words.length > 0, nextOffset, monthSummaries: null };
}

/** Reads the page of `view` that starts at `offset`. */
export async function listLibraryItems(
  reader: SqlReader,
  view: LibraryView,
  offset = 0,
): Promise<LibraryItemPage> {
  const words = parseQuery(view.query);
  const isFirstSearchPage = words.length > 0 && offset === 0;
  const range = { offset, limit: isFirstSearchPage ? FIRST_SEARCH_PAGE_SIZE : PAGE_SIZE };
  const idPage = await listDocumentIds(reader, view, range, words);
  const page = await readItemPage(reader, idPage, words, range, false);
  if (view.sort !== 'documentDate') return page;

  const condition = buildSearchCondition(words, view.filter);
  const dates = page.items.map(({ date }) => date);
  return { ...page, monthSummaries: await listMonthSummaries(reader, condition, dates) };
}

/**
 * Reads one page of the Similar matches that follow the results of `request`, until `signal`
 * aborts.
 */
export async function listSimilarItems(
  database: SqlReader,
  request: SearchRequest,
  offset: number,
  signal: AbortSignal,
): Promise<LibraryItemPage> {
  const reader = createCancellableReader(database, signal);
  const range = { offset, limit: PAGE_SIZE };
  const idPage = await searchSimilarDocuments(reader, request, range);
  return readItemPage(reader, idPage, idPage.words, range, true);
}
