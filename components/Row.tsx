import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  description?: string;
  icon: IconName;
  color: ColorName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/**
 * Shows `icon` on a tile tinted with `color`, then `label`, `children` and `description`. It is not
 * interactive: see `ActionRow` and `ToggleRow`.
 */
export function Row({
  label,
  description,
  icon,
  color,
  isDestructive,
  trailing,
  children,
}: PropsWithChildren<RowProps>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {children}
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ActionRowProps extends RowProps {
  onPress: () => void;
  /** The current value of the setting that the row opens. */
  value?: string;
  hasChevron?: boolean;
}

export function ActionRow({
  onPress,
  value,
  hasChevron = false,
  trailing,
  ...rowProps
}: ActionRowProps): ReactNode {
  const label = value === undefined ? rowProps.label : `${rowProps.label}, ${value}`;
  // At a large font scale, `value` does not fit beside the label.
  const isValueBelow = useIsLargeText() && value !== undefined;
  return (
    <Touchable
      label={label}
      accessibilityHint={rowProps.description}
      waitsForSheet={rowProps.isDestructive}
      onPress={onPress}
    >
      <Row
        {...rowProps}
        description={isValueBelow ? value : rowProps.description}
        trailing={
          <>
            {value !== undefined && !isValueBelow && (
              <AppText variant="secondary" color="textSecondary">
                {value}
              </AppText>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
          </>
        }
      />
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<RowProps, 'trailing'> {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** See `TouchableProps.waitsForSheet`. */
  waitsForSheet?: boolean;
  testID?: string;
}

const TOGGLE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

export function ToggleRow({
  role,
  isChecked,
  onChange,
  waitsForSheet,
  testID,
  ...rowProps
}: ToggleRowProps): ReactNode {
  const indicator =
    role === 'switch' ? (
      <SwitchIndicator isOn={isChecked} />
    ) : (
      <Icon
        name={TOGGLE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primaryText' : 'textSecondary'}
      />
    );

  return (
    <Touchable
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      waitsForSheet={waitsForSheet}
      testID={testID}
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
