import type { PassGroup } from '@/lib/features/passes/codeEntries';
import { readDocumentCodes, type DocumentCodes } from '@/lib/features/passes/documentCodes';
import { listPassGroups, listUpNext } from '@/lib/features/passes/upNext';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import { createQueryFn, libraryApi } from './libraryApi';

const SECONDS_PER_DAY = 86_400;

export const passesApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDocumentCodes: build.query<DocumentCodes, string>({
      queryFn: createQueryFn(({ database }, id) => readDocumentCodes(database, id)),
      providesTags: (_result, _error, id) => [
        { type: 'Document', id },
        { type: 'Recognition', id },
      ],
    }),

    listUpNext: build.query<PassGroup[], CalendarDate>({
      queryFn: createQueryFn(({ database }, today) => listUpNext(database, today)),
      providesTags: ['DocumentList'],
      // Up next must return with the list when a search or a selection ends, not a frame later.
      keepUnusedDataFor: SECONDS_PER_DAY,
    }),

    listDayPasses: build.query<PassGroup[], CalendarDate>({
      queryFn: createQueryFn(({ database }, date) => listPassGroups(database, date, date)),
      providesTags: ['DocumentList'],
    }),
  }),
});

export const { useGetDocumentCodesQuery, useListUpNextQuery, useListDayPassesQuery } = passesApi;
