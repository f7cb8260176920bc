import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RecoveryOutcome {
  documentCount: number;
  /** True if the owner chose to restore a backup next. */
  isRestoreRequested: boolean;
}

interface RecoveryState {
  isDatabaseDamaged: boolean;
  /** Set from a recovery until the app has shown its result. */
  outcome: RecoveryOutcome | null;
}

const initialState: RecoveryState = { isDatabaseDamaged: false, outcome: null };

export const recoverySlice = createSlice({
  name: 'recovery',
  initialState,
  reducers: {
    damageChanged(state, action: PayloadAction<boolean>) {
      state.isDatabaseDamaged = action.payload;
    },
    outcomeChanged(state, action: PayloadAction<RecoveryOutcome | null>) {
      state.outcome = action.payload;
    },
  },
});

export const recoveryActions = recoverySlice.actions;
