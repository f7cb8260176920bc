import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/hooks/usePalette';

/** An empty state with its own background, for use where there is no `ScreenScaffold`. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ flex: 1, backgroundColor: palette.background }}>
      <EmptyState {...props} />
    </View>
  );
}
