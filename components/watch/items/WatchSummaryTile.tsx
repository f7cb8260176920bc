import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientTile } from '@/components/GradientTile';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { getLinkAdvice } from '@/components/watch/getLinkAdvice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppSelector } from '@/hooks/useStore';
import { MAX_TOTAL_BYTES } from '@/lib/features/watch/messages';
import { watchStrings } from '@/lib/i18n/strings';
import { isLinkUnavailable, selectLinkStatus, type WatchLinkStatus } from '@/lib/store/watchSlice';

function getAdvice(linkStatus: WatchLinkStatus, hasPendingItems: boolean): string | null {
  if (isLinkUnavailable(linkStatus)) return getLinkAdvice(linkStatus);
  return linkStatus === 'paired' && hasPendingItems ? watchStrings.pendingAdvice : null;
}

interface WatchSummaryTileProps {
  byteCount: number;
  hasPendingItems: boolean;
}

export function WatchSummaryTile({ byteCount, hasPendingItems }: WatchSummaryTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  const linkStatus = useAppSelector(selectLinkStatus);
  const advice = getAdvice(linkStatus, hasPendingItems);

  return (
    <GradientTile gradient="blue" style={styles.tile}>
      <View style={styles.summary}>
        {!isLargeText && <Icon name="watch" size={32} color="onFill" />}
        <View style={styles.text}>
          <AppText variant="header" color="onFill">
            {watchStrings.linkTitles[linkStatus]}
          </AppText>
          <AppText variant="secondary" color="onFill">
            {watchStrings.formatUsed(byteCount, MAX_TOTAL_BYTES)}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={watchStrings.sizeMeter}
        fraction={byteCount / MAX_TOTAL_BYTES}
        color="onFill"
      />
      {advice !== null && (
        <AppText variant="secondary" color="onFill">
          {advice}
        </AppText>
      )}
    </GradientTile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 12, padding: 16 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
