import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { DocumentCopy } from '@/lib/features/backup/documentCopies';
import type { ConflictResolution } from '@/lib/features/backup/restorePlan';
import { backupStrings, commonStrings } from '@/lib/i18n/strings';

import { ExpandableRows } from './ExpandableRows';

// More rows would move `CHOICES` off a small screen.
const INITIAL_ROW_COUNT = 2;

const CHOICES = [
  { resolution: 'keepBoth', icon: 'file-multiple-outline', color: 'primaryText' },
  { resolution: 'keepMine', icon: 'cellphone', color: 'violet' },
  { resolution: 'useBackup', icon: 'backup-restore', color: 'warning' },
] as const;

function formatCopyDescription({ differences, hasDraft, isOnWatch }: DocumentCopy): string {
  return [
    ...differences.map((difference) => backupStrings.differences[difference]),
    hasDraft && backupStrings.hasDraft,
    isOnWatch && backupStrings.isOnWatch,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface ConflictSheetProps {
  copies: readonly DocumentCopy[];
  onAnswer: (resolution: ConflictResolution) => void;
  onCancel: () => void;
  /** Called for Android's back button, the backdrop and a drag. */
  onDismiss: () => void;
}

/** Asks for one resolution for all `copies`, the documents that differ from the backup. */
export function ConflictSheet({
  copies,
  onAnswer,
  onCancel,
  onDismiss,
}: ConflictSheetProps): ReactNode {
  const [selectedResolution, setSelectedResolution] = useState<ConflictResolution>('keepBoth');
  const title = backupStrings.formatConflictTitle(copies.length);
  const affectsWatch = copies.some((copy) => copy.isOnWatch);

  return (
    <Sheet
      title={title}
      footer={
        <>
          {' '}
          <Button label={backupStrings.continue} onPress={() => onAnswer(selectedResolution)} />
          <Button label={commonStrings.cancel} variant="outlined" onPress={onCancel} />
        </>
      }
      onClose={onDismiss}
    >
      <AppText color="textSecondary">{backupStrings.conflictMessage}</AppText>
      <ExpandableRows
        items={copies}
        initialRowCount={INITIAL_ROW_COUNT}
        describeItem={(copy) => ({
          label: copy.title,
          description: formatCopyDescription(copy),
          icon: 'file-document-outline',
          color: 'textSecondary',
        })}
      />
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {CHOICES.map(({ resolution, ...tile }) => (
            <ToggleRow
              key={resolution}
              role="radio"
              {...tile}
              {...backupStrings.resolutions[resolution]}
              {...(resolution === 'useBackup' &&
                affectsWatch && { description: backupStrings.useBackupOnWatch })}
              isChecked={resolution === selectedResolution}
              onChange={() => setSelectedResolution(resolution)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
