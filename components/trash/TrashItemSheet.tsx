import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { TrashItem } from '@/lib/features/trash/trashItems';
import { commonStrings, trashStrings } from '@/lib/i18n/strings';

import { PermanentDeletionSheet } from './PermanentDeletionSheet';
import { useRestoreDocuments } from './useRestoreDocuments';

interface TrashItemSheetProps {
  item: TrashItem;
  onClose: () => void;
}

export function TrashItemSheet({ item: { id, title }, onClose }: TrashItemSheetProps): ReactNode {
  const restoreDocuments = useRestoreDocuments();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (isConfirmingDelete) {
    return (
      <PermanentDeletionSheet
        documentIds={[id]}
        title={trashStrings.formatPermanentTitle(title)}
        message={trashStrings.permanentMessage}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <ActionRow
          label={trashStrings.restore}
          icon="restore"
          color="primaryText"
          onPress={() => {
            onClose();
            restoreDocuments([id]);
          }}
        />
        <ActionRow
          label={trashStrings.deletePermanently}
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
