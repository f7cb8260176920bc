export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Calls `listener` on each change of state. Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
