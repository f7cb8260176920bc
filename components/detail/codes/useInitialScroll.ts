import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const RETRY_DELAY_MS = 50;
const MAX_FAILURE_COUNT = 40;

interface InitialScrollProps<Item> extends Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> {
  ref: RefObject<FlatList<Item> | null>;
}

/** Returns the props that open a list of rows with unknown heights at `index`. */
export function useInitialScroll<Item>(index: number): InitialScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (index <= 0 || failureCount >= MAX_FAILURE_COUNT) return;
    const timeoutId = setTimeout(
      () => ref.current?.scrollToIndex({ index, animated: false }),
      RETRY_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [index, failureCount]);

  return {
    ref,
    // The list measures only the rows near its viewport, so a distant `index` takes several
    // attempts.
    onScrollToIndexFailed({ averageItemLength }) {
      ref.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
      setFailureCount((count) => count + 1);
    },
  };
}
