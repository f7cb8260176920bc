import { spawn } from 'node:child_process';

import { PREVIEW_DIRECTORY } from './paths';
import { prepareEngines } from './prepareEngines';
import { prepareSamples } from './prepareSamples';

const OFFLINE_ENVIRONMENT = {
  // The --offline flag conflicts with --localhost.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, the CLI downloads React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Dependencies are declared in the app's package.json, not in the preview's.
  EXPO_NO_WEB_SETUP: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // The dev server has no URL for a lazy bundle whose entry is outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};

/** Generates the static files, runs the Expo CLI with `cliArguments`, and exits with its status. */
export async function runExpo(cliArguments: string[]): Promise<void> {
  await Promise.all([prepareEngines(), prepareSamples()]);
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => expoProcess.kill());
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}
