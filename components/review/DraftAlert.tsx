import { skipToken } from '@reduxjs/toolkit/query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import type { Draft } from '@/lib/features/drafts/draft';
import { getDefaultInfo, getFileTitle } from '@/lib/features/drafts/draftTitles';
import { captureStrings as strings, commonStrings } from '@/lib/i18n/strings';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { useGetDocumentQuery } from '@/lib/store/documentsApi';
import { getUnstoredWork, hasPendingImport } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';

interface DraftAlertProps {
  session: DraftSession;
  /** True if other drafts are listed. An untitled draft then shows its file name or its date. */
  needsName: boolean;
  onOpen: () => void;
}

function getHeading({ documentId, isRecovered }: Draft): string {
  if (documentId !== null) return strings.unsavedEdits;
  return isRecovered ? strings.recoveredPages : strings.unsavedDraft;
}

/**
 * Offers to continue the draft of `session`. Renders nothing while the document that it edits is in
 * Recently Deleted.
 */
export function DraftAlert({ session, needsName, onOpen }: DraftAlertProps): ReactNode {
  const { draft } = session;
  const router = useRouter();
  const { currentData: editedDocument } = useGetDocumentQuery(draft.documentId ?? skipToken);
  if (editedDocument === null) return null;

  const isUnstored = getUnstoredWork(session) !== null;
  const title = editedDocument?.title ?? draft.info?.title?.trim();
  const details = [
    title || (needsName && (getFileTitle(draft, draft.pages) ?? getDefaultInfo(draft).title)),
    hasPendingImport(session)
      ? strings.importUnfinished
      : commonStrings.formatPageCount(draft.pages.length),
    isUnstored && strings.draftNotStoredTitle,
  ];

  return (
    <InlineAlert
      tone={isUnstored ? 'warning' : 'info'}
      icon="file-edit-outline"
      title={getHeading(draft)}
      message={details.filter(Boolean).join(' · ')}
      trailing={
        <Button
          label={strings.continueDraft}
          variant="plain"
          isCompact
          onPress={() => {
            onOpen();
            router.navigate(getReviewRoute(draft.id));
          }}
        />
      }
    />
  );
}
