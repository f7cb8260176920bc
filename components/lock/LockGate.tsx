import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { FullScreenMessage } from '@/components/shell/FullScreenMessage';
import { useLockState } from '@/hooks/useLockState';
import { useRuntime } from '@/hooks/useRuntime';
import { lockStrings } from '@/lib/i18n/strings';
import { subscribeToBackButton } from '@/lib/navigation/backButton';

/** Hides `children` while the app is locked. They stay mounted, so that their state is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { appLock } = useRuntime();
  const { status, hasUnlockFailed } = useLockState();
  const isHidden = status !== 'unlocked';

  useEffect(() => void appLock.unlock(), [appLock]);

  useEffect(() => {
    // The keyboard's suggestions would show the text being typed.
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  useEffect(() => {
    if (status !== 'locked') return;
    // The back button would otherwise close the hidden screens and sheets.
    return subscribeToBackButton(() => BackHandler.exitApp());
  }, [status]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <FullScreenMessage
            icon="lock-outline"
            title={lockStrings.lockedTitle}
            message={lockStrings.lockedMessage}
          >
            {hasUnlockFailed && <InlineAlert tone="error" title={lockStrings.failed} />}
            <Button
              label={lockStrings.unlock}
              icon="lock-open-variant-outline"
              onPress={appLock.unlock}
            />
          </FullScreenMessage>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
