import type { UpsertMessage } from '@/lib/features/watch/messages';

/** The `BroadcastChannel` between the simulated watch, which runs with the app, and its panel. */
export const WATCH_CHANNEL_NAME = 'wristfolio-watch';

export interface WatchControls {
  isPaired: boolean;
  isAppInstalled: boolean;
  /** The watch app is open, in range of the phone. */
  isReachable: boolean;
  isStorageFull: boolean;
  /** Everything that the phone sends waits in its queue, as when the watch is switched off. */
  isUnresponsive: boolean;
}

export interface WatchStatus {
  controls: WatchControls;
  items: UpsertMessage[];
  /** The transfers that the phone has queued and the watch has not received. */
  queuedCount: number;
}

export type WatchCommand =
  | { type: 'requestStatus' }
  | { type: 'setControls'; changes: Partial<WatchControls> }
  | { type: 'reinstall' };

export type WatchChannelMessage = WatchCommand | { type: 'status'; status: WatchStatus };
