import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { SheetAppearingContext } from '@/context/SheetAppearingContext';
import { SheetContext } from '@/context/SheetContext';
import { useIsAppearing } from '@/hooks/useIsAppearing';
import { usePalette } from '@/hooks/usePalette';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { subscribeToBackButton } from '@/lib/navigation/backButton';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AppText } from './AppText';

const ANIMATION_DURATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 60;

interface SheetProps {
  title: string;
  /** Keeps `title` for screen readers only, where the content has its own heading. */
  isTitleHidden?: boolean;
  /** The main actions of a long sheet. They stay visible while `children` scroll. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It renders in `SheetHost`, not in a `Modal`: iOS
 * cannot present a picker while a modal closes, and the app lock could not cover a modal. The
 * portal delays props by one render, so a text field's state belongs inside `children`.
 */
export function Sheet(props: SheetProps): ReactNode {
  const sheetId = useId();
  const { registerSheet, openSheetIds } = useRequiredContext(SheetContext, 'SheetContext');
  const { onClose } = props;
  const isCovered = openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet(sheetId);
  }, [registerSheet, sheetId]);

  useEffect(() => {
    if (!isCovered) return subscribeToBackButton(onClose);
  }, [isCovered, onClose]);

  return (
    <Portal>
      {/* The portal host sets no keys, so the next sheet would inherit this one's state. */}
      <SheetPanel key={sheetId} {...props} isCovered={isCovered} />
    </Portal>
  );
}

interface SheetPanelProps extends SheetProps {
  /** True while another sheet is open above this one. */
  isCovered: boolean;
}

function SheetPanel({
  title,
  isTitleHidden = false,
  isCovered,
  footer,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAppearing = useIsAppearing();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(useReducedMotion() ? 0 : windowHeight);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0));
    });

  useEffect(() => {
    // An `entering` animation ends at the frame measured on insertion, even if the keyboard has
    // moved the sheet since.
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            if (!isAppearing) onClose();
          }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.shrink, { marginTop: insets.top + GUTTER }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          aria-busy={isAppearing}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: palette.background, paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: palette.border }]} />
              {!isTitleHidden && (
                <AppText role="heading" variant="header" numberOfLines={2}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
          >
            <SheetAppearingContext value={isAppearing}>{children}</SheetAppearingContext>
          </ScrollView>
          {footer ? (
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <View style={[styles.content, styles.footer]}>
                <SheetAppearingContext value={isAppearing}>{footer}</SheetAppearingContext>
              </View>
            </MaxFontScaleContext>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  shrink: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 12 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  contentAboveFooter: { paddingBottom: 4 },
  footer: { paddingTop: 8 },
});
