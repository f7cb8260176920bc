import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SyncOptionsLoader } from '@/components/watch/SyncOptionsLoader';
import { commonStrings } from '@/lib/i18n/strings';

import { SyncForm } from './SyncForm';

export function SyncToWatchScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <SyncOptionsLoader documentId={documentId} title={commonStrings.syncToWatch}>
      {(options) => <SyncForm key={documentId} options={options} />}
    </SyncOptionsLoader>
  );
}
