import type { LibraryDocument } from '@/lib/features/documents/document';
import { getDocument } from '@/lib/features/documents/documentRows';
import { listAnnotationUrls } from '@/lib/features/links/annotationUrls';
import type { PageImage } from '@/lib/features/pages/page';
import { listPageImages, listPageLines } from '@/lib/features/pages/pageRows';
import type { PageLine } from '@/lib/features/pages/pageTextFields';
import { getPageText, listPageTexts, type PageText } from '@/lib/features/reading/pageText';
import {
  getRecognitionSummary,
  type RecognitionSummary,
} from '@/lib/features/recognition/recognitionStatus';
import type { LibraryEventMap } from '@/lib/foundation/libraryEvents';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';

import { createQueryFn, libraryApi } from './libraryApi';

interface PageKey {
  documentId: string;
  pageId: string;
}

function getPageTags(
  _result: unknown,
  _error: unknown,
  { documentId, pageId }: PageKey,
): { type: 'Document' | 'PageRecognition'; id: string }[] {
  return [
    { type: 'Document', id: documentId },
    { type: 'PageRecognition', id: pageId },
  ];
}

/** Each endpoint takes a document id or a `PageKey`. */
export const {
  useGetDocumentQuery,
  useListPageImagesQuery,
  useListPageTextsQuery,
  useListPageLinesQuery,
  useListAnnotationUrlsQuery,
  useGetRecognitionSummaryQuery,
} = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getDocument: build.query<LibraryDocument | null, string>({
      queryFn: createQueryFn(({ database }, id) => getDocument(database, id)),
      providesTags: (_result, _error, id) => [{ type: 'Document', id }],
    }),

    listPageImages: build.query<PageImage[], string>({
      queryFn: createQueryFn(({ database }, id) => listPageImages(database, id)),
      providesTags: (_result, _error, id) => [{ type: 'Document', id }],
    }),

    listPageTexts: build.query<PageText[], string>({
      queryFn: createQueryFn(({ database }, id) => listPageTexts(database, id)),
      providesTags: (_result, _error, id) => [{ type: 'Document', id }],
      // Invalidation would query every page again each time that one page is recognized.
      async onCacheEntryAdded(
        id,
        { extra, dispatch, updateCachedData, cacheDataLoaded, cacheEntryRemoved },
      ) {
        const { database, events, logger } = extra as Runtime;
        let isEntryRemoved = false;

        async function refreshPage(pageId: string): Promise<void> {
          await cacheDataLoaded;
          const pageText = await getPageText(database, pageId);
          if (isEntryRemoved) return;
          updateCachedData((pages) => {
            const cachedPage = pages.find((page) => page.pageId === pageId);
            if (cachedPage) Object.assign(cachedPage, pageText);
          });
        }

        function handleChange({ documentId, pageId }: LibraryEventMap['recognitionChanged']): void {
          if (documentId !== id) return;
          refreshPage(pageId).catch((error: unknown) => {
            logError(logger, 'refreshPageText', error);
            dispatch(libraryApi.util.invalidateTags([{ type: 'Document', id }]));
          });
        }

        events.on('recognitionChanged', handleChange);
        await cacheEntryRemoved;
        isEntryRemoved = true;
        events.off('recognitionChanged', handleChange);
      },
    }),

    listPageLines: build.query<PageLine[], PageKey>({
      queryFn: createQueryFn(({ database }, { pageId }) => listPageLines(database, pageId)),
      providesTags: getPageTags,
    }),

    listAnnotationUrls: build.query<string[], PageKey>({
      queryFn: createQueryFn(({ database }, { pageId }) => listAnnotationUrls(database, pageId)),
      providesTags: getPageTags,
    }),

    getRecognitionSummary: build.query<RecognitionSummary, string>({
      queryFn: createQueryFn(({ database }, id) => getRecognitionSummary(database, id)),
      providesTags: (_result, _error, id) => [{ type: 'Recognition', id }],
    }),
  }),
});
