const cleanups: (() => unknown)[] = [];

/** Registers `cleanup` to run after the current test. The last one registered runs first. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
