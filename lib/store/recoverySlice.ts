import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface RecoveryOutcome {
  documentCount: number;
  /** True if the user chose to restore a backup after the recovery. */
  isRestoreRequested: boolean;
}

interface RecoveryState {
  isDatabaseDamaged: boolean;
  /** Set when a recovery finishes, and cleared once `RecoveryListener` has shown it. */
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
