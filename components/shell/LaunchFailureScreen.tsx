import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { NewerDatabaseError } from '@/lib/database/openDatabase';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings } from '@/lib/i18n/common';
import { shellStrings } from '@/lib/i18n/shell';

import { FullScreenMessage } from './FullScreenMessage';

function describeFailure(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) {
    return { title: shellStrings.newerDatabaseTitle, message: shellStrings.newerDatabaseMessage };
  }
  if (isStorageFullError(error)) return commonStrings.storageFull;
  return { title: shellStrings.openFailedTitle, message: shellStrings.openFailedMessage };
}

interface LaunchFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchFailureScreen({ error, onRetry }: LaunchFailureScreenProps): ReactNode {
  return (
    <FullScreenMessage icon="database-alert-outline" color="warning" {...describeFailure(error)}>
      <Button label={commonStrings.retry} icon="refresh" onPress={onRetry} />
    </FullScreenMessage>
  );
}
