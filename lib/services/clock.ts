export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns the cancel function. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
