import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import { isSelectionEmpty } from '@/lib/features/watch/selection';
import { isFindingCodes, type SyncOptions } from '@/lib/features/watch/syncOptions';
import { findBudgetError } from '@/lib/features/watch/watchBudget';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/watch';
import { isLinkUnavailable, selectLinkStatus } from '@/lib/store/watchSlice';

import { SizeMeter } from './SizeMeter';

// A shorter document is searched within seconds, and skipping that could leave out its ticket.
const MIN_PAGE_COUNT_FOR_SKIP = 6;

interface SendFooterProps {
  options: SyncOptions;
  selection: WatchSelection;
  byteCount: number;
}

/** Send can be pressed while codes are being found. It then goes through when they are. */
export function SendFooter({ options, selection, byteCount }: SendFooterProps): ReactNode {
  const { watchSync, haptics } = useRuntime();
  const { runAction, isPending } = useAction();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const linkStatus = useAppSelector(selectLinkStatus);
  const [isSendRequested, setIsSendRequested] = useState(false);

  const { libraryDocument, otherItemsByteCount } = options;
  const canSend = !isSelectionEmpty(selection) && !findBudgetError(byteCount, otherItemsByteCount);
  const isWaitingForCodes = isSendRequested && isFindingCodes(options);
  const isSendDue = isSendRequested && !isWaitingForCodes;
  if (isSendRequested && !canSend) setIsSendRequested(false);
  useAnnouncement(isWaitingForCodes ? watchStrings.waitingForCodes : null);

  function sendSelection(): void {
    void runAction(async () => {
      await watchSync.sendItem(libraryDocument.id, selection, byteCount);
      const isSavedForLater = isLinkUnavailable(linkStatus);
      haptics.play('success');
      showToast({ message: isSavedForLater ? watchStrings.savedForLater : watchStrings.sending });
      goBack();
    }).then(() => setIsSendRequested(false));
  }

  const handleSendDue = useEffectEvent(sendSelection);
  useEffect(() => {
    if (isSendDue) handleSendDue();
  }, [isSendDue]);

  return (
    <>
      <SizeMeter
        byteCount={isSelectionEmpty(selection) ? 0 : byteCount}
        otherItemsByteCount={otherItemsByteCount}
        isFindingCodes={isFindingCodes(options)}
      />
      <Button
        label={isWaitingForCodes ? watchStrings.waitingForCodes : watchStrings.send}
        icon="watch-import"
        isDisabled={!canSend}
        isPending={isSendRequested || isPending}
        onPress={() => setIsSendRequested(true)}
      />
      {isWaitingForCodes && libraryDocument.pageCount >= MIN_PAGE_COUNT_FOR_SKIP && (
        <Button
          label={watchStrings.sendWithoutWaiting}
          variant="plain"
          isCompact
          onPress={sendSelection}
        />
      )}
    </>
  );
}
