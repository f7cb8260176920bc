import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { backupStrings } from '@/lib/i18n/strings';

import { ConflictSheet } from './ConflictSheet';
import type { ConflictQuestion } from './useBackupTask';

interface BackupTaskSheetsProps {
  isExport: boolean;
  question: ConflictQuestion | null;
  onCancel: () => void;
}

/**
 * Mounted while a task runs. Shows `question`, and asks for a confirmation before a back navigation
 * calls `onCancel`.
 */
export function BackupTaskSheets({
  isExport,
  question,
  onCancel,
}: BackupTaskSheetsProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [stopRequest, setStopRequest] = useState<{ blockedAction?: NavigationAction } | null>(null);
  usePreventRemove(true, ({ data }) => setStopRequest({ blockedAction: data.action }));

  function stopTask(): void {
    onCancel();
    setStopRequest(null);
    if (stopRequest?.blockedAction) navigation.dispatch(stopRequest.blockedAction);
  }

  // An incoming share opens Page Review above this screen. The sheets stay hidden until it closes.
  if (!isFocused && !stopRequest?.blockedAction) return null;
  if (stopRequest) {
    return (
      <ConfirmationSheet
        {...(isExport ? backupStrings.stopExport : backupStrings.stopRestore)}
        icon="alert-outline"
        onConfirm={stopTask}
        onCancel={() => setStopRequest(null)}
      />
    );
  }
  return (
    question && (
      <ConflictSheet
        copies={question.copies}
        onAnswer={question.onAnswer}
        onCancel={onCancel}
        onDismiss={() => setStopRequest({})}
      />
    )
  );
}
