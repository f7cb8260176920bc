import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. It should contain the control's visible text. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a name, a role, a pressed state and the minimum touch size. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
