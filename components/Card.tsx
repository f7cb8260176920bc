import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SHADOWS } from '@/lib/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
});
