import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeContext = require.context('../app');

export function AppRouter(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
