import type { AppThunk } from './store';
import { watchSlice } from './watchSlice';

/** Mirrors the link's state into the slice. The first state arrives when the sync engine starts. */
export function connectWatch(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { watchSync }) => {
    watchSync.addLinkStateListener((state) => dispatch(watchSlice.actions.linkStateChanged(state)));
  };
}
