import type { ReactNode } from 'react';

import { commonStrings } from '@/lib/i18n/strings';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadFailedState({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={commonStrings.loadFailedTitle}
      message={commonStrings.loadFailedMessage}
    >
      <Button label={commonStrings.retry} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
