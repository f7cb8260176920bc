export interface ScreenBrightness {
  maximize(): Promise<void>;
  /** Returns to the brightness that was in effect before `maximize`. */
  restore(): Promise<void>;
}
