import type { AppThunk } from './store';
import { watchSlice } from './watchSlice';

/** Copies each link state to `watchSlice`. The first state arrives when the sync engine starts. */
export function connectWatch(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { watchSync }) => {
    watchSync.addLinkStateListener((state) => dispatch(watchSlice.actions.linkStateChanged(state)));
  };
}
