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

// A shorter document is searched within seconds, and skipping that could leave out its ticket.
const MIN_PAGE_COUNT_FOR_SKIP = 6;

interface SendFooterProps {
  options: SyncOptions;
  selection: WatchSelection;
  byteCount: number;
  /** Send then mounts where Add clip was, and must ignore the second half of a double tap. */
  followsClipEditor: boolean;
}

/** Send stores the request at once. While codes are being found, the engine then waits for them. */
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
