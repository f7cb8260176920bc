import { useEffect, useRef, useState } from 'react';

import {
  WATCH_CHANNEL_NAME,
  type WatchChannelMessage,
  type WatchCommand,
  type WatchStatus,
} from './watchChannel';

interface SimulatedWatchConnection {
  /** Null until the app, which runs the simulated watch, has started. */
  status: WatchStatus | null;
  sendCommand(command: WatchCommand): void;
}

export function useSimulatedWatch(): SimulatedWatchConnection {
  const [status, setStatus] = useState<WatchStatus | null>(null);
  const channelRef = useRef<BroadcastChannel>(null);

  useEffect(() => {
    const channel = new BroadcastChannel(WATCH_CHANNEL_NAME);
    channel.onmessage = ({ data: message }: MessageEvent<WatchChannelMessage>) => {
      if (message.type === 'status') setStatus(message.status);
    };
    channel.postMessage({ type: 'requestStatus' } satisfies WatchCommand);
    channelRef.current = channel;
    return () => channel.close();
  }, []);

  return { status, sendCommand: (command) => channelRef.current?.postMessage(command) };
}
