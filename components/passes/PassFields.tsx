import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { PassField } from '@/lib/features/passes/pass';
import type { CardColors } from '@/lib/theme/passColors';

interface PassFieldsProps {
  fields: readonly PassField[];
  colors: CardColors;
  /** The maximum number of lines of each label and value. */
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function PassFields({ fields, colors, maxLineCount, style }: PassFieldsProps): ReactNode {
  if (fields.length === 0) return null;
  return (
    <View style={[styles.fields, style]}>
      {fields.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.field}>
          <AppText variant="label" numberOfLines={maxLineCount} style={{ color: colors.label }}>
            {label}
          </AppText>
          <AppText
            variant="header"
            numberOfLines={maxLineCount}
            style={{ color: colors.foreground }}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  field: { flexShrink: 1 },
});
