import {
  getStoredSuggestion,
  getSuggestionSummary,
  listSuggestions,
  type StoredSuggestion,
  type SuggestionSummary,
  type TitleSuggestion,
} from '@/lib/features/titles/suggestionRows';

import { createQueryFn, libraryApi } from './libraryApi';

export const {
  useGetStoredSuggestionQuery,
  useGetSuggestionSummaryQuery,
  useListSuggestionsQuery,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getStoredSuggestion: build.query<StoredSuggestion, string>({
      queryFn: createQueryFn(({ database }, id) => getStoredSuggestion(database, id)),
      providesTags: (_result, _error, id) => [{ type: 'Document', id }],
    }),
    getSuggestionSummary: build.query<SuggestionSummary, void>({
      queryFn: createQueryFn(({ database }) => getSuggestionSummary(database)),
      providesTags: ['DocumentList'],
    }),
    listSuggestions: build.query<TitleSuggestion[], void>({
      queryFn: createQueryFn(({ database }) => listSuggestions(database)),
      providesTags: ['DocumentList'],
      keepUnusedDataFor: 0,
    }),
  }),
});
