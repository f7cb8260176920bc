import type { ReactNode } from 'react';

import { DocumentNotFoundState } from '@/components/DocumentNotFoundState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { useGetSyncOptionsQuery } from '@/lib/store/watchApi';

interface SyncOptionsLoaderProps {
  documentId: string;
  /** The screen's title in the loading, error and not-found states. */
  title: string;
  children: (options: SyncOptions) => ReactNode;
}

export function SyncOptionsLoader({
  documentId,
  title,
  children,
}: SyncOptionsLoaderProps): ReactNode {
  const { currentData: options, isError, refetch } = useGetSyncOptionsQuery(documentId);
  if (options) return children(options);

  return (
    <ScreenScaffold title={title} leading="close">
      {options === null && <DocumentNotFoundState />}
      {options === undefined &&
        (isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />)}
    </ScreenScaffold>
  );
}
