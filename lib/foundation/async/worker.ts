/** A long-lived background job. It can be started again after it was stopped. */
export interface Worker {
  /** Picks up whatever the database says is outstanding. It never rejects. */
  start(): Promise<void>;
  /** Resolves when the worker will write nothing more. */
  stop(): Promise<void>;
}
