import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { getTint, type ColorName } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(palette[color]) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.page,
  },
  label: { flexShrink: 1 },
});
