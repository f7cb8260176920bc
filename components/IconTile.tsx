import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { getTint, type ColorName } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = getTint(palette[color]);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={size * 0.52} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
