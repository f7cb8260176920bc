import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useSendItem } from '@/components/watch/useSendItem';
import { SheetAppearingContext } from '@/context/SheetAppearingContext';
import { useIsAppearing } from '@/hooks/useIsAppearing';
import { createSendRequest, isSelectionEmpty } from '@/lib/features/watch/selection';
import { isFindingCodes, type SyncOptions } from '@/lib/features/watch/syncOptions';
import { findBudgetError } from '@/lib/features/watch/watchBudget';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';

import { SizeMeter } from './SizeMeter';

// The code scan of a shorter document takes seconds, and skipping it could omit a ticket's code.
const MIN_PAGE_COUNT_FOR_SKIP = 6;

interface SendFooterProps {
  options: SyncOptions;
  selection: WatchSelection;
  byteCount: number;
  /** If true, Send replaces the Add clip button, and ignores the second tap of a double tap. */
  followsClipEditor: boolean;
}

/**
 * Send stores the request for `selection` immediately. If the code scan is still running, the sync
 * engine waits for its result.
 */
export function SendFooter({
  options,
  selection,
  byteCount,
  followsClipEditor,
}: SendFooterProps): ReactNode {
  const { libraryDocument, otherItemsByteCount } = options;
  const { sendItem, isPending } = useSendItem(libraryDocument.id);
  const isAppearing = useIsAppearing();
  const canSend = !isSelectionEmpty(selection) && !findBudgetError(byteCount, otherItemsByteCount);
  const isScanning = isFindingCodes(options);

  function sendSelection(isAwaitingCodes: boolean): void {
    sendItem(createSendRequest(options, selection, isAwaitingCodes), byteCount);
  }

  return (
    <SheetAppearingContext value={followsClipEditor && isAppearing}>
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
        waitsForSheet
        onPress={() => sendSelection(isScanning)}
      />
      {isScanning && canSend && libraryDocument.pageCount >= MIN_PAGE_COUNT_FOR_SKIP && (
        <Button
          label={watchStrings.sendWithoutWaiting}
          variant="plain"
          isCompact
          waitsForSheet
          onPress={() => sendSelection(false)}
        />
      )}
    </SheetAppearingContext>
  );
}
