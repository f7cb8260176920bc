import type { WatchLink } from '@/lib/services/watchLink';

function rejectTransfer(): Promise<never> {
  return Promise.reject(new Error('An Apple Watch cannot be paired with Android'));
}

export const unpairedWatchLink: WatchLink = {
  getState: async () => ({ isPaired: false, isAppInstalled: false, isReachable: false }),
  subscribe: () => () => undefined,
  transferFile: rejectTransfer,
  transferUserInfo: rejectTransfer,
  updateApplicationContext: rejectTransfer,
};
