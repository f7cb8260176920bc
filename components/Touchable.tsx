import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SheetAppearingContext } from '@/context/SheetAppearingContext';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. It should contain the control's visible text. */
  label: string;
  /** Ignores taps while `SheetAppearingContext` is true, without the disabled style. */
  waitsForSheet?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It applies `label`, `role`, a pressed style and `MIN_TOUCH_SIZE`. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  waitsForSheet = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isSheetAppearing = useContext(SheetAppearingContext);
  return (
    <Pressable
      aria-label={label}
      role={role}
      disabled={(waitsForSheet && isSheetAppearing) || disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
