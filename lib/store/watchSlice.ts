import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WatchState } from '@/lib/services/watchLink';

export type WatchLinkStatus = 'unknown' | 'notPaired' | 'appNotInstalled' | 'paired' | 'reachable';

const initialState: { link: WatchState | null } = { link: null };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    linkStateChanged(state, action: PayloadAction<WatchState>) {
      state.link = action.payload;
    },
  },
  selectors: {
    selectLinkStatus({ link }): WatchLinkStatus {
      if (!link) return 'unknown';
      if (!link.isPaired) return 'notPaired';
      if (!link.isAppInstalled) return 'appNotInstalled';
      return link.isReachable ? 'reachable' : 'paired';
    },
  },
});

export const { selectLinkStatus } = watchSlice.selectors;

/** Returns true if `status` allows no transfer, not even a queued background one. */
export function isLinkUnavailable(
  status: WatchLinkStatus,
): status is 'notPaired' | 'appNotInstalled' {
  return status === 'notPaired' || status === 'appNotInstalled';
}
