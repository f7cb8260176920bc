import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/lib/runtime/runtime';

import { LAUNCH_EVENT_TYPE } from './frame/appControls';
import { loadSamples } from './samples/loadSamples';
import { setLifecycleState } from './services/appLifecycle';
import { deviceLog } from './services/deviceLog';
import { updateDeviceState } from './services/deviceState';
import { setFontScale } from './services/fontScale';
import { deliverNextNotification } from './services/notifier';
import { shareFiles } from './services/sharing';

export interface PreviewControls {
  deliverNextNotification: typeof deliverNextNotification;
  deviceLog: typeof deviceLog;
  loadSamples: () => Promise<void>;
  runtime: Runtime;
  setFontScale: typeof setFontScale;
  setLifecycleState: typeof setLifecycleState;
  shareFiles: typeof shareFiles;
  updateDeviceState: typeof updateDeviceState;
}

declare global {
  interface Window {
    /** Set in the app's window once the app has launched. */
    preview?: PreviewControls;
  }
}

/** Gives the frame and the end-to-end tests access to the stand-ins, as `window.preview`. */
export function PreviewBridge(): null {
  const runtime = useRuntime();

  useEffect(() => {
    window.preview = {
      deliverNextNotification,
      deviceLog,
      loadSamples: () => loadSamples(runtime),
      runtime,
      setFontScale,
      setLifecycleState,
      shareFiles,
      updateDeviceState,
    };
    window.parent.dispatchEvent(new Event(LAUNCH_EVENT_TYPE));
  }, [runtime]);

  return null;
}
