import type { Dependencies } from '@/lib/foundation/dependencies';
import { lockStrings } from '@/lib/i18n/strings';
import type { LifecycleState } from '@/lib/services/appLifecycle';
import type { AuthenticationResult } from '@/lib/services/appLock';
import { logError } from '@/lib/services/logger';

import { isLockEnabled, storeLockEnabled } from './lockSetting';

export interface LockState {
  isEnabled: boolean;
  /** `covered` hides the content while the app is inactive, and ends without authentication. */
  status: 'unlocked' | 'covered' | 'locked';
  hasUnlockFailed: boolean;
}

export interface AppLock {
  getState(): LockState;
  subscribe(listener: () => void): () => void;
  /** Asks for authentication if the app is locked. */
  unlock(): Promise<void>;
  /** Authenticates the user, and on success stores `isEnabled`. */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
}

export async function createAppLock(
  dependencies: Dependencies<
    'database' | 'events' | 'logger' | 'authenticator' | 'appLifecycle' | 'appSwitcherCover'
  >,
): Promise<AppLock> {
  const { database, events, logger, authenticator, appLifecycle, appSwitcherCover } = dependencies;
  const listeners = new Set<() => void>();
  let state: LockState = { isEnabled: false, status: 'unlocked', hasUnlockFailed: false };
  let isAuthenticating = false;
  let isPromptDue = false;
  let isInBackground = false;

  function updateState(changes: Partial<LockState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function applyLockSetting(isEnabled: boolean): void {
    updateState(isEnabled ? { isEnabled } : { isEnabled, status: 'unlocked' });
    // If the system's cover fails, the `covered` status still hides the content.
    appSwitcherCover
      .setEnabled(isEnabled)
      .catch((error) => logError(logger, 'setAppSwitcherCover', error));
  }

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    isAuthenticating = true;
    const result = await authenticator.authenticate(promptMessage).catch((error) => {
      logError(logger, 'authenticate', error);
      return 'failed' as const;
    });
    isAuthenticating = false;
    return result;
  }

  async function requestUnlock(): Promise<void> {
    if (state.status !== 'locked' || isAuthenticating) return;
    const result = await authenticateUser(lockStrings.unlockPrompt);
    // On Android, a recreated activity has a new window, without the system's cover.
    applyLockSetting(state.isEnabled);
    // Removing the device passcode requires that passcode, and staying locked would make the
    // library inaccessible.
    const isUnlocked = result === 'success' || result === 'unavailable';
    updateState({
      status: isUnlocked ? 'unlocked' : 'locked',
      hasUnlockFailed: result === 'failed',
    });
  }

  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    isInBackground = lifecycleState === 'background';
    // The system's prompt makes the app inactive on iOS, and sends it to the background on Android.
    if (!state.isEnabled || isAuthenticating) return;
    if (lifecycleState === 'background') {
      isPromptDue = true;
      updateState({ status: 'locked', hasUnlockFailed: false });
    } else if (state.status !== 'locked') {
      updateState({ status: lifecycleState === 'active' ? 'unlocked' : 'covered' });
    } else if (lifecycleState === 'active' && isPromptDue) {
      isPromptDue = false;
      void requestUnlock();
    }
  }

  if (await isLockEnabled(database)) {
    applyLockSetting(true);
    updateState({ status: 'locked' });
  }
  appLifecycle.subscribe(handleLifecycleChange);
  events.on('databaseReplaced', ({ cause }) => {
    if (cause === 'deletion') applyLockSetting(false);
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    unlock: requestUnlock,
    async setEnabled(isEnabled) {
      const result = await authenticateUser(
        isEnabled ? lockStrings.enablePrompt : lockStrings.disablePrompt,
      );
      if (result === 'success' || (result === 'unavailable' && !isEnabled)) {
        await storeLockEnabled(dependencies, isEnabled);
        applyLockSetting(isEnabled);
        return 'success';
      }
      // Leaving the app cancels the prompt, and that change was ignored while the prompt was open.
      if (isInBackground) handleLifecycleChange('background');
      return result;
    },
  };
}

export function waitUntilUnlocked(appLock: AppLock): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLock.subscribe(resolveIfUnlocked);
    function resolveIfUnlocked(): void {
      if (appLock.getState().status !== 'unlocked') return;
      unsubscribe();
      resolve();
    }
    resolveIfUnlocked();
  });
}
