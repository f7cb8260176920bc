import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listLibraryItems } from '@/lib/features/library/libraryItems';

/** Returns the titles of the Library's first page of results, in order. */
export async function searchTitles({ database }, query, filter = ALL_DOCUMENTS) {
  const { items } = await listLibraryItems(database, { query, filter, sort: 'newest' });
  return items.map((item) => item.title);
}
