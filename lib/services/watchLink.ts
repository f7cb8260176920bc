export interface WatchState {
  isPaired: boolean;
  isAppInstalled: boolean;
  /** True only while the watch app is in the foreground. Transfers do not depend on it. */
  isReachable: boolean;
}

/** Sent with a file, so that the watch can reject an unreadable file by its item and revision. */
export interface TransferMetadata {
  itemId: string;
  revision: number;
}

export type WatchLinkEvent =
  | { type: 'stateChanged'; state: WatchState }
  | { type: 'messageReceived'; json: string }
  | { type: 'transferProgressed'; metadata: TransferMetadata }
  | { type: 'transferFinished'; metadata: TransferMetadata }
  | { type: 'transferFailed'; metadata: TransferMetadata };

/**
 * The channel to the watch. Each send resolves once the system has queued it; delivery can be
 * late, repeated or out of order. Every dictionary on the wire has the single key `json`.
 */
export interface WatchLink {
  getState(): Promise<WatchState>;
  /** Calls `listener` for each event, including messages that arrived before the subscription. */
  subscribe(listener: (event: WatchLinkEvent) => void): () => void;
  /** The file at `uri` must exist until the transfer ends. */
  transferFile(uri: string, metadata: TransferMetadata): Promise<void>;
  transferUserInfo(json: string): Promise<void>;
  /** Queues `json` as the application context, replacing an undelivered one. */
  updateApplicationContext(json: string): Promise<void>;
}
