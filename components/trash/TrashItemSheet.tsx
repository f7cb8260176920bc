import type { ReactNode } from 'react';

import { DocumentMenuSheet } from '@/components/DocumentMenuSheet';
import type { TrashItem } from '@/lib/features/trash/trashItems';
import { trashStrings } from '@/lib/i18n/strings';

import { PermanentDeletionSheet } from './PermanentDeletionSheet';
import { useRestoreDocuments } from './useRestoreDocuments';

interface TrashItemSheetProps {
  item: TrashItem;
  onClose: () => void;
}

export function TrashItemSheet({ item: { id, title }, onClose }: TrashItemSheetProps): ReactNode {
  const restoreDocuments = useRestoreDocuments();

  return (
    <DocumentMenuSheet
      title={title}
      actions={[
        {
          label: trashStrings.restore,
          icon: 'restore',
          color: 'primaryText',
          onPress: () => restoreDocuments([id]),
        },
      ]}
      deleteLabel={trashStrings.deletePermanently}
      deleteConfirmation={
        <PermanentDeletionSheet
          documentIds={[id]}
          title={trashStrings.formatPermanentTitle(title)}
          message={trashStrings.permanentMessage}
          onClose={onClose}
        />
      }
      onClose={onClose}
    />
  );
}
