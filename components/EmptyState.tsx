import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GUTTER } from '@/lib/theme/metrics';
import type { ColorName } from '@/lib/theme/palette';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const TILE_SIZE = 88;
// Limits the title, which at a font scale of 2 is then still larger than the message.
const MAX_TITLE_FONT_SCALE = 1.5;

interface EmptyStateProps {
  /** Defaults to the app's logo. */
  icon?: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The action buttons, below `message`. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls if `title`, `message` and `children` overflow it. */
export function EmptyState({
  icon,
  color = 'primaryText',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  const tile = icon ? (
    <IconTile icon={icon} color={color} size={TILE_SIZE} />
  ) : (
    <AppLogo size={TILE_SIZE} />
  );

  return (
    <ScrollView
      contentContainerStyle={[styles.content, isLargeText && styles.largeTextContent]}
      keyboardShouldPersistTaps="handled"
    >
      {!isLargeText && tile}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[styles.text, styles.title]}
      >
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
  largeTextContent: { paddingHorizontal: GUTTER, paddingTop: 0, paddingBottom: GUTTER },
  title: { marginTop: 12 },
  text: { textAlign: 'center', maxWidth: 340 },
  actions: { width: '100%', maxWidth: 340, gap: 12, marginTop: 12 },
});
