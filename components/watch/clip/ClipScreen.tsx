import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SyncOptionsLoader } from '@/components/watch/SyncOptionsLoader';
import { useSendItem } from '@/components/watch/useSendItem';
import { useGoBack } from '@/hooks/useGoBack';
import { useSettings } from '@/hooks/useSettings';
import type { Clip } from '@/lib/features/watch/clip';
import { createClipRequest } from '@/lib/features/watch/selection';
import { estimatePayloadBytes } from '@/lib/features/watch/sizeEstimate';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { findBudgetError } from '@/lib/features/watch/watchBudget';
import { clipStrings, watchStrings } from '@/lib/i18n/strings';

import { ClipEditor } from './ClipEditor';

/** Sends one clip immediately, in addition to the existing content of the document's watch item. */
export function ClipScreen(): ReactNode {
  const { documentId, pageId } = useLocalSearchParams<{ documentId: string; pageId: string }>();
  return (
    <SyncOptionsLoader documentId={documentId} title={clipStrings.title}>
      {(options) => <ClipSender options={options} pageId={pageId} />}
    </SyncOptionsLoader>
  );
}

function ClipSender({ options, pageId }: { options: SyncOptions; pageId: string }): ReactNode {
  const { libraryDocument, pages, item, otherItemsByteCount } = options;
  const { syncQuality } = useSettings();
  const { sendItem, isPending } = useSendItem(libraryDocument.id);
  const goBack = useGoBack();
  const initialPage = pages.find(({ id }) => id === pageId) ?? pages[0];

  function estimateByteCount(clip: Clip): number {
    const clipSelection = createClipRequest(null, clip, item?.quality ?? syncQuality);
    return (item?.payloadBytes ?? 0) + estimatePayloadBytes(options, clipSelection);
  }

  function findError(clip: Clip): string | null {
    const budgetError = findBudgetError(estimateByteCount(clip), otherItemsByteCount);
    return budgetError && watchStrings.syncErrors[budgetError];
  }

  return (
    initialPage && (
      <ClipEditor
        documentId={libraryDocument.id}
        pages={pages}
        initialPage={initialPage}
        submitButton={{ label: clipStrings.send, icon: 'watch-import', isPending }}
        findError={findError}
        onSubmit={(clip) =>
          sendItem(createClipRequest(item, clip, syncQuality), estimateByteCount(clip))
        }
        onClose={goBack}
      />
    )
  );
}
