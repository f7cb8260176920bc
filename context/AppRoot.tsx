import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LockGate } from '@/components/lock/LockGate';
import { LaunchFailureScreen } from '@/components/shell/LaunchFailureScreen';
import { TapShieldHost } from '@/components/shell/TapShieldHost';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { UpgradeScreen } from '@/components/shell/UpgradeScreen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLaunch } from '@/hooks/useLaunch';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import type { Services } from '@/lib/services/services';
import { selectIsImporting } from '@/lib/store/draftSelectors';
import { FONT_ASSETS } from '@/lib/theme/typography';

import { EntryInsetsContext } from './EntryInsetsContext';
import { RuntimeContext } from './RuntimeContext';

interface AppRootProps {
  services: Services;
  safeAreaInsets?: EdgeInsets;
  /** The router: `<AppRouter />`, or an `ExpoRoot` over the same directory where Metro is absent. */
  children: ReactNode;
}

/** The root component. Each entry point renders it with its own `services`. */
export function AppRoot({ services, safeAreaInsets, children }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useLaunch(services);
  const isLoading = launch.status === 'pending' || !(areFontsLoaded || fontError);

  useKeepAwake(services, launch.status === 'upgrading');
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (launch.status === 'upgrading') {
    return (
      <ThemeProvider appearance="system">
        <UpgradeScreen fraction={launch.fraction} />
      </ThemeProvider>
    );
  }
  if (launch.status === 'failed') {
    return (
      <ThemeProvider appearance="system">
        <InputProviders>
          <LaunchFailureScreen
            error={launch.error}
            services={services}
            onRelaunch={launch.relaunch}
          />
        </InputProviders>
      </ThemeProvider>
    );
  }
  return (
    <RuntimeContext value={launch.app.runtime}>
      <StoreProvider store={launch.app.store}>
        <EntryInsetsContext value={safeAreaInsets}>
          <RunningApp>{children}</RunningApp>
        </EntryInsetsContext>
      </StoreProvider>
    </RuntimeContext>
  );
}

function RunningApp({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { appearance } = useSettings();

  useKeepAwake(runtime, useAppSelector(selectIsImporting));
  useEffect(() => {
    const frameId = requestAnimationFrame(() => void runtime.startBackgroundWork());
    return () => {
      cancelAnimationFrame(frameId);
      void runtime.stopBackgroundWork();
    };
  }, [runtime]);

  return (
    <ThemeProvider appearance={appearance}>
      <InputProviders>
        <LockGate>{children}</LockGate>
      </InputProviders>
    </ThemeProvider>
  );
}

function InputProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <TapShieldHost>{children}</TapShieldHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
