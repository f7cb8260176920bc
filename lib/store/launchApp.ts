import type { UpgradeListener } from '@/lib/database/openDatabase';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Services } from '@/lib/services/services';

import { connectDraft } from './connectDraft';
import { connectWatch } from './connectWatch';
import { prefetchLibrary } from './prefetchLibrary';
import { settingsApi } from './settingsApi';
import { createStore, type AppStore } from './store';

export interface LaunchedApp {
  runtime: Runtime;
  store: AppStore;
}

/**
 * Creates the runtime and the store from `services`, and loads only what the first frame needs.
 * `onUpgradeProgress` is called while migrations run.
 */
export async function launchApp(
  services: Services,
  onUpgradeProgress?: UpgradeListener,
): Promise<LaunchedApp> {
  const runtime = await createRuntime(services, onUpgradeProgress);
  const store = createStore(runtime);
  await Promise.all([
    store.dispatch(settingsApi.endpoints.getSettings.initiate()),
    store.dispatch(connectDraft()),
    store.dispatch(connectWatch()),
    store.dispatch(prefetchLibrary()),
  ]);
  return { runtime, store };
}
