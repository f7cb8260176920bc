import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/hooks/usePalette';

/** An `EmptyState` with its own background and insets, for use outside a `ScreenScaffold`. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const palette = usePalette();
  // The lock screen and a failed launch render outside the router's `SafeAreaProvider`.
  const { top: paddingTop, bottom: paddingBottom } = initialWindowMetrics?.insets ?? {};
  return (
    <View style={{ flex: 1, paddingTop, paddingBottom, backgroundColor: palette.background }}>
      <EmptyState {...props} />
    </View>
  );
}
