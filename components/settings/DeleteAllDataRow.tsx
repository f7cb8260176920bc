import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ActionRow } from '@/components/Row';
import { settingsStrings } from '@/lib/i18n/strings';

interface DeleteAllDataRowProps {
  isPending: boolean;
  /** Must handle its own errors. The sheet closes when it resolves. */
  onConfirm: () => Promise<void>;
}

export function DeleteAllDataRow({ isPending, onConfirm }: DeleteAllDataRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionRow
        label={settingsStrings.deleteAllData}
        icon="trash-can-outline"
        color="danger"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={settingsStrings.deleteAllTitle}
          message={settingsStrings.deleteAllMessage}
          confirmLabel={settingsStrings.deleteAllData}
          isPending={isPending}
          onConfirm={() => onConfirm().then(() => setIsConfirming(false))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
