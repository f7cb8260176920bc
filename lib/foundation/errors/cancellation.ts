export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled');
    this.name = 'CancellationError';
  }
}

/** Throws `CancellationError` if `signal` is aborted. React Native lacks `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancellationError();
}

/** Settles as `operation` does, or rejects with `CancellationError` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CancellationError()));
    operation.then(resolve, reject);
  });
}
