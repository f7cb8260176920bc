/** A long-lived background job. It can be started again after it was stopped. */
export interface Worker {
  /** Resumes the outstanding work that is stored in the database. Never rejects. */
  start(): Promise<void>;
  /** Resolves after the worker's last write. */
  stop(): Promise<void>;
}
