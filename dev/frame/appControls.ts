import type { PreviewControls } from '@/dev/PreviewBridge';

/** The app dispatches this event on the workbench's window once it has set `window.preview`. */
export const LAUNCH_EVENT_TYPE = 'app-launched';

/** Resolves with the controls of the app in the workbench's iframe, once that app has launched. */
export async function waitForAppControls(): Promise<PreviewControls> {
  const controls = window.frames[0]?.preview;
  if (controls) return controls;
  await new Promise((resolve) => addEventListener(LAUNCH_EVENT_TYPE, resolve, { once: true }));
  return waitForAppControls();
}

export async function shareWithApp(files: File[]): Promise<void> {
  const controls = await waitForAppControls();
  controls.shareFiles(files);
}
