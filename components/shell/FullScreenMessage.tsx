import { useContext, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/hooks/usePalette';

/** An `EmptyState` with its own background and insets, for use outside a `ScreenScaffold`. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const palette = usePalette();
  // The lock screen and the upgrade screen have no `SafeAreaProvider` above them.
  const insets = useContext(SafeAreaInsetsContext) ?? initialWindowMetrics?.insets;
  const { top: paddingTop, bottom: paddingBottom } = insets ?? {};
  return (
    <View style={{ flex: 1, paddingTop, paddingBottom, backgroundColor: palette.background }}>
      <EmptyState {...props} />
    </View>
  );
}
