import { Stack, usePathname } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportListener } from '@/components/import/ImportListener';
import { InterruptedCaptureListener } from '@/components/import/InterruptedCaptureListener';
import { SheetShareDeferral } from '@/components/import/SheetShareDeferral';
import { RecoveryListener } from '@/components/recovery/RecoveryListener';
import { ReminderListener } from '@/components/reminders/ReminderListener';
import { EntryInsetsContext } from '@/context/EntryInsetsContext';
import { useBlockSecondTap } from '@/hooks/useBlockSecondTap';
import { useLockState } from '@/hooks/useLockState';
import { usePalette } from '@/hooks/usePalette';

import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

export function RootLayout(): ReactNode {
  const palette = usePalette();
  const isLocked = useLockState().status === 'locked';
  const deviceInsets = useSafeAreaInsets();
  // The router mounts its own SafeAreaProvider, so the entry's insets have to be applied below it.
  const insets = useContext(EntryInsetsContext) ?? deviceInsets;

  return (
    <SafeAreaInsetsContext value={insets}>
      <ToastHost>
        <SheetHost>
          <Stack
            screenOptions={{
              headerShown: false,
              // On iOS 26 a back swipe starts anywhere by default, and competes with dragging a page.
              fullScreenGestureEnabled: false,
              contentStyle: { backgroundColor: palette.background },
            }}
          />
          <NavigationTapGuard />
          <SheetShareDeferral />
          <ReminderListener />
          <InterruptedCaptureListener />
          {!isLocked && <ImportListener />}
          {!isLocked && <RecoveryListener />}
        </SheetHost>
      </ToastHost>
    </SafeAreaInsetsContext>
  );
}

/** A separate component, so that a navigation does not render `RootLayout` again. */
function NavigationTapGuard(): null {
  useBlockSecondTap(usePathname());
  return null;
}
