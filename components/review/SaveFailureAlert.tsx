import type { ReactNode } from 'react';

import { InlineAlert } from '@/components/InlineAlert';
import { DocumentDeletedError } from '@/lib/features/drafts/savePageEdits';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { captureStrings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';

function describeFailure(error: unknown): { title: string; message?: string } {
  if (error instanceof DocumentDeletedError) return { title: captureStrings.documentDeleted };
  return isStorageFullError(error)
    ? commonStrings.storageFull
    : { title: captureStrings.saveFailedTitle, message: captureStrings.saveFailedMessage };
}

export function SaveFailureAlert({ error }: { error: unknown }): ReactNode {
  return <InlineAlert tone="error" {...describeFailure(error)} />;
}
