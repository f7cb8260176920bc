import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GradientTile } from './GradientTile';
import { Icon } from './Icon';

export function AppLogo({ size }: { size: number }): ReactNode {
  return (
    <GradientTile
      gradient="brand"
      style={[styles.logo, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Icon name="line-scan" size={size * 0.58} color="onFill" />
    </GradientTile>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center', justifyContent: 'center' } });
