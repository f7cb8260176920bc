import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * Draws one row's part of a card, because the rows of a virtualized list have no common parent.
 * `isFirst` and `isLast` round the top and bottom corners.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: palette.surface, borderColor: palette.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
