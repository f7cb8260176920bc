import type { ReactNode } from 'react';
import { ActivityIndicator, View, type ActivityIndicatorProps } from 'react-native';

/** Hidden from screen readers, which get the state from the text or the control around it. */
export function Spinner(props: Pick<ActivityIndicatorProps, 'color' | 'size'>): ReactNode {
  return (
    <View aria-hidden>
      <ActivityIndicator {...props} />
    </View>
  );
}
