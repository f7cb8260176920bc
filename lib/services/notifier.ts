export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The delivery time, in milliseconds since the Unix epoch. */
  time: number;
}

/** Notifications that the phone delivers by itself, without a push service. */
export interface Notifier {
  /**
   * Schedules `notification`, replacing a pending one with its `id`. Its `time` must be in the
   * future.
   */
  schedule(notification: LocalNotification): Promise<void>;
  /** Lists the pending notifications, and the delivered ones that the system still shows. */
  list(): Promise<LocalNotification[]>;
  /** Removes the pending and the delivered notification with `id`. */
  remove(id: string): Promise<void>;
  /**
   * Calls `listener` with the `id` of each tapped notification, including one that launched the
   * app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
