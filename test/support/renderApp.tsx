import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';

import { AppRoot } from '@/context/AppRoot';

const routeContext = requireContext(`${process.cwd()}/app`);
// Transforming the screens on a cold cache would otherwise count against the first test's timeout.
routeContext.keys().forEach((path) => routeContext(path));

/** Renders the whole app at `path`. Seed the library first, through `createTestDependencies`. */
export function renderApp(services, path = '/') {
  return render(
    <AppRoot services={services}>
      <ExpoRoot context={routeContext} location={path} />
    </AppRoot>,
  );
}
