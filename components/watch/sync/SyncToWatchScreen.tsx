import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useGoBack } from '@/hooks/useGoBack';
import { commonStrings } from '@/lib/i18n/common';
import { watchStrings } from '@/lib/i18n/watch';
import { useGetSyncOptionsQuery } from '@/lib/store/watchApi';

import { SyncForm } from './SyncForm';

export function SyncToWatchScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { currentData: options, isError, refetch } = useGetSyncOptionsQuery(documentId);
  const goBack = useGoBack();
  if (options) return <SyncForm key={documentId} options={options} />;

  return (
    <ScreenScaffold title={watchStrings.syncTitle} leading="close">
      {options === null && (
        <EmptyState
          icon="file-hidden"
          title={watchStrings.documentMissingTitle}
          message={watchStrings.documentMissingMessage}
        >
          <Button label={commonStrings.back} onPress={goBack} />
        </EmptyState>
      )}
      {options === undefined &&
        (isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />)}
    </ScreenScaffold>
  );
}
