import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listLibraryItems } from '@/lib/features/library/libraryItems';

/** Returns the titles on the first page of results for `query` and `filter`, newest first. */
export async function searchTitles({ database }, query, filter = ALL_DOCUMENTS) {
  const { items } = await listLibraryItems(database, { query, filter, sort: 'newest' });
  return items.map((item) => item.title);
}
