import { useSyncExternalStore } from 'react';

import type { LockState } from '@/lib/features/lock/appLock';

import { useRuntime } from './useRuntime';

export function useLockState(): LockState {
  const { appLock } = useRuntime();
  return useSyncExternalStore(appLock.subscribe, appLock.getState);
}
