import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { documentDetailsStrings as strings } from '@/lib/i18n/strings';
import type { ColorName } from '@/lib/theme/palette';

interface DetailRowProps {
  label: string;
  /** If null, the row shows "Add". */
  value: string | null;
  description?: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

export function DetailRow({ value, onPress, ...rowProps }: DetailRowProps): ReactNode {
  // At a large font scale, `value` does not fit beside the label.
  const isValueBelow = useIsLargeText();
  const valueText = value ?? strings.add;
  const valueLabel = <AppText color={value === null ? 'primaryText' : 'text'}>{valueText}</AppText>;

  return (
    <Touchable
      label={`${rowProps.label}, ${valueText}`}
      accessibilityHint={rowProps.description}
      onPress={onPress}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={styles.trailing}>
            {!isValueBelow && valueLabel}
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </View>
        }
      >
        {isValueBelow && valueLabel}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -6, marginRight: -4 },
});
