import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/palette';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const TILE_SIZE = 88;

interface EmptyStateProps {
  /** Without an icon, the tile is the app's logo. */
  icon?: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text makes it taller than that. */
export function EmptyState({
  icon,
  color = 'primaryText',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon ? (
        <IconTile icon={icon} color={color} size={TILE_SIZE} />
      ) : (
        <AppLogo size={TILE_SIZE} />
      )}
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 32,
    paddingTop: 24,
    paddingBottom: 56,
  },
  title: { marginTop: 12 },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { width: '100%', maxWidth: 340, gap: 12, marginTop: 12 },
});
