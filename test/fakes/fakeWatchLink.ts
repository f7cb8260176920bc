import type { WatchLinkEvent, WatchState } from '@/lib/services/watchLink';

/** A `WatchLink` that records what the phone sends and emits the events that a test scripts. */
export function createFakeWatchLink() {
  let state: WatchState = { isPaired: true, isAppInstalled: true, isReachable: false };
  const listeners = new Set<(event: WatchLinkEvent) => void>();
  const emit = (event: WatchLinkEvent) => listeners.forEach((listener) => listener(event));

  return {
    getState: async () => state,
    subscribe(listener: (event: WatchLinkEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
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
