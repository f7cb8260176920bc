import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import type { ColorName } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** If defined, the chip is a radio button. Otherwise it is a button with a dashed border. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Chip({ label, onPress, isSelected, icon, iconColor }: ChipProps): ReactNode {
  const palette = usePalette();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'primaryText' : 'text';
  const textColor = isSelected ? 'onFill' : unselectedColor;

  return (
    <Touchable
      label={label}
      role={isAction ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: palette.surface, borderColor: palette.border },
          isSelected && { backgroundColor: palette.primaryFill, borderColor: palette.primaryFill },
          isAction && { borderColor: palette.primaryText, borderStyle: 'dashed' },
        ]}
      >
        {icon && (
          <Icon name={icon} size={16} color={isSelected ? textColor : (iconColor ?? textColor)} />
        )}
        <AppText variant="control" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
