import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Pass } from '@/lib/features/passes/pass';
import { getCardColors } from '@/lib/theme/passColors';

interface PassSurfaceProps {
  pass: Pass;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PassSurface({ pass, children, style }: PassSurfaceProps): ReactNode {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={getCardColors(pass).gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.surface,
        // The issuer's background color can equal the screen's.
        pass.colors && { borderWidth: 1, borderColor: palette.border },
        style,
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ surface: { borderRadius: 16 } });
