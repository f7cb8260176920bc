export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled');
    this.name = 'CancellationError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError();
}
