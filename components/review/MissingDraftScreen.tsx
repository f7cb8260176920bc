import type { ReactNode } from 'react';

import { BackToLibraryButton } from '@/components/BackToLibraryButton';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { captureStrings } from '@/lib/i18n/strings';

/** Shown if the route's `draftId` names no draft. */
export function MissingDraftScreen(): ReactNode {
  return (
    <ScreenScaffold title={captureStrings.reviewTitle} leading="close">
      <EmptyState
        icon="file-hidden"
        title={captureStrings.missingDraftTitle}
        message={captureStrings.missingDraftMessage}
      >
        <BackToLibraryButton />
      </EmptyState>
    </ScreenScaffold>
  );
}
