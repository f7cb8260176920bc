import type { ReactNode } from 'react';

import { InlineAlert } from '@/components/InlineAlert';
import { DocumentDeletedError } from '@/lib/features/drafts/savePageEdits';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { captureStrings } from '@/lib/i18n/strings';
import type { DraftSession } from '@/lib/store/draftSlice';

import { describeFullStorage } from './describeFullStorage';

interface SaveFailureAlertProps {
  error: unknown;
  session: DraftSession;
}

function describeFailure(
  error: unknown,
  session: DraftSession,
): { title: string; message: string } {
  if (error instanceof DocumentDeletedError) return captureStrings.documentDeleted;
  return isStorageFullError(error)
    ? describeFullStorage(session)
    : { title: captureStrings.saveFailedTitle, message: captureStrings.saveFailedMessage };
}

export function SaveFailureAlert({ error, session }: SaveFailureAlertProps): ReactNode {
  return <InlineAlert tone="error" {...describeFailure(error, session)} />;
}
