import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentNotFoundState } from '@/components/DocumentNotFoundState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { watchStrings } from '@/lib/i18n/watch';
import { useGetSyncOptionsQuery } from '@/lib/store/watchApi';

import { SyncForm } from './SyncForm';

export function SyncToWatchScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { currentData: options, isError, refetch } = useGetSyncOptionsQuery(documentId);
  if (options) return <SyncForm key={documentId} options={options} />;

  return (
    <ScreenScaffold title={watchStrings.syncTitle} leading="close">
      {options === null && <DocumentNotFoundState />}
      {options === undefined &&
        (isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />)}
    </ScreenScaffold>
  );
}
