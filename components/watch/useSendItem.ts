import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import type { SendRequest } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';

interface ItemSender {
  /** Stores `request`, shows a toast and navigates back. After a failure the screen stays open. */
  sendItem: (request: SendRequest, estimatedByteCount: number) => void;
  isPending: boolean;
}

export function useSendItem(documentId: string): ItemSender {
  const { watchSync, haptics } = useRuntime();
  const { runAction, isPending } = useAction();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const linkStatus = useAppSelector(selectLinkStatus);

  function getToastMessage({ isAwaitingCodes }: SendRequest): string {
    if (isLinkUnavailable(linkStatus)) return watchStrings.savedForLater;
    return isAwaitingCodes ? watchStrings.sendingAfterCodes : watchStrings.sending;
  }

  function sendItem(request: SendRequest, estimatedByteCount: number): void {
    void runAction(async () => {
      await watchSync.sendItem(documentId, request, estimatedByteCount);
      haptics.play('success');
      showToast({ message: getToastMessage(request) });
      goBack();
    });
  }

  return { sendItem, isPending };
}
