import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BackupProgress, BackupStep } from '@/lib/features/backup/backupProgress';
import { formatPercent } from '@/lib/i18n/format';
import { backupStrings } from '@/lib/i18n/strings';

const EXPORT_STEPS: BackupStep[] = ['packing'];
const RESTORE_STEPS: BackupStep[] = ['checking', 'copying', 'merging'];

export function BackupProgressCard({ progress }: { progress: BackupProgress }): ReactNode {
  const isExport = EXPORT_STEPS.includes(progress.step);
  const steps = isExport ? EXPORT_STEPS : RESTORE_STEPS;
  const currentIndex = steps.indexOf(progress.step);
  const totalFraction = (currentIndex + progress.fraction) / steps.length;
  const title = isExport ? backupStrings.exporting : backupStrings.restoring;
  useAnnouncement(backupStrings.steps[progress.step]);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.label}>
          {title}
        </AppText>
        <AppText variant="secondaryStrong" color="textSecondary">
          {formatPercent(totalFraction)}
        </AppText>
      </View>
      <ProgressBar label={title} fraction={totalFraction} />
      {steps.map((step, index) => (
        <View key={step} style={styles.row}>
          {index < currentIndex && <Icon name="check-circle" size={18} color="success" />}
          {index === currentIndex && <Icon name="circle-slice-4" size={18} color="primaryText" />}
          {index > currentIndex && <Icon name="circle-outline" size={18} color="textSecondary" />}
          <AppText
            variant={index === currentIndex ? 'secondaryStrong' : 'secondary'}
            color={index > currentIndex ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {backupStrings.steps[step]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
