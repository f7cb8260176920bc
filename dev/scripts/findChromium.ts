import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns CHROMIUM_PATH if it is set, or else the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${COMMAND_NAMES.join(', ')}. Set CHROMIUM_PATH instead.`);
  }
  return executablePath;
}
