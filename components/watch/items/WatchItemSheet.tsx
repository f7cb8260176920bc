import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useRemoveFromWatch } from '@/components/watch/useRemoveFromWatch';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { WatchItemSummary } from '@/lib/features/watch/watchItemSummaries';
import { formatDateTime } from '@/lib/i18n/format';
import { watchStrings } from '@/lib/i18n/strings';
import { getDocumentRoute, getSyncToWatchRoute } from '@/lib/navigation/routes';

interface WatchItemSheetProps {
  item: WatchItemSummary;
  onClose: () => void;
}

export function WatchItemSheet({ item, onClose }: WatchItemSheetProps): ReactNode {
  const router = useRouter();
  const removeFromWatch = useRemoveFromWatch();
  const { watchSync } = useRuntime();
  const { runAction } = useAction();

  async function togglePin(): Promise<void> {
    const request = { ...item, isPinned: !item.isPinned };
    await watchSync.sendItem(item.documentId, request, item.payloadBytes);
    onClose();
  }

  function openScreen(route: Href): void {
    onClose();
    router.navigate(route);
  }

  return (
    <Sheet title={item.title} onClose={onClose}>
      {item.lastSyncedAt !== null && (
        <AppText variant="secondary" color="textSecondary">
          {watchStrings.formatLastSent(formatDateTime(item.lastSyncedAt))}
        </AppText>
      )}
      <RowGroup>
        <ActionRow
          label={item.isPinned ? watchStrings.unpin : watchStrings.pin}
          icon={item.isPinned ? 'pin-off-outline' : 'pin-outline'}
          color="pink"
          onPress={() => runAction(togglePin)}
        />
        <ActionRow
          label={watchStrings.changeSelection}
          icon="tune"
          color="primaryText"
          onPress={() => openScreen(getSyncToWatchRoute(item.documentId))}
        />
        <ActionRow
          label={watchStrings.openDocument}
          icon="file-document-outline"
          color="violet"
          onPress={() => openScreen(getDocumentRoute(item.documentId))}
        />
        <ActionRow
          label={watchStrings.removeFromWatch}
          icon="watch-export"
          color="danger"
          isDestructive
          onPress={() => removeFromWatch(item, onClose)}
        />
      </RowGroup>
    </Sheet>
  );
}
