import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';

const THUMB_TRAVEL = 20;

/** Draws a switch in the state `isOn`. The enclosing row is the control and the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? palette.primaryFill : palette.control }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: palette.onFill }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
