import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { ToastContext, type Toast } from '@/context/ToastContext';
import { useBlockSecondTap } from '@/hooks/useBlockSecondTap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { GUTTER, RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

const CONFIRMATION_DURATION_MS = 2500;
const NOTICE_DURATION_MS = 6000;
const HEADER_CLEARANCE = 64;
// At a large font scale, a toolbar's labels take two lines.
const FOOTER_CLEARANCES = { regular: 84, largeText: 100 };
const TONE_ICONS = { info: 'information-outline', error: 'alert-circle-outline' } as const;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const footerClearance = useIsLargeText()
    ? FOOTER_CLEARANCES.largeText
    : FOOTER_CLEARANCES.regular;
  const [toast, setToast] = useState<Toast | null>(null);
  // A toast follows an action that can remove the tapped row or toolbar.
  useBlockSecondTap(toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = !toast.tone && !toast.action;
    const timeoutId = setTimeout(
      () => setToast(null),
      isConfirmation ? CONFIRMATION_DURATION_MS : NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const toastBar = toast && (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <ToastBar toast={toast} onDismiss={() => setToast(null)} />
    </MaxFontScaleContext>
  );
  // A toast with a `tone` must not cover the footer, whose buttons the user still needs.
  const isAtTop = toast?.tone !== undefined;

  return (
    <ToastContext value={setToast}>
      {children}
      <View style={[styles.anchor, { top: insets.top + HEADER_CLEARANCE }]}>
        {isAtTop && toastBar}
      </View>
      <View style={[styles.anchor, { bottom: insets.bottom + footerClearance }]}>
        <KeyboardStickyView style={styles.passThrough}>{!isAtTop && toastBar}</KeyboardStickyView>
      </View>
    </ToastContext>
  );
}

function ToastBar({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const palette = usePalette();
  const { message, tone, action } = toast;
  const isError = tone === 'error';

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      exiting={FadeOut.duration(140)}
      style={styles.passThrough}
    >
      <View
        role={isError ? 'alert' : 'status'}
        style={[
          styles.bar,
          !action && styles.inert,
          { backgroundColor: isError ? palette.dangerFill : palette.overlay },
        ]}
      >
        <Icon name={tone ? TONE_ICONS[tone] : 'check-circle-outline'} size={20} color="onFill" />
        <AppText variant="control" color="onFill" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="controlStrong" color="onFill" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
