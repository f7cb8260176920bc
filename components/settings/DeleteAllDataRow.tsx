import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ActionRow } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { settingsStrings } from '@/lib/i18n/settings';

export function DeleteAllDataRow(): ReactNode {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAllData(): Promise<void> {
    await runtime.deleteAllData();
    runtime.haptics.play('warning');
    setIsConfirming(false);
    showToast({ message: settingsStrings.deleteAllDone });
  }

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
          onConfirm={() => runAction(deleteAllData)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
