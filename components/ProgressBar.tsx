import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { getTint, type ColorName } from '@/lib/theme/palette';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primaryText',
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: getTint(palette[color], 0.2) }]}
    >
      {fraction > 0 && (
        <View
          style={[
            styles.bar,
            styles.fill,
            { width: `${percent}%`, backgroundColor: palette[color] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
  fill: { minWidth: 6 },
});
