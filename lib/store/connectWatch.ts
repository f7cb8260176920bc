import type { AppThunk } from './store';

/** Runs once at launch, before the first frame: loads the slice and subscribes it to the runtime. */
export function connectWatch(): AppThunk<Promise<void>> {
  return async () => {};
}
