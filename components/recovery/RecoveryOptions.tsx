import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineAlert } from '@/components/InlineAlert';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { Spinner } from '@/components/Spinner';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { usePalette } from '@/hooks/usePalette';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { commonStrings, recoveryStrings as strings } from '@/lib/i18n/strings';
import { logError } from '@/lib/services/logger';

interface RecoveryOptionsProps {
  services: Dependencies<'keepAwake' | 'logger'>;
  onRecover: (isRestoreRequested: boolean) => Promise<void>;
  onDeleteAllData: () => Promise<void>;
}

/**
 * The actions for an unreadable database. It takes `services`, because a failed launch has no
 * runtime.
 */
export function RecoveryOptions({
  services,
  onRecover,
  onDeleteAllData,
}: RecoveryOptionsProps): ReactNode {
  const palette = usePalette();
  const [pendingStep, setPendingStep] = useState<'recover' | 'delete' | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // A second tap can arrive before `pendingStep` has rendered.
  const isPendingRef = useRef(false);
  useKeepAwake(services, pendingStep !== null);

  async function runStep(
    step: 'recover' | 'delete',
    operation: () => Promise<void>,
  ): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingStep(step);
    setFailureMessage(null);
    try {
      await operation();
    } catch (error) {
      logError(services.logger, 'runRecoveryStep', error);
      setFailureMessage(
        isStorageFullError(error) ? commonStrings.storageFull.title : commonStrings.actionFailed,
      );
    }
    isPendingRef.current = false;
    setPendingStep(null);
  }

  if (pendingStep === 'recover') {
    return (
      <View role="status" style={styles.progress}>
        <Spinner color={palette.primaryText} />
        <AppText color="textSecondary" style={styles.centeredText}>
          {strings.recovering}
        </AppText>
      </View>
    );
  }
  return (
    <>
      {failureMessage !== null && <InlineAlert tone="error" title={failureMessage} />}
      <RowGroup>
        <ActionRow
          label={strings.recover}
          description={strings.recoverDescription}
          icon="file-restore-outline"
          color="primaryText"
          onPress={() => runStep('recover', () => onRecover(false))}
        />
        <ActionRow
          label={strings.restore}
          description={strings.restoreDescription}
          icon="backup-restore"
          color="pink"
          onPress={() => runStep('recover', () => onRecover(true))}
        />
        <DeleteAllDataRow
          isPending={pendingStep === 'delete'}
          onConfirm={() => runStep('delete', onDeleteAllData)}
        />
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" style={styles.centeredText}>
        {strings.footnote}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: 12, paddingVertical: 24 },
  centeredText: { textAlign: 'center' },
});
