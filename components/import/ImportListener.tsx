import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import { importStrings } from '@/lib/i18n/import';
import { draftRoutes, isDraftPathname } from '@/lib/navigation/draftRoutes';
import { hasContent, selectSession } from '@/lib/store/draftSelectors';

/**
 * Opens Page Review for a share, once the owner has left any other draft or unsaved form.
 * Mounted beside the navigator, and only while the app is unlocked.
 */
export function ImportListener(): ReactNode {
  const draftId = useAppSelector((state) => {
    const session = selectSession(state, state.draft.sharedDraftId);
    return session && hasContent(session) ? session.draft.id : null;
  });
  return draftId && <SharedDraftOpener key={draftId} draftId={draftId} />;
}

function SharedDraftOpener({ draftId }: { draftId: string }): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const isOnDraftScreen = isDraftPathname(usePathname());
  const isShareHeld = useAppSelector((state) => state.draft.shareHoldCount > 0);
  const isBusy = isOnDraftScreen || isShareHeld;
  const hasOpened = useRef(false);

  useEffect(() => {
    if (hasOpened.current) return;
    if (isBusy) return showToast({ message: importStrings.shareWaiting, tone: 'info' });
    hasOpened.current = true;
    router.push(draftRoutes.review(draftId));
  }, [draftId, isBusy, router, showToast]);

  return null;
}
