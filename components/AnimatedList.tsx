import type { ReactNode, Ref } from 'react';
import type { FlatList } from 'react-native';
import Animated, { LinearTransition, type FlatListPropsWithLayout } from 'react-native-reanimated';

type AnimatedListProps<Item> = FlatListPropsWithLayout<Item> & { ref?: Ref<FlatList<Item>> };

/** A `FlatList` that animates each row to its new position when `data` changes. */
export function AnimatedList<Item>(props: AnimatedListProps<Item>): ReactNode {
  return (
    <Animated.FlatList
      itemLayoutAnimation={LinearTransition}
      // With clipping, Android makes the last row blink during a removal.
      removeClippedSubviews={false}
      {...props}
    />
  );
}
