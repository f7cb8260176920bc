import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { WatchItem } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/strings';

import { describeItem } from './describeItem';

interface ItemMessageProps {
  item: WatchItem;
  style: StyleProp<ViewStyle>;
}

/** Shows the error or notice of `item`. Renders nothing if it has neither. */
export function ItemMessage({ item, style }: ItemMessageProps): ReactNode {
  const message = describeItem(item);
  if (message === null) return null;
  return (
    <View style={style}>
      <AppText variant="secondary" color={item.error ? 'danger' : 'textSecondary'}>
        {message}
      </AppText>
      {item.error && item.hasRemovedContent && (
        <AppText variant="secondary" color="textSecondary">
          {watchStrings.outdatedCopy}
        </AppText>
      )}
    </View>
  );
}
