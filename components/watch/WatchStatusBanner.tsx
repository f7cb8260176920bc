import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { usePalette } from '@/hooks/usePalette';
import { getDisplayStatus } from '@/lib/features/watch/itemStatus';
import { watchStrings } from '@/lib/i18n/strings';
import { describeSelection } from '@/lib/i18n/watchSelection';
import { getSyncToWatchRoute } from '@/lib/navigation/routes';
import { useGetWatchItemQuery } from '@/lib/store/watchApi';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';
import { getTint } from '@/lib/theme/palette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { describeItem } from './describeItem';
import { STATUS_STYLES } from './statusStyles';

/** Shows the status of the watch item of `documentId`, if any. A press opens Sync to Watch. */
export function WatchStatusBanner({ documentId }: { documentId: string }): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const { currentData: item } = useGetWatchItemQuery(documentId);
  if (!item) return null;

  const status = getDisplayStatus(item);
  const { color } = STATUS_STYLES[status];
  const message = describeItem(item) ?? describeSelection(item);
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Touchable
        testID="watch-status"
        label={watchStrings.formatStatusLabel(watchStrings.status[status], message)}
        accessibilityHint={watchStrings.changeSelection}
        onPress={() => router.navigate(getSyncToWatchRoute(documentId))}
        style={[styles.banner, { backgroundColor: getTint(palette[color], 0.09) }]}
      >
        <Icon name="watch" size={20} color={color} />
        <View style={styles.text}>
          <AppText variant="secondaryStrong" color={color}>
            {watchStrings.status[status]}
          </AppText>
          <AppText variant="secondary" color={color} numberOfLines={3} style={styles.message}>
            {message}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color={color} />
      </Touchable>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
    marginHorizontal: GUTTER,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  message: { flexShrink: 1 },
});
