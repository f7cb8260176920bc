import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ItemMessage } from '@/components/watch/ItemMessage';
import { STATUS_STYLES } from '@/components/watch/statusStyles';
import { useRemoveFromWatch } from '@/components/watch/useRemoveFromWatch';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getDisplayStatus } from '@/lib/features/watch/itemStatus';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';

export function ItemStatusCard({ item }: { item: WatchItem }): ReactNode {
  const removeFromWatch = useRemoveFromWatch();
  const goBack = useGoBack();
  const isLargeText = useIsLargeText();
  const status = getDisplayStatus(item);
  const removeButton = (
    <Button
      label={watchStrings.removeFromWatch}
      variant="plain"
      isCompact
      onPress={() => removeFromWatch(item, goBack)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.status}>
          <Badge label={watchStrings.status[status]} {...STATUS_STYLES[status]} />
        </View>
        {!isLargeText && removeButton}
      </View>
      <ItemMessage item={item} style={styles.message} />
      {isLargeText && removeButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  status: { paddingVertical: 10 },
  message: { gap: 4, marginBottom: 10 },
});
