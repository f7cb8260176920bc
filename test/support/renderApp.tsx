import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { useStore } from 'react-redux';

import { AppRoot } from '@/context/AppRoot';
import { storeLockEnabled } from '@/lib/features/lock/lockSetting';

import { registerCleanup } from './cleanups';
import { resetCachedReads } from './launchTestApp';

const routeContext = requireContext(`${process.cwd()}/app`);
// Transforming the screens on a cold cache would otherwise count against the first test's timeout.
routeContext.keys().forEach((path) => routeContext(path));

function StoreRecorder({ stores }) {
  stores.add(useStore());
  return null;
}

/** Renders the whole app at `path`. Seed the library first, through `createTestDependencies`. */
export function renderApp(services, path = '/') {
  const stores = new Set();
  const { unmount } = render(
    <AppRoot services={services}>
      <ExpoRoot context={routeContext} location={path} />
      <StoreRecorder stores={stores} />
    </AppRoot>,
  );
  // The workers would otherwise update the screen between the test's end and the automatic unmount.
  registerCleanup(() => {
    unmount();
    stores.forEach(resetCachedReads);
  });
}

/** Renders the app at `path` with its lock on, after a cancelled prompt. The next authentication succeeds. */
export async function renderLockedApp(services, path = '/') {
  await storeLockEnabled(services, true);
  services.authenticator.authenticate.mockResolvedValueOnce('cancelled');
  renderApp(services, path);
  await screen.findByRole('button', { name: 'Unlock' });
}
