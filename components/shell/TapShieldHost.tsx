import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { TapShieldContext } from '@/context/TapShieldContext';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';

/** The longest time between the starts of a double tap's two touches. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const SHIELD_RADIUS = MIN_TOUCH_SIZE;

interface ShieldPosition {
  left: number;
  top: number;
}

/**
 * Provides `TapShieldContext`. The shield is a transparent view over the latest touch, until
 * `DOUBLE_TAP_INTERVAL_MS` after that touch started. The rest of `children` stays interactive.
 */
export function TapShieldHost({ children }: { children: ReactNode }): ReactNode {
  const [shieldPosition, setShieldPosition] = useState<ShieldPosition | null>(null);
  const latestPositionRef = useRef<ShieldPosition | null>(null);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const blockSecondTap = useCallback(() => setShieldPosition(latestPositionRef.current), []);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    latestPositionRef.current = { left: pageX - SHIELD_RADIUS, top: pageY - SHIELD_RADIUS };
    setShieldPosition(null);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => {
      latestPositionRef.current = null;
      setShieldPosition(null);
    }, DOUBLE_TAP_INTERVAL_MS);
    // True would take the touch from the control.
    return false;
  }

  return (
    <TapShieldContext value={blockSecondTap}>
      <View
        testID="touch-recorder"
        onStartShouldSetResponderCapture={recordTouch}
        style={styles.fill}
      >
        {children}
      </View>
      {shieldPosition && (
        <View testID="tap-shield" collapsable={false} style={[styles.shield, shieldPosition]} />
      )}
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: 'absolute', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
