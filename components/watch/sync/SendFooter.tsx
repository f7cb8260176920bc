import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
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

/** Send stores the request at once. While codes are being found, the engine then waits for them. */
export function SendFooter({ options, selection, byteCount }: SendFooterProps): ReactNode {
  const { watchSync, haptics } = useRuntime();
  const { runAction, isPending } = useAction();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const linkStatus = useAppSelector(selectLinkStatus);

  const { libraryDocument, codes, otherItemsByteCount } = options;
  const canSend = !isSelectionEmpty(selection) && !findBudgetError(byteCount, otherItemsByteCount);
  const isScanning = isFindingCodes(options);

  function getToastMessage(isAwaitingCodes: boolean): string {
    if (isLinkUnavailable(linkStatus)) return watchStrings.savedForLater;
    return isAwaitingCodes ? watchStrings.sendingAfterCodes : watchStrings.sending;
  }

  function sendSelection(isAwaitingCodes: boolean): void {
    const declinedCodeIds = codes
      .map(({ id }) => id)
      .filter((id) => !selection.codeIds.includes(id));
    const request = { ...selection, isAwaitingCodes, declinedCodeIds };
    void runAction(async () => {
      await watchSync.sendItem(libraryDocument.id, request, byteCount);
      haptics.play('success');
      showToast({ message: getToastMessage(isAwaitingCodes) });
      goBack();
    });
  }

  return (
    <>
      <SizeMeter
        byteCount={isSelectionEmpty(selection) ? 0 : byteCount}
        otherItemsByteCount={otherItemsByteCount}
        isFindingCodes={isScanning}
      />
      <Button
        label={watchStrings.send}
        icon="watch-import"
        isDisabled={!canSend}
        isPending={isPending}
        onPress={() => sendSelection(isScanning)}
      />
      {isScanning && canSend && libraryDocument.pageCount >= MIN_PAGE_COUNT_FOR_SKIP && (
        <Button
          label={watchStrings.sendWithoutWaiting}
          variant="plain"
          isCompact
          onPress={() => sendSelection(false)}
        />
      )}
    </>
  );
}
