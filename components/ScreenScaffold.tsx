import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { useGoBack } from '@/hooks/useGoBack';
import { usePalette } from '@/hooks/usePalette';
import { commonStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { IconButton } from './IconButton';

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: commonStrings.openMenu },
  back: { icon: 'arrow-left', label: commonStrings.back },
  close: { icon: 'close', label: commonStrings.close },
} as const;

interface ScreenScaffoldProps {
  title: string;
  subtitle?: string;
  leading: keyof typeof LEADING_BUTTONS;
  /** Replaces the leading button's default, which opens the drawer or goes back. */
  onLeadingPress?: () => void;
  titleIcon?: ReactNode;
  actions?: ReactNode;
  /** The screen's main actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenScaffold({
  title,
  subtitle,
  leading,
  onLeadingPress,
  titleIcon,
  actions,
  footer,
  children,
}: ScreenScaffoldProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openDrawer = (): void => navigation.dispatch({ type: 'OPEN_DRAWER' });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the bottom inset must not be added to its height.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton
            {...LEADING_BUTTONS[leading]}
            onPress={onLeadingPress ?? (leading === 'menu' ? openDrawer : goBack)}
          />
          {titleIcon}
          <View style={styles.titles}>
            <AppText role="heading" variant="header" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
      </MaxFontScaleContext>
      <Divider />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </MaxFontScaleContext>
      ) : null}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  titles: { flex: 1, paddingHorizontal: 4 },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
