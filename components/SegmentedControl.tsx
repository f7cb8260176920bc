import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** `tab` switches between views; `radio` sets a value. */
  role: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-label={label}
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      style={[styles.track, { backgroundColor: palette.surfaceMuted, borderColor: palette.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: palette.surfaceRaised }],
              ]}
            >
              <AppText
                variant="controlStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.card },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 9,
  },
  selected: { boxShadow: SHADOWS.card },
});
