import type { ReactNode } from 'react';

import { DeferredNavigation } from '@/components/shell/DeferredNavigation';
import { useAppSelector } from '@/hooks/useStore';
import { importStrings } from '@/lib/i18n/strings';
import { getReviewRoute } from '@/lib/navigation/draftRoutes';
import { hasReviewContent, selectSession } from '@/lib/store/draftSelectors';

/**
 * Opens Page Review for an incoming share, once the user has left any other draft or unsaved form.
 * Mounted beside the navigator, and only while the app is unlocked.
 */
export function ImportListener(): ReactNode {
  const draftId = useAppSelector((state) => {
    const session = selectSession(state, state.draft.sharedDraftId);
    return session && hasReviewContent(session) ? session.draft.id : null;
  });
  return (
    draftId && (
      <DeferredNavigation
        key={draftId}
        href={getReviewRoute(draftId)}
        waitingMessage={importStrings.shareWaiting}
      />
    )
  );
}
