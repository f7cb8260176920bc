import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentNotFoundState } from '@/components/DocumentNotFoundState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { commonStrings } from '@/lib/i18n/common';
import { useGetSyncOptionsQuery } from '@/lib/store/watchApi';

import { SyncForm } from './SyncForm';

export function SyncToWatchScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { currentData: options, isError, refetch } = useGetSyncOptionsQuery(documentId);
  if (options) return <SyncForm key={documentId} options={options} />;

  return (
    <ScreenScaffold title={commonStrings.syncToWatch} leading="close">
      {options === null && <DocumentNotFoundState />}
      {options === undefined &&
        (isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />)}
    </ScreenScaffold>
  );
}
