import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ShareFormat } from '@/lib/features/sharing/shareSelection';
import { commonStrings, sharingStrings } from '@/lib/i18n/strings';

interface ShareProgressProps {
  format: ShareFormat;
  exportedPageCount: number;
  pageCount: number;
  onCancel: () => void;
}

export function ShareProgress({
  format,
  exportedPageCount,
  pageCount,
  onCancel,
}: ShareProgressProps): ReactNode {
  const label = sharingStrings.preparing[format];
  useAnnouncement(label);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="rowTitle">{label}</AppText>
          {format !== 'original' && (
            <AppText variant="secondary" color="textSecondary">
              {commonStrings.formatPagePosition(
                Math.min(exportedPageCount + 1, pageCount),
                pageCount,
              )}
            </AppText>
          )}
        </View>
        <Button label={commonStrings.cancel} variant="outlined" isCompact onPress={onCancel} />
      </View>
      <ProgressBar label={label} fraction={exportedPageCount / pageCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
