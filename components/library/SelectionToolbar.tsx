import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CategoryPicker } from '@/components/document-form/CategoryPicker';
import { useShare } from '@/components/sharing/useShare';
import { Sheet } from '@/components/Sheet';
import { Toolbar } from '@/components/Toolbar';
import { useSendToWatchAction } from '@/components/watch/useSendToWatchAction';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { commonStrings, libraryStrings, sharingStrings } from '@/lib/i18n/strings';
import { useAreAllFavoritesQuery } from '@/lib/store/libraryListApi';

import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';
import { useMergeAction } from './useMergeAction';

interface SelectionToolbarProps {
  documentIds: readonly string[];
  /** Called after an action has succeeded. */
  onDone: () => void;
}

export function SelectionToolbar({ documentIds, onDone }: SelectionToolbarProps): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const { data: areAllFavorites = false } = useAreAllFavoritesQuery(documentIds);
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const { openShareSheet, shareSheet } = useShare();
  const closeSheet = (): void => setOpenSheet(null);
  const documentCount = documentIds.length;
  const isDisabled = documentCount === 0 || isPending;

  const mergeAction = useMergeAction(documentIds, onDone);
  const watchAction = useSendToWatchAction(documentIds, onDone);

  function applyChanges(changes: Partial<DocumentInfo>, message: string): void {
    closeSheet();
    void runAction(async () => {
      await updateDocuments(runtime, documentIds, changes);
      runtime.haptics.play('success');
      showToast({ message });
      onDone();
    });
  }

  const favoriteAction = areAllFavorites
    ? {
        label: libraryStrings.unfavorite,
        icon: 'star-off-outline' as const,
        onPress: () =>
          applyChanges({ isFavorite: false }, libraryStrings.formatUnfavorited(documentCount)),
      }
    : {
        label: libraryStrings.favorite,
        icon: 'star-outline' as const,
        onPress: () =>
          applyChanges({ isFavorite: true }, libraryStrings.formatFavorited(documentCount)),
      };

  return (
    <>
      <Toolbar
        actions={[
          {
            label: sharingStrings.share,
            icon: 'export-variant',
            isDisabled,
            onPress: () => openShareSheet({ documentIds }),
          },
          watchAction.action,
          { ...favoriteAction, isDisabled },
          {
            label: libraryStrings.move,
            icon: 'folder-move-outline',
            isDisabled,
            onPress: () => setOpenSheet('move'),
          },
          mergeAction.action,
          {
            label: commonStrings.delete,
            icon: 'trash-can-outline',
            color: 'danger',
            isDisabled,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {shareSheet}
      {openSheet === 'move' && (
        <Sheet title={libraryStrings.formatMoveTitle(documentCount)} onClose={closeSheet}>
          <CategoryPicker
            value={undefined}
            onChange={(categoryId) =>
              applyChanges({ categoryId }, libraryStrings.formatMoved(documentCount))
            }
          />
          <Button label={commonStrings.cancel} variant="outlined" onPress={closeSheet} />
        </Sheet>
      )}
      {mergeAction.sheet}
      {watchAction.sheet}
      {openSheet === 'delete' && (
        <DeleteDocumentsSheet documentIds={documentIds} onClose={closeSheet} onDeleted={onDone} />
      )}
    </>
  );
}
