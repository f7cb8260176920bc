import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_ITEM_BYTES, MAX_TOTAL_BYTES } from '@/lib/features/watch/messages';
import { findBudgetError } from '@/lib/features/watch/watchBudget';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';

interface SizeMeterProps {
  byteCount: number;
  otherItemsByteCount: number;
  isFindingCodes: boolean;
}

export function SizeMeter({
  byteCount,
  otherItemsByteCount,
  isFindingCodes,
}: SizeMeterProps): ReactNode {
  const budgetError = findBudgetError(byteCount, otherItemsByteCount);
  const freeByteCount = Math.max(0, MAX_TOTAL_BYTES - otherItemsByteCount);
  const maxByteCount = Math.min(MAX_ITEM_BYTES, freeByteCount);
  const status = isFindingCodes
    ? commonStrings.findingCodes
    : watchStrings.formatFreeSpace(freeByteCount - byteCount);
  const advice = budgetError && watchStrings.syncErrors[budgetError];
  useAnnouncement(advice);

  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" color={budgetError ? 'danger' : 'text'}>
          {watchStrings.formatUsage(byteCount, maxByteCount)}
        </AppText>
        <AppText
          variant={budgetError ? 'secondaryStrong' : 'secondary'}
          color={budgetError ? 'danger' : 'textSecondary'}
        >
          {advice ?? status}
        </AppText>
      </View>
      <ProgressBar
        label={watchStrings.sizeMeter}
        fraction={byteCount / Math.max(1, maxByteCount)}
        color={budgetError ? 'danger' : 'primaryText'}
      />
      {maxByteCount < MAX_ITEM_BYTES && (
        <AppText variant="secondary" color="textSecondary">
          {watchStrings.formatOtherItemsUsage(otherItemsByteCount, MAX_TOTAL_BYTES)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 8 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
