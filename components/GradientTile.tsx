import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS } from '@/lib/theme/metrics';
import { GRADIENTS, type GradientName } from '@/lib/theme/palette';

interface GradientTileProps {
  gradient: GradientName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** `children` must use the `onFill` color, which has enough contrast on every `gradient`. */
export function GradientTile({ gradient, children, style }: GradientTileProps): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ borderRadius: RADIUS.card }, style]}
    >
      {children}
    </LinearGradient>
  );
}
