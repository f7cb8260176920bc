import { skipToken } from '@reduxjs/toolkit/query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { NewDocumentSheet } from '@/components/document-form/NewDocumentSheet';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useShowToast } from '@/hooks/useShowToast';
import { getSplitInfo, splitPages } from '@/lib/features/drafts/splitPages';
import { splitMergeStrings as strings } from '@/lib/i18n/strings';
import { getDocumentRoute } from '@/lib/navigation/routes';
import { useGetDocumentQuery } from '@/lib/store/documentsApi';
import type { DraftSession } from '@/lib/store/draftSlice';
import { useGetWatchItemQuery } from '@/lib/store/watchApi';

import { SaveFailureAlert } from './SaveFailureAlert';

interface SplitSheetProps {
  session: DraftSession;
  pageIds: readonly string[];
  onClose: () => void;
}

export function SplitSheet({ session, pageIds, onClose }: SplitSheetProps): ReactNode {
  const { draft } = session;
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { data: document } = useGetDocumentQuery(draft.documentId ?? skipToken);
  const { data: watchItem } = useGetWatchItemQuery(draft.documentId ?? skipToken);
  const { runSave, failure } = useSaveDraft<string>(draft.id, (documentId) => {
    showToast({
      message: strings.formatSplitDone(pageIds.length),
      action: { label: strings.open, onPress: () => router.push(getDocumentRoute(documentId)) },
    });
    onClose();
    goBack();
  });
  if (document === undefined) return null;

  return (
    <NewDocumentSheet
      title={strings.formatSplitTitle(pageIds.length)}
      defaultInfo={getSplitInfo(draft, document)}
      messages={[strings.splitMessage, ...(watchItem ? [strings.splitWatchMessage] : [])]}
      submitLabel={strings.formatSplitSubmit(pageIds.length)}
      isPending={session.status !== 'open'}
      alert={failure && <SaveFailureAlert error={failure.error} session={session} />}
      onSubmit={(info) =>
        runSave((runtime, currentDraft) => splitPages(runtime, currentDraft, pageIds, info))
      }
      onClose={onClose}
    />
  );
}
