import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/hooks/usePalette';

/** An empty state with its own background, for use where there is no `ScreenScaffold`. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const palette = usePalette();
  // The lock and a failed launch are outside the router, which holds the only SafeAreaProvider.
  const { top: paddingTop, bottom: paddingBottom } = initialWindowMetrics?.insets ?? {};
  return (
    <View style={{ flex: 1, paddingTop, paddingBottom, backgroundColor: palette.background }}>
      <EmptyState {...props} />
    </View>
  );
}
