import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface TabMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A compact `EmptyState` for the area below the carousel. */
export function TabMessage({ icon, title, message }: TabMessageProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.message}>
      {!isLargeText && <IconTile icon={icon} color="primaryText" size={48} />}
      <AppText role="heading" variant="header" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, paddingVertical: 20 },
  text: { textAlign: 'center', maxWidth: 300 },
});
