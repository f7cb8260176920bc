import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppSelector } from '@/hooks/useStore';
import { hasUnsavedChanges, listPendingFiles, type Draft } from '@/lib/features/drafts/draft';
import { captureStrings } from '@/lib/i18n/capture';
import { commonStrings } from '@/lib/i18n/common';
import { draftRoutes } from '@/lib/navigation/draftRoutes';
import { useGetDocumentQuery } from '@/lib/store/documentsApi';
import { selectOpenDrafts } from '@/lib/store/draftSelectors';

/** Offers the most recent draft that was neither saved nor discarded. */
export function DraftBanner(): ReactNode {
  // Beneath Page Review, the banner would announce the draft that is being edited.
  const isFocused = useIsFocused();
  const draft = useAppSelector((state) =>
    isFocused ? selectOpenDrafts(state).filter(hasUnsavedChanges).at(-1) : undefined,
  );
  return draft ? <DraftAlert draft={draft} /> : null;
}

function DraftAlert({ draft }: { draft: Draft }): ReactNode {
  const router = useRouter();
  const { currentData: editedDocument } = useGetDocumentQuery(draft.documentId ?? skipToken);
  const title = editedDocument?.title ?? draft.info?.title.trim();
  const summary =
    listPendingFiles(draft).length > 0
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
