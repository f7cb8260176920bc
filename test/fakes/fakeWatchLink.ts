import type { WatchLinkEvent, WatchState } from '@/lib/services/watchLink';

import { createEventSource } from './eventSource';

/** A `WatchLink` that records what the phone sends and emits the events that a test scripts. */
export function createFakeWatchLink() {
  let state: WatchState = { isPaired: true, isAppInstalled: true, isReachable: false };
  const { subscribe, emit } = createEventSource<WatchLinkEvent>();

  return {
    getState: async () => state,
    subscribe,
    transferFile: jest.fn(async () => {}),
    transferUserInfo: jest.fn(async () => {}),
    updateApplicationContext: jest.fn(async () => {}),
    emit,
    setState(changes: Partial<WatchState>) {
      state = { ...state, ...changes };
      emit({ type: 'stateChanged', state });
    },
  };
}
