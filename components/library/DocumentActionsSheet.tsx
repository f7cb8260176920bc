import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentMenuSheet } from '@/components/DocumentMenuSheet';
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

  return (
    <DocumentMenuSheet
      title={title}
      actions={[
        { label: sharingStrings.share, icon: 'export-variant', color: 'violet', onPress: onShare },
        {
          label: isFavorite ? libraryStrings.unfavorite : libraryStrings.favorite,
          icon: isFavorite ? 'star-off-outline' : 'star-outline',
          color: 'favorite',
          onPress: onToggleFavorite,
        },
        {
          label: commonStrings.syncToWatch,
          icon: 'watch',
          color: 'success',
          onPress: () => router.navigate(getSyncToWatchRoute(id)),
        },
        {
          label: libraryStrings.select,
          icon: 'check-circle-outline',
          color: 'primaryText',
          onPress: onSelect,
        },
      ]}
      deleteLabel={commonStrings.delete}
      deleteConfirmation={
        <DeleteDocumentsSheet
          documentIds={[id]}
          title={title}
          onClose={onClose}
          onDeleted={onClose}
        />
      }
      onClose={onClose}
    />
  );
}
