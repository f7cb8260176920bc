import type { ReactNode } from 'react';

import { InlineAlert } from '@/components/InlineAlert';
import { captureStrings as strings } from '@/lib/i18n/strings';
import type { DraftSession } from '@/lib/store/draftSlice';

/** Warns while `session.hasUnstoredEdit`, that is, while its latest state is only in memory. */
export function UnstoredEditAlert({ session }: { session: DraftSession }): ReactNode {
  if (!session.hasUnstoredEdit || session.status !== 'open') return null;
  return (
    <InlineAlert
      tone="warning"
      title={strings.draftNotStoredTitle}
      message={strings.draftNotStoredMessage}
    />
  );
}
