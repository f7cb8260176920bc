/** `unavailable` means that the device has neither a passcode nor enrolled biometrics. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  /** Asks for biometrics with `promptMessage`. The device passcode is the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface AppSwitcherCover {
  /** While `isEnabled` is true, the system hides the app's content in the app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
