import type { ReactNode } from 'react';
import { ActivityIndicator, View, type ActivityIndicatorProps } from 'react-native';

/**
 * An `ActivityIndicator` that is hidden from screen readers. The adjacent text or the enclosing
 * control must expose the busy state.
 */
export function Spinner(props: Pick<ActivityIndicatorProps, 'color' | 'size'>): ReactNode {
  return (
    <View aria-hidden>
      <ActivityIndicator {...props} />
    </View>
  );
}
