import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { DocumentNotFoundState } from '@/components/DocumentNotFoundState';
import { DeleteDocumentsSheet } from '@/components/library/DeleteDocumentsSheet';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import type { LibraryDocument } from '@/lib/features/documents/document';
import { markDocumentOpened } from '@/lib/features/documents/updateDocuments';
import type { PageImage } from '@/lib/features/pages/page';
import { detailStrings as strings } from '@/lib/i18n/strings';
import type { DetailParameters } from '@/lib/navigation/routes';
import { logError } from '@/lib/services/logger';
import { useGetDocumentQuery, useListPageImagesQuery } from '@/lib/store/documentsApi';
import { useGetDocumentCodesQuery } from '@/lib/store/passesApi';

import { DocumentDetail } from './DocumentDetail';

type RouteParameters = DetailParameters & { documentId: string };

export function DocumentDetailScreen(): ReactNode {
  const runtime = useRuntime();
  const goBack = useGoBack();
  const { documentId, ...parameters } = useLocalSearchParams<RouteParameters>();
  const documentQuery = useGetDocumentQuery(documentId);
  const pagesQuery = useListPageImagesQuery(documentId);
  // The initial tab depends on the codes. `CodesTab` shows this query's error.
  const { hasCodeQueryFinished, isMainlyCodes } = useGetDocumentCodesQuery(documentId, {
    selectFromResult: ({ currentData, error }) => ({
      hasCodeQueryFinished: currentData !== undefined || error !== undefined,
      isMainlyCodes: currentData?.isMainlyCodes ?? false,
    }),
  });
  // A snapshot from the press on Delete, rendered until the screen has closed.
  const [deletion, setDeletion] = useState<{ document: LibraryDocument; pages: PageImage[] }>();
  const document = deletion?.document ?? documentQuery.currentData;
  const pages = deletion?.pages ?? pagesQuery.currentData;

  useEffect(() => {
    // The error is only logged, so that a document still opens when storage is full.
    markDocumentOpened(runtime, documentId).catch((error: unknown) =>
      logError(runtime.logger, 'markDocumentOpened', error),
    );
  }, [runtime, documentId]);

  if (document && pages && hasCodeQueryFinished) {
    return (
      <>
        <DocumentDetail
          key={JSON.stringify([documentId, parameters])}
          document={document}
          pages={pages}
          parameters={parameters}
          isMainlyCodes={isMainlyCodes}
          onDelete={() => setDeletion({ document, pages })}
        />
        {deletion && (
          <DeleteDocumentsSheet
            documentIds={[documentId]}
            title={document.title}
            onClose={() => setDeletion(undefined)}
            onDeleted={goBack}
          />
        )}
      </>
    );
  }

  function refetchDocument(): void {
    void documentQuery.refetch();
    void pagesQuery.refetch();
  }

  if (documentQuery.isError || pagesQuery.isError) {
    return (
      <ScreenScaffold title={strings.title} leading="back">
        <LoadFailedState onRetry={refetchDocument} />
      </ScreenScaffold>
    );
  }

  return (
    <ScreenScaffold title={strings.title} leading="back">
      {document === null ? <DocumentNotFoundState /> : <LoadingState />}
    </ScreenScaffold>
  );
}
