import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppSelector } from '@/hooks/useStore';
import { captureStrings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';
import { draftRoutes } from '@/lib/navigation/draftRoutes';
import { useGetDocumentQuery } from '@/lib/store/documentsApi';
import { hasPendingImport, selectUnfinishedSession } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';

/** Offers the most recent draft that was neither saved nor discarded. */
export function DraftBanner(): ReactNode {
  // Beneath Page Review, the banner would announce the draft that is being edited.
  const isFocused = useIsFocused();
  const session = useAppSelector((state) =>
    isFocused ? selectUnfinishedSession(state) : undefined,
  );
  return session ? <DraftAlert session={session} /> : null;
}

function DraftAlert({ session }: { session: DraftSession }): ReactNode {
  const { draft } = session;
  const router = useRouter();
  const { currentData: editedDocument } = useGetDocumentQuery(draft.documentId ?? skipToken);
  const title = editedDocument?.title ?? draft.info?.title.trim();
  const summary = hasPendingImport(session)
    ? captureStrings.importUnfinished
    : commonStrings.pageCount(draft.pages.length);

  return (
    <InlineAlert
      tone="info"
      icon="file-edit-outline"
      title={draft.documentId === null ? captureStrings.unsavedDraft : captureStrings.unsavedEdits}
      message={title ? `${title} · ${summary}` : summary}
      trailing={
        <Button
          label={captureStrings.continueDraft}
          variant="plain"
          isCompact
          onPress={() => router.navigate(draftRoutes.review(draft.id))}
        />
      }
    />
  );
}
