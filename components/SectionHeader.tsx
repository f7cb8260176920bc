import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeaderProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionHeader({ label, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 36 },
  label: { flex: 1, paddingVertical: 4 },
});
