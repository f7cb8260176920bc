import type { SqlReader } from '@/lib/database/database';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { PAGE_EDIT_COLUMNS, parsePageRow, type PageImageRow } from '@/lib/features/pages/pageRows';
import { findWordMatches } from '@/lib/features/search/findMatches';
import { parseQuery, type QueryWord } from '@/lib/features/search/parseQuery';
import type { DocumentIdPage, SearchRequest } from '@/lib/features/search/searchDocuments';
import { searchSimilarDocuments } from '@/lib/features/search/searchSimilarDocuments';
import { getSnippets, type Snippet } from '@/lib/features/search/snippets';
import type { TextRange } from '@/lib/features/search/tokens';

import { createCancellableReader } from './cancellableReader';
import { listDocumentIds, type LibraryView } from './libraryView';

const PAGE_SIZE = 30;

type CardField = 'id' | 'title' | 'isFavorite' | 'pageCount' | 'createdAt';

/** What one card of the Library shows. */
export interface LibraryItem extends Pick<LibraryDocument, CardField> {
  categoryName: string | null;
  categoryColorIndex: number | null;
  firstPage: PageImage;
  titleMatches: TextRange[];
  snippet: Snippet | null;
  isSimilarMatch: boolean;
}

export interface LibraryItemPage {
  items: LibraryItem[];
  totalCount: number;
  isSearch: boolean;
  /** Null on the last page. */
  nextOffset: number | null;
}

interface ItemRow extends PageImageRow {
  documentId: string;
  title: string;
  categoryName: string | null;
  categoryColorIndex: number | null;
  isFavorite: number;
  pageCount: number;
  createdAt: number;
}

function listItemRows(reader: SqlReader, documentIds: readonly string[]): Promise<ItemRow[]> {
  return reader.query<ItemRow>(
    `SELECT documents.id AS documentId, title, name AS categoryName,
       color_index AS categoryColorIndex,
       is_favorite AS isFavorite, page_count AS pageCount, documents.created_at AS createdAt,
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

/** Snippets are computed for the page's items only. `words` is empty outside a search. */
async function readItemPage(
  reader: SqlReader,
  { documentIds, totalCount }: DocumentIdPage,
  words: readonly QueryWord[],
  { offset, isSimilarMatch }: { offset: number; isSimilarMatch: boolean },
): Promise<LibraryItemPage> {
  const rows = await listItemRows(reader, documentIds);
  const snippets = await getSnippets(reader, documentIds, words);

  const items = rows.map(
    ({
      documentId,
      title,
      categoryName,
      categoryColorIndex,
      isFavorite,
      pageCount,
      createdAt,
      ...page
    }) => ({
      id: documentId,
      title,
      categoryName,
      categoryColorIndex,
      isFavorite: isFavorite === 1,
      pageCount,
      createdAt,
      firstPage: parsePageRow(page),
      titleMatches: findWordMatches(title, words),
      snippet: snippets.get(documentId) ?? null,
      isSimilarMatch,
    }),
  );
  const nextOffset = offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null;
  return { items, totalCount, isSearch: words.length > 0, nextOffset };
}

/** Reads one page of the Library's list. */
export async function listLibraryItems(
  reader: SqlReader,
  view: LibraryView,
  offset = 0,
): Promise<LibraryItemPage> {
  const idPage = await listDocumentIds(reader, view, { offset, limit: PAGE_SIZE });
  return readItemPage(reader, idPage, parseQuery(view.query), { offset, isSimilarMatch: false });
}

/** Reads one page of the Similar matches that follow the results of `request`, until `signal` aborts. */
export async function listSimilarItems(
  database: SqlReader,
  request: SearchRequest,
  offset: number,
  signal: AbortSignal,
): Promise<LibraryItemPage> {
  const reader = createCancellableReader(database, signal);
  const idPage = await searchSimilarDocuments(reader, request, { offset, limit: PAGE_SIZE });
  return readItemPage(reader, idPage, idPage.words, { offset, isSimilarMatch: true });
}
