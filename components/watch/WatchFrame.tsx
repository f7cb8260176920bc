import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';
import { LARGEST_WATCH_SCREEN } from '@/lib/features/watch/codeLayout';
import type { ColorName } from '@/lib/theme/palette';

/** In points. */
export const WATCH_SCREEN_WIDTH = 92;

const TITLE_HEIGHT = 18;

interface WatchFrameProps {
  /** If undefined, `children` fill the watch's screen. */
  title?: string;
  children: ReactNode;
}

/**
 * Draws a watch around `children`. It is hidden from screen readers, so the adjacent text must give
 * the same information.
 */
export function WatchFrame({ title, children }: WatchFrameProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.watchCase, { backgroundColor: palette.ink, borderColor: palette.control }]}
    >
      <View style={styles.screen}>
        {title !== undefined && (
          <WatchText color="cropOutline" numberOfLines={1} style={styles.title}>
            {title}
          </WatchText>
        )}
        {children}
      </View>
      <View style={[styles.crown, { backgroundColor: palette.control }]} />
    </View>
  );
}

interface WatchTextProps {
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
  children: string;
}

export function WatchText({
  color = 'onFill',
  numberOfLines = 8,
  style,
  children,
}: WatchTextProps): ReactNode {
  return (
    <AppText
      color={color}
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={[styles.text, style]}
    >
      {children}
    </AppText>
  );
}

export function WatchPlaceholder({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} size={28} color="control" />
    </View>
  );
}

const styles = StyleSheet.create({
  watchCase: { padding: 4, borderWidth: 2, borderRadius: 27 },
  screen: {
    width: WATCH_SCREEN_WIDTH,
    aspectRatio: LARGEST_WATCH_SCREEN.width / LARGEST_WATCH_SCREEN.height,
    overflow: 'hidden',
    borderRadius: 21,
  },
  crown: { position: 'absolute', top: 28, right: -6, width: 5, height: 18, borderRadius: 2 },
  // A browser would shrink the title to make room for a tall page.
  title: { flexShrink: 0, height: TITLE_HEIGHT, paddingTop: 5, paddingHorizontal: 11, fontSize: 7 },
  text: { paddingHorizontal: 5, fontSize: 8.5, lineHeight: 11 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
