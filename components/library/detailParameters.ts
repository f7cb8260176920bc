import type { LibraryItem } from '@/lib/features/library/libraryItems';
import type { SnippetSource } from '@/lib/features/search/snippets';
import type { DetailParameters } from '@/lib/navigation/routes';

function getSourceParameters(source: SnippetSource): DetailParameters {
  switch (source.kind) {
    case 'text':
      return { pageId: source.pageId };
    case 'code':
      return { tab: 'codes', pageId: source.pageId, codeId: source.codeId };
    case 'notes':
      return { tab: 'info' };
  }
}

/** Returns the parameters that open Document Detail where a result for `query` matched. */
export function getDetailParameters(
  { snippet, isSimilarMatch }: LibraryItem,
  query: string,
): DetailParameters {
  return {
    query,
    ...(isSimilarMatch && { match: 'similar' }),
    ...(snippet && getSourceParameters(snippet.source)),
  };
}
