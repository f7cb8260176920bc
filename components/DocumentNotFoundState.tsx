import type { ReactNode } from 'react';

import { detailStrings } from '@/lib/i18n/strings';

import { BackToLibraryButton } from './BackToLibraryButton';
import { EmptyState } from './EmptyState';

export function DocumentNotFoundState(): ReactNode {
  return (
    <EmptyState
      icon="file-question-outline"
      title={detailStrings.notFoundTitle}
      message={detailStrings.notFoundMessage}
    >
      <BackToLibraryButton />
    </EmptyState>
  );
}
