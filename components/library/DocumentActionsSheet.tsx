import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { LibraryItem } from '@/lib/features/library/libraryItems';
import { commonStrings, libraryStrings, sharingStrings } from '@/lib/i18n/strings';
import { getSyncToWatchRoute } from '@/lib/navigation/routes';

import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';

interface DocumentActionsSheetProps {
  item: LibraryItem;
  onToggleFavorite: () => void;
  onShare: () => void;
  onSelect: () => void;
  onClose: () => void;
}

/** The context menu of `item`, opened by a long press on its card. */
export function DocumentActionsSheet({
  item: { id, title, isFavorite },
  onToggleFavorite,
  onShare,
  onSelect,
  onClose,
}: DocumentActionsSheetProps): ReactNode {
  const router = useRouter();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (isConfirmingDelete) {
    return (
      <DeleteDocumentsSheet
        documentIds={[id]}
        title={title}
        onClose={onClose}
        onDeleted={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <ActionRow
          label={sharingStrings.share}
          icon="export-variant"
          color="violet"
          onPress={() => closeAndRun(onShare)}
        />
        <ActionRow
          label={isFavorite ? libraryStrings.unfavorite : libraryStrings.favorite}
          icon={isFavorite ? 'star-off-outline' : 'star-outline'}
          color="favorite"
          onPress={() => closeAndRun(onToggleFavorite)}
        />
        <ActionRow
          label={commonStrings.syncToWatch}
          icon="watch"
          color="success"
          onPress={() => closeAndRun(() => router.navigate(getSyncToWatchRoute(id)))}
        />
        <ActionRow
          label={libraryStrings.select}
          icon="check-circle-outline"
          color="primaryText"
          onPress={() => closeAndRun(onSelect)}
        />
        <ActionRow
          label={commonStrings.delete}
          icon="trash-can-outline"
          color="danger"
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </RowGroup>
      <Button label={commonStrings.cancel} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
