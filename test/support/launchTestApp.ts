import { launchApp } from '@/lib/store/launchApp';
import { libraryApi } from '@/lib/store/libraryApi';

import { registerCleanup } from './cleanups';

/** Cancels the 60-second expiry timers of `store`'s cached reads, which keep the process alive. */
export function resetCachedReads(store) {
  store.dispatch(libraryApi.util.resetApiState());
}

/** `launchApp`, with a store that is reset after the test. */
export async function launchTestApp(services) {
  const app = await launchApp(services);
  registerCleanup(() => resetCachedReads(app.store));
  return app;
}
